import { createBoundsAround, isInBounds } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import type { Gazetteer } from './load.ts';
import type { GazetteerPlace, PlaceTable } from './place-table.ts';

const MAX_AREA_DISTANCE_M = 50_000;

/** The `limit` most prominent places in `bounds`, most prominent first. */
export function findProminentPlaces(
  { places }: Gazetteer,
  bounds: BoundingBox,
  limit: number,
): GazetteerPlace[] {
  return findIndexesInBounds(places, bounds, limit).map(places.getPlace);
}

/** The nearest town or neighbourhood, or null if none is within `MAX_AREA_DISTANCE_M`. */
export function findNearestArea(
  { places }: Gazetteer,
  coordinates: Coordinates,
): GazetteerPlace | null {
  const bounds = createBoundsAround(coordinates, MAX_AREA_DISTANCE_M);
  const [nearest] = findIndexesInBounds(places, bounds, Infinity)
    .filter((index) => places.getKind(index) !== 'park')
    .map((index) => ({
      index,
      distanceM: computeDistanceM(coordinates, places.getCoordinates(index)),
    }))
    .filter(({ distanceM }) => distanceM <= MAX_AREA_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM);
  return nearest ? places.getPlace(nearest.index) : null;
}

/** A scan of two integer columns is fast enough that a spatial index would only add file size. */
function findIndexesInBounds(places: PlaceTable, bounds: BoundingBox, limit: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < places.rowCount && indexes.length < limit; index++) {
    if (isInBounds(bounds, places.getCoordinates(index))) indexes.push(index);
  }
  return indexes;
}
