import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { MyEventsList } from '@turnout/domain/events/endpoints.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { ACTIVE_STATUSES } from '@turnout/domain/events/registration.ts';
import type { SelectQueryBuilder } from 'kysely';
import { selectVisibleEvents } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, timeAndIdCursorSchema, toPage } from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';
import { loadEventView, loadEventViews } from './view.ts';

/** Pages any selection of events by start time and then id. */
export async function loadEventPage(
  ctx: ReadContext,
  events: SelectQueryBuilder<DB, 'events', object>,
  { cursor, order }: { cursor: string | undefined; order: 'asc' | 'desc' },
): Promise<Page<EventView>> {
  let query = events
    .select(['events.id', 'events.startAt'])
    .orderBy('events.startAt', order)
    .orderBy('events.id', order)
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const position = decodeCursor(cursor, timeAndIdCursorSchema);
    query = query.where(
      compareRow(['events.startAt', 'events.id'], order === 'asc' ? '>' : '<', position),
    );
  }
  const { items, nextCursor } = toPage(await query.execute(), (row) => [row.startAt, row.id]);
  const eventIds = items.map((row) => row.id);
  return { items: await loadEventViews(ctx, eventIds), nextCursor };
}

export function listMyEvents(
  ctx: ReadContext,
  list: MyEventsList,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  const hostedIds = ctx.db.selectFrom('events').select('id').where('hostId', '=', ctx.userId);
  const joinedIds = ctx.db
    .selectFrom('registrations')
    .select('eventId as id')
    .where('userId', '=', ctx.userId)
    .where('status', 'in', ACTIVE_STATUSES);

  let events = selectVisibleEvents(ctx)
    .where('id', 'in', hostedIds.unionAll(joinedIds))
    .where('status', list === 'drafts' ? '=' : '<>', 'draft');
  if (list === 'upcoming') events = events.where('endAt', '>', ctx.now);
  if (list === 'past') events = events.where('endAt', '<=', ctx.now);
  return loadEventPage(ctx, events, { cursor, order: list === 'past' ? 'desc' : 'asc' });
}

export async function listEventDates(ctx: ReadContext, eventId: string): Promise<Page<EventView>> {
  const event = await loadEventView(ctx, eventId);
  if (!event.seriesId) return { items: [event], nextCursor: null };
  const dates = await selectVisibleEvents(ctx)
    .select('id')
    .where('seriesId', '=', event.seriesId)
    .orderBy('startAt')
    .execute();
  const dateIds = dates.map((date) => date.id);
  return { items: await loadEventViews(ctx, dateIds), nextCursor: null };
}
