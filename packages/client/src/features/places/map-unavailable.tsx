import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/status/banner.tsx';

/** `onRetry` should mount the map again: it may only have timed out. */
export function MapUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Banner
      icon={MapPinOff}
      message="Map unavailable"
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
