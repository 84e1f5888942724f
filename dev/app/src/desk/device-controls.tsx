import { IconButton } from '@turnout/client/ui/controls/icon-button.tsx';
import { SwitchRow } from '@turnout/client/ui/controls/switch-row.tsx';
import { Row, Stack } from '@turnout/client/ui/layout/stack.tsx';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { isDeviceOffline, setDeviceOffline } from '../platform/offline-switch.ts';
import { requestWalk } from '../platform/simulated-gps.ts';

const SWITCH_WIDTH = 108;

/** One control for each adapter that `createDevPlatform` simulates. */
export function DeviceControls({ deviceName }: { deviceName: string }): ReactElement {
  const [isOffline, setIsOffline] = useState(() => isDeviceOffline(deviceName));
  const changeOffline = (value: boolean): void => {
    setDeviceOffline(deviceName, value);
    setIsOffline(value);
  };
  return (
    <Row gap="md">
      <IconButton
        icon={Footprints}
        label="Walk 1 km"
        variant="tinted"
        onPress={() => requestWalk(deviceName)}
      />
      <Stack style={{ width: SWITCH_WIDTH }}>
        <SwitchRow label="Offline" value={isOffline} onChange={changeOffline} />
      </Stack>
    </Row>
  );
}
