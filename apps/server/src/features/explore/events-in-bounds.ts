import type { Page } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, timeAndIdCursorSchema } from '../../core/paging.ts';
import { isAnyOf, preventIndexUse } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadEventPage } from '../events/lists.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { findSoonestIds } from './soonest.ts';

/** Soonest first. */
export async function listEventsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  const loadPage = (candidateIds?: string[]): Promise<Page<EventView>> =>
    loadEventPage(ctx, selectEventsInBounds(ctx, bounds, candidateIds), { cursor, order: 'asc' });

  const after = cursor ? decodeCursor(cursor, timeAndIdCursorSchema) : undefined;
  const soonestIds = await findSoonestIds(ctx, { bounds, after });
  const soonestPage = soonestIds && (await loadPage(soonestIds));
  return soonestPage?.nextCursor ? soonestPage : loadPage();
}

/**
 * The visible events in `bounds` that have not ended, optionally only among `candidateIds`.
 * A series appears as its first such date.
 */
export function selectEventsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
  candidateIds?: string[],
): SelectQueryBuilder<DB, 'events', object> {
  const isInBounds = isPublishedInBounds(bounds);
  const upcomingEvents = selectVisibleEvents(ctx).where(preventIndexUse(sql`end_at > ${ctx.now}`));
  const firstDateId = upcomingEvents
    .select('id')
    .where('status', '=', sql.lit('published'))
    .where('seriesId', '=', sql.ref<string>('series.id'))
    .where(preventIndexUse(isRowInBounds(bounds)))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(1));
  const candidates = candidateIds
    ? upcomingEvents.where(isAnyOf('id', candidateIds)).where(preventIndexUse(isInBounds))
    : upcomingEvents.where(isInBounds);
  // The inner `events` shadows the outer one, so `series` passes the outer row's series id in.
  return candidates.where(sql<SqlBool>`(
    events.series_id is null
    or events.id = (select ${firstDateId} from (select events.series_id as id) as series)
  )`);
}

/** A literal status lets a prepared statement use the partial index. */
function isPublishedInBounds(bounds: BoundingBox): RawBuilder<SqlBool> {
  return sql`status = 'published' and ${isRowInBounds(bounds)}`;
}
