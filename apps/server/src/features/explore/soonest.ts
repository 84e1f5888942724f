import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { sql } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { compareRow } from '../../db/expressions.ts';
import { isRowInBounds } from '../places/geometry.ts';

const SCANNED_EVENT_COUNT = 5000;
/** An area with fewer of the scanned events has under 1% of all, so they can all be read. */
const MIN_DENSE_EVENT_COUNT = 40;

interface SoonestRequest {
  bounds: BoundingBox;
  after?: [startAt: string, id: string];
  maxCount?: number;
}

/**
 * The ids of the first published events in `bounds` in start order, found among the soonest events
 * anywhere. They fill a page without sorting a whole city's events. Null when the area is sparse.
 */
export async function findSoonestIds(
  ctx: SystemContext,
  { bounds, after, maxCount = MIN_DENSE_EVENT_COUNT }: SoonestRequest,
): Promise<string[] | null> {
  let soonest = ctx.db
    .selectFrom('events')
    .select(['id', 'startAt', 'lat', 'lon'])
    .where('status', '=', sql.lit('published'))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(SCANNED_EVENT_COUNT));
  if (after) soonest = soonest.where(compareRow(['startAt', 'id'], '>', after));

  const rows = await ctx.db
    .selectFrom(soonest.as('soonest'))
    .select('id')
    .where(isRowInBounds(bounds))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(maxCount))
    .execute();
  return rows.length < MIN_DENSE_EVENT_COUNT ? null : rows.map((row) => row.id);
}
