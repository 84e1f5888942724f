import { sql, type SqlBool } from 'kysely';
import type { SystemContext } from '../../core/context.ts';
import { compareRow, preventIndexUse } from '../../db/expressions.ts';
import type { EventCondition } from './upcoming.ts';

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
  let events = ctx.db
    .selectFrom('events')
    .where('status', '=', sql.lit('published'))
    .orderBy('startAt')
    .orderBy('id');
  if (after) events = events.where(compareRow(['startAt', 'id'], '>', after));
  const lastStartAt = events.select('startAt').offset(sql.lit(scannedCount)).limit(sql.lit(1));

  return events
    .select(['id', 'seriesId'])
    .where(sql<SqlBool>`start_at <= coalesce(${lastStartAt}, 'infinity')`)
    .where(preventIndexUse(isMatch))
    .limit(sql.lit(maxMatchCount))
    .execute();
}
