import { wrapLongitude } from '@turnout/domain/geo/angles.ts';
import { createBounds, getLongitudeSpan } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { LngLat, LngLatBounds, LngLatBoundsLike } from 'maplibre-gl';

// MapLibre repeats the world sideways, so its longitudes continue past ±180°.

export function toCoordinates({ lat, lng }: LngLat): Coordinates {
  return { lat, lon: wrapLongitude(lng) };
}

export function toLngLatBounds(bounds: BoundingBox): LngLatBoundsLike {
  return [bounds.west, bounds.south, bounds.west + getLongitudeSpan(bounds), bounds.north];
}

export function toBoundingBox(bounds: LngLatBounds): BoundingBox {
  return createBounds(
    toCoordinates(bounds.getCenter()),
    bounds.getNorth() - bounds.getSouth(),
    bounds.getEast() - bounds.getWest(),
  );
}
