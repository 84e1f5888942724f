import { useMutation, useQuery } from '@tanstack/react-query';
import { Row, Stack } from '@turnout/client/ui/layout/stack.tsx';
import { Banner } from '@turnout/client/ui/status/banner.tsx';
import { makeStyles } from '@turnout/client/ui/theme/theme.ts';
import { floatingShadow, radius } from '@turnout/client/ui/theme/tokens.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DevState, SampleAccount } from '../control-contract.ts';
import { createDevPlatform } from '../platform/dev-platform.ts';
import { AccountPicker } from './account-picker.tsx';
import { DeviceControls } from './device-controls.tsx';
import { loadDeviceUser, resetDevice } from './device-session.ts';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const BEZEL_WIDTH = 4;

interface DevicePanelProps {
  deviceName: string;
  devState: DevState;
  defaultAccount: SampleAccount | null;
}

/** The app in a phone-sized frame, with the controls of that one device. */
export function DevicePanel({
  deviceName,
  devState,
  defaultAccount,
}: DevicePanelProps): ReactElement {
  const styles = useStyles();
  const [platform] = useState(() => createDevPlatform(devState.databaseId, deviceName));
  const reset = useMutation({
    mutationFn: (account: SampleAccount | null) => resetDevice(platform, account),
  });
  // Polls, because the user can also sign in and out inside the frame.
  const user = useQuery({
    queryKey: ['device-user', deviceName],
    queryFn: () => loadDeviceUser(platform, defaultAccount),
    enabled: !reset.isPending,
  });
  const error = reset.error ?? user.error;

  return (
    <Stack role="region" aria-label={deviceName} gap="xs" style={styles.panel}>
      <Row gap="lg">
        <Stack flex>
          <AccountPicker
            deviceName={deviceName}
            user={user.data ?? null}
            accounts={devState.sampleAccounts}
            onChoose={reset.mutate}
          />
        </Stack>
        <DeviceControls deviceName={deviceName} />
      </Row>
      {error && <Banner tone="danger" message={error.message} />}
      <View style={styles.bezel}>
        {user.isSuccess && !reset.isPending && (
          <iframe
            key={reset.submittedAt}
            name={deviceName}
            title={deviceName}
            src="/"
            style={{ flex: 1, border: 0 }}
          />
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  panel: { width: SCREEN_WIDTH + 2 * BEZEL_WIDTH },
  bezel: {
    flex: 1,
    maxHeight: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: BEZEL_WIDTH,
    borderColor: scheme === 'dark' ? colors.fieldBorder : colors.text,
    boxShadow: floatingShadow,
  },
}));
