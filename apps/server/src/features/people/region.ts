import { createBoundsAround, getBoundsCenter } from '@turnout/domain/geo/bounding-box.ts';
import type { BoundingBox, Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { mapValues } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';

const REGION_RADIUS_M = 50_000;
const REGION_STEPS_PER_DEGREE = 10;
/** Covers the rounding error of the distance test. */
const NEAR_MARGIN_M = 1;

interface Box {
  edges: BoundingBox;
  crossesAntimeridian: boolean;
}

/** Where the reader's neighbours live. */
export interface Region {
  /**
   * Its edges lie on a fixed grid of about 10 km. With a circle, a reader could move their origin
   * until someone drops out of the list, and so measure the distance to their home.
   */
  outerBox: Box;
  /** It lies inside `outerBox`, and holds every home that earns `MATCH_WEIGHTS.near`. */
  nearBox: Box;
}

export function createRegion(origin: Coordinates): Region {
  const { west, south, east, north } = createBoundsAround(origin, REGION_RADIUS_M);
  return {
    outerBox: toBox({
      west: snapToGrid(west, Math.floor),
      south: snapToGrid(south, Math.floor),
      east: snapToGrid(east, Math.ceil),
      north: snapToGrid(north, Math.ceil),
    }),
    nearBox: toBox(createBoundsAround(origin, NEAR_DISTANCE_M + NEAR_MARGIN_M)),
  };
}

/** The southern and the northern half of `region`. A home on the line between them is in both. */
export function splitRegion(region: Region): Region[] {
  const { lat } = getBoundsCenter(region.nearBox.edges);
  return [{ north: lat }, { south: lat }].map((dividingEdge) =>
    mapValues(region, (box) => toBox({ ...box.edges, ...dividingEdge })),
  );
}

function snapToGrid(degrees: number, round: (value: number) => number): number {
  return round(degrees * REGION_STEPS_PER_DEGREE) / REGION_STEPS_PER_DEGREE;
}

function toBox(edges: BoundingBox): Box {
  return { edges, crossesAntimeridian: edges.west > edges.east };
}

export function declareRegion(
  region: Placeholders<Region>,
  declareVariable: DeclareVariable,
): Placeholders<Region> {
  return mapValues(region, (box) => ({
    ...box,
    edges: mapValues(box.edges, (degrees) => declareVariable(degrees, 'float8')),
  }));
}

/** Reads the home of the row named `match_profiles`. */
export function isHomeInBox({
  edges,
  crossesAntimeridian,
}: Placeholders<Box>): RawBuilder<SqlBool> {
  const { west, south, east, north } = edges;
  const isInLongitudeRange = crossesAntimeridian
    ? sql`(match_profiles.lon >= ${west} or match_profiles.lon <= ${east})`
    : sql`match_profiles.lon between ${west} and ${east}`;
  return sql`(match_profiles.lat between ${south} and ${north} and ${isInLongitudeRange})`;
}
