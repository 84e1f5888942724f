import { toDegrees, toRadians, wrapLongitude } from './angles.ts';
import type { BoundingBox, Coordinates } from './coordinates.ts';
import { EARTH_RADIUS_M } from './distance.ts';

export function toBboxParameter({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}

/** The width in degrees, from 0 to 360. */
export function getLongitudeSpan({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: BoundingBox): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function isInBounds(bounds: BoundingBox, { lat, lon }: Coordinates): boolean {
  const { west, south, east, north } = bounds;
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

/** The box with the given size in degrees, clamped at the poles and wrapped at the antimeridian. */
export function createBounds(center: Coordinates, latSpan: number, lonSpan: number): BoundingBox {
  const south = Math.max(-90, center.lat - latSpan / 2);
  const north = Math.min(90, center.lat + latSpan / 2);
  if (lonSpan >= 360) return { west: -180, south, east: 180, north };
  const west = wrapLongitude(center.lon - lonSpan / 2);
  const east = wrapLongitude(center.lon + lonSpan / 2);
  return { west, south, east, north };
}

/** Multiplies the width and the height by `factor`, around the center. */
export function scaleBounds(bounds: BoundingBox, factor: number): BoundingBox {
  const latSpan = bounds.north - bounds.south;
  return createBounds(getBoundsCenter(bounds), latSpan * factor, getLongitudeSpan(bounds) * factor);
}

/** Whether each box fits inside the other one when that is a tenth larger. */
export function areSimilarBounds(first: BoundingBox, second: BoundingBox): boolean {
  const factor = 1.1;
  return (
    hasCornersInBounds(scaleBounds(first, factor), second) &&
    hasCornersInBounds(scaleBounds(second, factor), first)
  );
}

function hasCornersInBounds(
  bounds: BoundingBox,
  { west, south, east, north }: BoundingBox,
): boolean {
  return (
    isInBounds(bounds, { lat: south, lon: west }) && isInBounds(bounds, { lat: north, lon: east })
  );
}

/** The smallest box that contains every point within `radiusM` of `center`. */
export function createBoundsAround(center: Coordinates, radiusM: number): BoundingBox {
  const angle = radiusM / EARTH_RADIUS_M;
  const containsPole = Math.abs(center.lat) + toDegrees(angle) >= 90;
  const lonAngle = containsPole
    ? Math.PI
    : Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat)));
  return createBounds(center, 2 * toDegrees(angle), 2 * toDegrees(lonAngle));
}

/** One or two boxes that cover the same area, each with `west <= east`. */
export function splitAtAntimeridian(bounds: BoundingBox): BoundingBox[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}
