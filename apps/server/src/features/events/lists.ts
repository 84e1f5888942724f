import { type Page } from '@turnout/domain/api/page.ts';
import type { MyEventsList } from '@turnout/domain/events/endpoints.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isHostedBy, selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
  toSinglePage,
} from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadEventView, loadEventViews } from './view.ts';

const IS_FIRST_DATE = sql<boolean>`not exists (
  select from events as earlier
  where earlier.series_id = events.series_id and earlier.start_at < events.start_at
)`;

interface PageRequest {
  cursor: string | undefined;
  order: 'asc' | 'desc';
}

export async function loadEventPage(
  ctx: ReadContext,
  events: SelectQueryBuilder<DB, 'events', object>,
  request: PageRequest,
): Promise<Page<EventView>> {
  const { items: eventIds, nextCursor } = await loadEventIdPage(events, request);
  return { items: await loadEventViews(ctx, eventIds), nextCursor };
}

/** Pages any selection of events by start time and then id. */
export async function loadEventIdPage(
  events: SelectQueryBuilder<DB, 'events', object>,
  { cursor, order }: PageRequest,
): Promise<Page<string>> {
  let query = events
    .select(['events.id', 'events.startAt'])
    .orderBy('events.startAt', order)
    .orderBy('events.id', order)
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const position = decodeCursor(cursor, timeAndIdCursorSchema);
    query = query.where(
      compareRow(['events.startAt', 'events.id'], order === 'asc' ? '>' : '<', position),
    );
  }
  const { items, nextCursor } = toPage(await query.execute(), (row) => [row.startAt, row.id]);
  return { items: items.map((row) => row.id), nextCursor };
}

export function listMyEvents(
  ctx: ReadContext,
  list: MyEventsList,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  const order = list === 'past' ? 'desc' : 'asc';
  return loadEventPage(ctx, selectMyEvents(ctx, list), { cursor, order });
}

function selectMyEvents(
  ctx: ReadContext,
  list: MyEventsList,
): SelectQueryBuilder<DB, 'events', object> {
  const hostedIds = ctx.db.selectFrom('events').select('id').where(isHostedBy(ctx.userId));
  const joinedIds = ctx.db
    .selectFrom('registrations')
    .select('eventId as id')
    .where('userId', '=', ctx.userId)
    .where('status', 'in', ACTIVE_STATUSES);
  const events = selectVisibleEvents(ctx);
  const hostedOrJoinedEvents = events
    .where('id', 'in', hostedIds.unionAll(joinedIds))
    .where('status', '<>', 'draft');

  switch (list) {
    case 'upcoming':
      return hostedOrJoinedEvents.where('endAt', '>', ctx.now);
    case 'past':
      return hostedOrJoinedEvents.where('endAt', '<=', ctx.now);
    case 'going':
      return events
        .where('id', 'in', joinedIds.where('status', '=', 'going'))
        .where('status', '=', 'published')
        .where('endAt', '>', ctx.now);
    case 'drafts':
      // A draft series is edited, published and deleted as a whole, so it is listed once.
      return events.where('id', 'in', hostedIds).where('status', '=', 'draft').where(IS_FIRST_DATE);
  }
}

export async function listEventDates(ctx: ReadContext, eventId: string): Promise<Page<EventView>> {
  const event = await loadEventView(ctx, eventId);
  if (!event.seriesId) return toSinglePage([event]);
  const dates = await selectVisibleEvents(ctx)
    .select('id')
    .where('seriesId', '=', event.seriesId)
    .orderBy('startAt')
    .execute();
  const dateIds = dates.map((date) => date.id);
  return toSinglePage(await loadEventViews(ctx, dateIds));
}
