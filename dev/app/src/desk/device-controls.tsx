import { Stack } from '@turnout/client/ui/stack.tsx';
import { SwitchRow } from '@turnout/client/ui/switch-row.tsx';
import { useState, type ReactElement } from 'react';
import { isDeviceOffline, setDeviceOffline } from '../platform/offline-switch.ts';

const SWITCH_WIDTH = 108;

/** One control for each adapter that `createDevPlatform` simulates. */
export function DeviceControls({ deviceName }: { deviceName: string }): ReactElement {
  const [isOffline, setIsOffline] = useState(() => isDeviceOffline(deviceName));
  const changeOffline = (value: boolean): void => {
    setDeviceOffline(deviceName, value);
    setIsOffline(value);
  };
  return (
    <Stack style={{ width: SWITCH_WIDTH }}>
      <SwitchRow label="Offline" value={isOffline} onChange={changeOffline} />
    </Stack>
  );
}
