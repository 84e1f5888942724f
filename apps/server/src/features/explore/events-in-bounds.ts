import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { BoundingBox } from '@turnout/domain/geo/coordinates.ts';
import { sql, type SqlBool } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, timeAndIdCursorSchema } from '../../core/paging.ts';
import { isAnyOf, preventIndexUse } from '../../db/expressions.ts';
import { loadEventIdPage } from '../events/lists.ts';
import { loadEventViews } from '../events/view.ts';
import { isRowInBounds } from '../places/geometry.ts';
import { listSoonestMatches } from './soonest.ts';
import { isUpcomingFor, selectFirstMatches, type EventCondition } from './upcoming.ts';

/** Two pages, since some can be later dates of a series. An area with 1% of all events has as many. */
const SOONEST_LIMITS = { scannedCount: 5000, maxMatchCount: 40 };

/** The upcoming events in `bounds`, soonest first. A series appears as its first such date. */
export async function listEventsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  const { items: eventIds, nextCursor } = await listIdsInBounds(ctx, bounds, cursor);
  return { items: await loadEventViews(ctx, eventIds), nextCursor };
}

/** A dense area fills a page from the soonest events anywhere. Any other is read whole. */
async function listIdsInBounds(
  ctx: ReadContext,
  bounds: BoundingBox,
  cursor: string | undefined,
): Promise<Page<string>> {
  const isInBounds = isRowInBounds(bounds);
  const isMatch = sql<SqlBool>`${preventIndexUse(isInBounds)} and ${isUpcomingFor(ctx)}`;
  const loadPageAmong = (isCandidate: EventCondition): Promise<Page<string>> => {
    const events = selectFirstMatches(isCandidate, isMatch, ['startAt']).as('events');
    return loadEventIdPage(ctx.db.selectFrom(events), { cursor, order: 'asc' });
  };

  const after = cursor ? decodeCursor(cursor, timeAndIdCursorSchema) : undefined;
  const soonest = await listSoonestMatches(ctx, { isMatch, after, ...SOONEST_LIMITS });
  if (soonest.length > PAGE_SIZE) {
    const soonestIds = soonest.map((event) => event.id);
    const page = await loadPageAmong(isAnyOf('id', soonestIds));
    if (page.nextCursor) return page;
  }
  return loadPageAmong(isInBounds);
}
