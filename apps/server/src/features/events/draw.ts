import { randomInt } from 'node:crypto';
import { DRAW_REASONS, orderEntrants, type DrawnEntrant } from '@turnout/domain/events/draw.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { formatStart } from '@turnout/domain/events/schedule.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { getEventPath } from '@turnout/domain/links/screen-paths.ts';
import { sql } from 'kysely';
import type { SystemContext, SystemWriteContext } from '../../core/context.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { loadEntrants } from './entrants.ts';
import { lockEvent, type LockedEvent } from './locks.ts';
import { admitUsers, countFreeSpots } from './waitlist.ts';

/** The largest range that `randomInt` accepts. */
const LOT_RANGE = 2 ** 48 - 1;

/** In start order, because a draw depends on the result of the one before it. */
export async function settleDueDraws(ctx: SystemContext): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from events
    where id in (select event_id from registrations where status = 'entered')
      and status = 'published'
      and start_at - make_interval(hours => sign_up_lead_hours - draw_window_hours) <= ${ctx.now}
    order by start_at
  `.execute(ctx.db);
  for (const { id } of rows) {
    await runInTransaction(ctx, async (writeCtx) =>
      settleDrawIfDue(writeCtx, await lockEvent(writeCtx, id)),
    );
  }
}

/** The first transaction to hold the event's lock consumes the entries, so a draw happens once. */
export async function settleDrawIfDue(ctx: SystemWriteContext, event: LockedEvent): Promise<void> {
  if (getClosedReason(event, ctx.now) || getSignUpPhase(event, ctx.now).name !== 'open') return;
  const entrants = await loadEntrants(ctx, event);
  if (entrants.length === 0) return;

  const drawnEntrants = orderEntrants(
    entrants.map((entrant) => ({ ...entrant, lot: randomInt(LOT_RANGE) })),
  );
  const freeSpotCount = await countFreeSpots(ctx, event);
  await admitUsers(ctx, event, getUserIds(drawnEntrants));
  await recordDraw(ctx, event, drawnEntrants);
  await announceDraw(ctx, event, drawnEntrants, freeSpotCount);
}

async function recordDraw(
  ctx: SystemWriteContext,
  event: LockedEvent,
  entrants: DrawnEntrant[],
): Promise<void> {
  const priorities = entrants.map((entrant) => entrant.priority);
  await sql`
    update registrations set draw_priority = drawn.priority
    from unnest(${getUserIds(entrants)}::uuid[], ${priorities}::draw_priority[]) as drawn (id, priority)
    where event_id = ${event.id} and user_id = drawn.id
  `.execute(ctx.db);
  await ctx.db.updateTable('events').set({ drawnAt: ctx.now }).where('id', '=', event.id).execute();
}

async function announceDraw(
  ctx: SystemWriteContext,
  event: LockedEvent,
  entrants: DrawnEntrant[],
  freeSpotCount: number,
): Promise<void> {
  const isOversubscribed = entrants.length > freeSpotCount;
  const outcomes = [
    {
      heading: "You're in",
      result: 'You have a spot',
      recipients: entrants.slice(0, freeSpotCount),
    },
    {
      heading: 'On the waitlist',
      result: "There weren't enough spots",
      recipients: entrants.slice(freeSpotCount),
    },
  ];
  for (const { heading, result, recipients } of outcomes) {
    for (const [priority, group] of Map.groupBy(recipients, (entrant) => entrant.priority)) {
      const reason = isOversubscribed
        ? DRAW_REASONS[priority]
        : 'There was room for everyone who asked.';
      await notifyUsers(ctx, getUserIds(group), {
        kind: 'event-drawn',
        title: `${heading}: ${event.title}`,
        body: `${result} on ${formatStart(event)}. ${reason}`,
        path: getEventPath(event.id),
      });
    }
  }
}

function getUserIds(entrants: DrawnEntrant[]): string[] {
  return entrants.map((entrant) => entrant.userId);
}
