import {
  createBounds,
  getBoundsCenter,
  getLongitudeSpan,
} from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { LatLng, Region } from 'react-native-maps';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function toRegion(bounds: BoundingBox): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpan(bounds),
  };
}

export function toBoundingBox(region: Region): BoundingBox {
  const { latitudeDelta, longitudeDelta } = region;
  // Android reports `east - west`, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return createBounds(toCoordinates(region), latitudeDelta, longitudeSpan);
}
