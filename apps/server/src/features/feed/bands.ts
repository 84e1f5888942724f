import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { hideFromPlanner } from '../../db/expressions.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import { IS_PUBLIC, IS_PUBLISHED } from './conditions.ts';
import { listCellsAround } from './grid.ts';

/**
 * Scoring this many events is faster than searching their cells, which can hold a whole city. The
 * near limit is lower because every request counts up to it.
 */
const MAX_SPARSE_EVENT_COUNTS = { near: 100, far: 600 };
/** Cells narrow toward the poles, where a circle spans too many to scan one by one. */
const MAX_CELL_COUNT = 32;

/** Two covers of the circle at a distance band's outer edge. */
interface Band {
  /** A PostgreSQL `box[]` literal. */
  boxes: string;
  cells: number[];
}

/** The feed's circle, divided at `NEAR_DISTANCE_M`. */
export interface Bands {
  near: Band;
  far: Band;
  isPolar: boolean;
}

/** A sparse band is within `sparseBoxes`, and its cells are null. */
export interface SearchAreas {
  sparseBoxes: RawBuilder<string | null>;
  nearCells: RawBuilder<number[] | null>;
  farCells: RawBuilder<number[] | null>;
}

const NO_AREAS: SearchAreas = {
  sparseBoxes: sql`null::box[]`,
  nearCells: sql`null::integer[]`,
  farCells: sql`null::integer[]`,
};

export function createBands(origin: Coordinates, radiusM: number): Bands {
  const near = createBand(origin, Math.min(radiusM, NEAR_DISTANCE_M));
  const far = radiusM > NEAR_DISTANCE_M ? createBand(origin, radiusM) : { ...near, cells: [] };
  return { near, far, isPolar: Math.max(near.cells.length, far.cells.length) > MAX_CELL_COUNT };
}

function createBand(origin: Coordinates, radiusM: number): Band {
  const boxes = splitAtAntimeridian(createBoundsAround(origin, radiusM)).map(
    ({ west, south, east, north }) => `(${west},${south}),(${east},${north})`,
  );
  return { boxes: `{${boxes.join(';')}}`, cells: listCellsAround(origin, radiusM) };
}

/** Chooses, on each execution, whether a band's events are all scored or are read by tier. */
export function declareSearchAreas(
  bands: Placeholders<Bands> | null,
  declareVariable: DeclareVariable,
): SearchAreas {
  if (!bands) return NO_AREAS;
  const { near, far, isPolar } = bands;
  const sparseBands = declareVariable(
    isPolar
      ? sql`'both'`
      : sql`case
          when ${hasMoreEventsThan(near, MAX_SPARSE_EVENT_COUNTS.near)} then 'none'
          when ${hasMoreEventsThan(far, MAX_SPARSE_EVENT_COUNTS.far)} then 'near'
          else 'both'
        end`,
    'text',
  );
  const nearCells = declareVariable(near.cells, 'integer[]');
  const farCells = declareVariable(far.cells, 'integer[]');
  return {
    sparseBoxes: sql`
      case ${sparseBands}
        when 'near' then ${declareVariable(near.boxes, 'box[]')}
        when 'both' then ${declareVariable(far.boxes, 'box[]')}
      end
    `,
    nearCells: sql`case when ${sparseBands} = 'none' then ${nearCells} end`,
    farCells: sql`case when ${sparseBands} <> 'both' then ${selectOccupiedCells(farCells)} end`,
  };
}

/** Around a town most cells are empty, and each would cost an index scan for each tier and step. */
function selectOccupiedCells(cells: RawBuilder<number[]>): RawBuilder<number[]> {
  // The `order by` keeps the planner from searching the table for a first match.
  return sql`array(
    select area.cell
    from unnest(${cells}) as area (cell), lateral (
      select from events
      where events.cell = area.cell and ${IS_PUBLISHED} and ${IS_PUBLIC}
      order by activity
      limit 1
    ) as first_event
  )`;
}

function hasMoreEventsThan({ boxes }: Placeholders<Band>, eventCount: number): RawBuilder<SqlBool> {
  return sql`exists (
    select
    from unnest(${hideFromPlanner(boxes, 'text')}::box[]) as area, lateral (
      select from events where point(lon, lat) <@ area and ${IS_PUBLISHED}
      offset ${sql.lit(eventCount)}
    ) as excess
  )`;
}
