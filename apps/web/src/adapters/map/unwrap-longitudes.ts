import { wrapLongitude } from '@turnout/domain/geo/angles.ts';
import type { Position } from 'geojson';

/**
 * Continues longitudes past ±180°, so that a line across the antimeridian is drawn the short way
 * instead of around the world.
 */
export function unwrapLongitudes(positions: Position[]): Position[] {
  let previousLon = 0;
  return positions.map(([lon = 0, lat = 0]) => {
    previousLon += wrapLongitude(lon - previousLon);
    return [previousLon, lat];
  });
}
