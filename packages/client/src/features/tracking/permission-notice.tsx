import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/context.ts';
import { Banner } from '../../ui/status/banner.tsx';
import { useLocationPermission } from './use-location-permission.ts';

const BLOCKED_MESSAGES = {
  denied:
    "Location access is off, so routes can't be recorded. Allow it in settings, or add a workout manually.",
  approximate:
    'Your location is only approximate. Allow precise location in settings, or add a workout manually.',
};

/** Explains what Start will ask for, or why it is disabled. */
export function PermissionNotice(): ReactElement | null {
  const { openSettings } = usePlatform().tracking.gps;
  const { permission } = useLocationPermission();
  if (!permission || permission === 'precise') return null;
  if (permission === 'undetermined') {
    return (
      <Banner
        icon={Locate}
        message="Start asks for your location, to record your route until you stop. Only you see it, unless you share it."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={BLOCKED_MESSAGES[permission]}
      action={openSettings ? { label: 'Settings', onPress: () => void openSettings() } : undefined}
    />
  );
}
