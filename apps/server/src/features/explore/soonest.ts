import { sql } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { compareRow } from '../../db/expressions.ts';
import type { EventCondition } from './upcoming.ts';

/** The columns of the index `published_events_by_start`, which are all that `isMatch` may read. */
const INDEXED_COLUMNS = [
  'startAt',
  'id',
  'lat',
  'lon',
  'endAt',
  'hostId',
  'communityId',
  'seriesId',
  'status',
  'visibility',
  'title',
] as const;

interface SoonestRequest {
  isMatch: EventCondition;
  after?: [startAt: string, id: string];
  scannedCount: number;
  maxMatchCount: number;
}

/**
 * The first matches in start order, among the `scannedCount` soonest published events anywhere.
 * Common matches fill a page without all being read. Rarer ones are few enough to read by an index.
 */
export function listSoonestMatches(
  ctx: SystemContext,
  { isMatch, after, scannedCount, maxMatchCount }: SoonestRequest,
): Promise<{ id: string; seriesId: string | null }[]> {
  let soonest = ctx.db
    .selectFrom('events')
    .select(INDEXED_COLUMNS)
    .where('status', '=', sql.lit('published'))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(scannedCount));
  if (after) soonest = soonest.where(compareRow(['startAt', 'id'], '>', after));

  return ctx.db
    .selectFrom(soonest.as('events'))
    .select(['id', 'seriesId'])
    .where(isMatch)
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(maxMatchCount))
    .execute();
}
