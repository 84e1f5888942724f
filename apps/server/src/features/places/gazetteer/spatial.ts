import { isInBounds } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { around } from 'geokdbush';
import type { Gazetteer } from './load.ts';
import type { GazetteerPlace } from './place-table.ts';

const MAX_AREA_DISTANCE_KM = 50;

/** The `limit` most prominent places in `bounds`. Rows are in that order, so a scan stops early. */
export function findProminentPlaces(
  { places }: Gazetteer,
  bounds: BoundingBox,
  limit: number,
): GazetteerPlace[] {
  const results: GazetteerPlace[] = [];
  for (let index = 0; index < places.rowCount && results.length < limit; index++) {
    if (isInBounds(bounds, places.getCoordinates(index))) results.push(places.getPlace(index));
  }
  return results;
}

/** The nearest town or neighbourhood, or null if none is within `MAX_AREA_DISTANCE_KM`. */
export function findNearestArea(
  { places, spatialIndex }: Gazetteer,
  { lat, lon }: Coordinates,
): GazetteerPlace | null {
  const isArea = (index: number): boolean => places.getKind(index) !== 'park';
  const [index] = around(spatialIndex, lon, lat, 1, MAX_AREA_DISTANCE_KM, isArea);
  return index === undefined ? null : places.getPlace(index);
}
