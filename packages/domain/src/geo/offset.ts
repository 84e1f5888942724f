import { toDegrees, toRadians, wrapLongitude } from './angles.ts';
import type { Coordinates } from './coordinates.ts';
import { EARTH_RADIUS_M } from './distance.ts';

/** A displacement on the plane that touches the Earth at an origin. Accurate over a city. */
export interface Offset {
  eastM: number;
  northM: number;
}

export function addOffset(origin: Coordinates, { eastM, northM }: Offset): Coordinates {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  return {
    lat: origin.lat + toDegrees(northM / EARTH_RADIUS_M),
    lon: wrapLongitude(origin.lon + toDegrees(eastM / parallelRadiusM)),
  };
}

export function computeOffset(origin: Coordinates, point: Coordinates): Offset {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  return {
    eastM: toRadians(wrapLongitude(point.lon - origin.lon)) * parallelRadiusM,
    northM: toRadians(point.lat - origin.lat) * EARTH_RADIUS_M,
  };
}

/** `bearing` is in radians, clockwise from north. */
export function toOffset(distanceM: number, bearing: number): Offset {
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}
