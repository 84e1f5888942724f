import { createBoundsAround } from '@turnout/domain/geo/bounding-box.ts';
import type { Place } from '@turnout/domain/places/place.ts';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import { Card } from '../../ui/layout/card.tsx';
import { sizes } from '../../ui/theme/tokens.ts';
import { MapUnavailable } from './map-unavailable.tsx';
import { toPlaceMarker } from './place-marker.tsx';

const PREVIEW_RADIUS_M = 900;

/** A small static map of one place. */
export function MapPreview({ place }: { place: Place }): ReactElement {
  const { MapView } = usePlatform();
  const [isAvailable, setIsAvailable] = useState(true);
  const { lat, lon } = place;
  const cameraBounds = useMemo(
    () => createBoundsAround({ lat, lon }, PREVIEW_RADIUS_M),
    [lat, lon],
  );

  if (!isAvailable) return <MapUnavailable onRetry={() => setIsAvailable(true)} />;
  return (
    <Card padding="none">
      <View style={{ height: sizes.mapPreview }}>
        <MapView
          label={`Map of ${place.label}`}
          cameraBounds={cameraBounds}
          isInteractive={false}
          markers={[toPlaceMarker(place)]}
          onUnavailable={() => setIsAvailable(false)}
        />
      </View>
    </Card>
  );
}
