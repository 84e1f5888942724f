import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { Place } from '@turnout/domain/places/place.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { useDistanceText } from './use-distance-text.ts';

export function DirectionsRow({ place }: { place: Place }): ReactElement {
  const { name, region } = splitPlaceLabel(place.label);
  const distanceText = useDistanceText(place);
  const directions = useAction(() => Linking.openURL(getDirectionsUrl(place)));
  return (
    <ListRow
      leading={<IconTile icon={MapPin} />}
      title={name}
      subtitle={[distanceText, region].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={Navigation}
          label="Get directions"
          variant="tinted"
          onPress={directions.onPress}
        />
      }
    />
  );
}

/** Each URL opens that vendor's maps app when it is installed, and its website otherwise. */
function getDirectionsUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;
}
