import type { Page } from '@turnout/domain/api/page.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { HostedEvent, HostedEventsList } from '@turnout/domain/hosting/register.ts';
import { isHostedBy } from '../../access/events.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { listMyEvents, loadEventPage } from '../events/lists.ts';

export async function listHostedEvents(
  ctx: ReadContext,
  list: HostedEventsList,
  cursor: string | undefined,
): Promise<Page<HostedEvent>> {
  const { items: events, nextCursor } = await loadHostedEventPage(ctx, list, cursor);
  const eventIds = events.map((event) => event.id);
  const checkIns = ctx.db
    .selectFrom('registrations')
    .select('eventId')
    .where((eb) => eb.ref('checkedIn'))
    .unionAll(ctx.db.selectFrom('guests').select('eventId'));
  const rows = await ctx.db
    .selectFrom(checkIns.as('checkIns'))
    .select((eb) => ['eventId', eb.fn.countAll<number>().as('checkedInCount')])
    .where(isAnyOf('eventId', eventIds))
    .groupBy('eventId')
    .execute();
  const countsByEventId = new Map(rows.map((row) => [row.eventId, row.checkedInCount]));
  const items = events.map((event) => ({
    event,
    checkedInCount: countsByEventId.get(event.id) ?? 0,
  }));
  return { items, nextCursor };
}

function loadHostedEventPage(
  ctx: ReadContext,
  list: HostedEventsList,
  cursor: string | undefined,
): Promise<Page<EventView>> {
  if (list === 'drafts') return listMyEvents(ctx, list, cursor);
  const events = ctx.db
    .selectFrom('events')
    .where(isHostedBy(ctx.userId))
    .where('status', '<>', 'draft')
    .where('endAt', list === 'past' ? '<=' : '>', ctx.now);
  return loadEventPage(ctx, events, { cursor, order: list === 'past' ? 'desc' : 'asc' });
}
