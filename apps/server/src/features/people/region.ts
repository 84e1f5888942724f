import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

// These conditions read the home of the row named `match_profiles`.

const REGION_RADIUS_M = 50_000;
const REGION_STEPS_PER_DEGREE = 10;
/** Covers the rounding error of the distance test. */
const NEAR_MARGIN_M = 1;

/**
 * The region's edges lie on a fixed grid of about 10 km. With a circle, a reader could move `origin`
 * until someone drops out of the list, and so measure the distance to their home.
 */
export function isInRegion(origin: Coordinates): RawBuilder<SqlBool> {
  const { west, south, east, north } = createBoundsAround(origin, REGION_RADIUS_M);
  return isHomeInBounds({
    west: snapToGrid(west, Math.floor),
    south: snapToGrid(south, Math.floor),
    east: snapToGrid(east, Math.ceil),
    north: snapToGrid(north, Math.ceil),
  });
}

/** The box lies inside the region, and holds every home that earns `MATCH_WEIGHTS.near`. */
export function isInNearBox(origin: Coordinates): RawBuilder<SqlBool> {
  return isHomeInBounds(createBoundsAround(origin, NEAR_DISTANCE_M + NEAR_MARGIN_M));
}

export function isInOuterRegion(origin: Coordinates): RawBuilder<SqlBool> {
  return sql`(${isInRegion(origin)} and not ${isInNearBox(origin)})`;
}

function snapToGrid(degrees: number, round: (value: number) => number): number {
  return round(degrees * REGION_STEPS_PER_DEGREE) / REGION_STEPS_PER_DEGREE;
}

function isHomeInBounds(bounds: BoundingBox): RawBuilder<SqlBool> {
  const lonConditions = splitAtAntimeridian(bounds).map(
    ({ west, east }) => sql`match_profiles.lon between ${west} and ${east}`,
  );
  return sql`(
    match_profiles.lat between ${bounds.south} and ${bounds.north}
    and (${sql.join(lonConditions, sql` or `)})
  )`;
}
