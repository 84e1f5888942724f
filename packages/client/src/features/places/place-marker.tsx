import type { Place } from '@turnout/domain/places/place.ts';
import type { MapMarker } from '../../platform/map.ts';
import { PlacePin } from '../../ui/graphics/map-markers.tsx';

export function toPlaceMarker({ label, lat, lon }: Place): MapMarker {
  return { key: 'place', label, lat, lon, content: <PlacePin /> };
}
