import { toRadians, wrapLongitude } from '../geo/angles.ts';
import type { Coordinates } from '../geo/coordinates.ts';

/** 0.01° of latitude is 1.1 km. */
const GRID_ROWS_PER_DEGREE = 100;

/**
 * Snaps a home to a fixed grid of about 1 km, so that the exact address is never stored.
 * A row has fewer columns toward the poles, which keeps its cells about 1 km wide.
 */
export function snapHomeToGrid(home: Coordinates): Coordinates {
  const lat = Math.round(home.lat * GRID_ROWS_PER_DEGREE) / GRID_ROWS_PER_DEGREE;
  const columnCount = Math.max(
    1,
    Math.round(360 * GRID_ROWS_PER_DEGREE * Math.cos(toRadians(lat))),
  );
  const columnWidth = 360 / columnCount;
  const lon = wrapLongitude(Math.round(home.lon / columnWidth) * columnWidth);
  return { lat, lon: Number(lon.toFixed(4)) };
}

export function getHome(user: {
  homeLat: number | null;
  homeLon: number | null;
}): Coordinates | null {
  if (user.homeLat === null || user.homeLon === null) return null;
  return { lat: user.homeLat, lon: user.homeLon };
}
