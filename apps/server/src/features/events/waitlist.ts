import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import { countSpotsLeft } from '@turnout/domain/events/spots.ts';
import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { signalThreadAccessChanged, signalUsers } from '../../realtime/signals.ts';
import { markHistoryRead } from '../chat/new-members.ts';
import { announcePromotions, type Promotion } from './announcements.ts';
import type { LockedEvent } from './locks.ts';
import { signalRegisterChanged } from './register-signal.ts';

// Only this module sets a registration to `going`. Each function counts after the event's row
// lock is held, so under READ COMMITTED it sees every earlier change from any process.

export async function countGoing(ctx: SystemWriteContext, event: LockedEvent): Promise<number> {
  const { goingCount } = await ctx.db
    .selectFrom('registrations')
    .select((eb) => eb.fn.countAll<number>().as('goingCount'))
    .where('eventId', '=', event.id)
    .where('status', '=', 'going')
    .executeTakeFirstOrThrow();
  return goingCount;
}

/**
 * Gives the free spots to the first of `userIds`, and appends the others to the waitlist.
 * `userIds` must be distinct, and none of them may be going or waiting already.
 */
export async function admitUsers(
  ctx: SystemWriteContext,
  event: LockedEvent,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const freeSpotCount = await countFreeSpots(ctx, event);
  const statuses = userIds.map((_userId, index) => (index < freeSpotCount ? 'going' : 'waitlist'));
  const goingIds = userIds.slice(0, freeSpotCount);
  await markHistoryRead(ctx, [event.threadId], goingIds);
  await sql`
    insert into registrations (event_id, user_id, status, created_at)
    select ${event.id}, user_id, status, ${ctx.now}
    from unnest(${userIds}::uuid[], ${statuses}::registration_status[]) as admitted (user_id, status)
    on conflict (event_id, user_id)
    do update set status = excluded.status, queue_order = excluded.queue_order
  `.execute(ctx.db);
  signalUsers(ctx, 'threads', goingIds);
  signalRegisterChanged(ctx, event);
}

/** Ends a user's registration or invitation, and passes a freed spot to the waitlist. */
export async function releaseSpot(
  ctx: SystemWriteContext,
  event: LockedEvent,
  userId: string,
  status: 'left' | 'removed',
): Promise<void> {
  await ctx.db
    .updateTable('registrations')
    .set({ status, checkedIn: false, isWalkIn: false, isNoShow: false, drawPriority: null })
    .where('eventId', '=', event.id)
    .where('userId', '=', userId)
    .where('status', '<>', 'removed')
    .execute();
  signalThreadAccessChanged(ctx, event.threadId, [userId]);
  signalRegisterChanged(ctx, event);
  // A spot that was added for a walk-in is not passed on, since the venue has no room for it.
  const isExtraSpotFree = event.extraSpotCount > 0 && (await countFreeSpots(ctx, event)) > 0;
  await promoteFromWaitlist(ctx, [isExtraSpotFree ? await addExtraSpots(ctx, event, -1) : event]);
}

/** Changes the capacity by `count` spots that exist only for walk-ins. Returns the updated event. */
export async function addExtraSpots(
  ctx: SystemWriteContext,
  event: LockedEvent,
  count: number,
): Promise<LockedEvent> {
  const changes = {
    capacity: event.capacity + count,
    extraSpotCount: event.extraSpotCount + count,
  };
  await ctx.db.updateTable('events').set(changes).where('id', '=', event.id).execute();
  return { ...event, ...changes };
}

/** Fills every free spot from the front of the waitlist. `dates` are of one series, in start order. */
export async function promoteFromWaitlist(
  ctx: SystemWriteContext,
  dates: LockedEvent[],
): Promise<void> {
  const promotions: Promotion[] = [];
  for (const event of dates) promotions.push({ event, userIds: await fillFreeSpots(ctx, event) });
  await announcePromotions(ctx, promotions);
}

/** Returns the ids of the promoted users. */
async function fillFreeSpots(ctx: SystemWriteContext, event: LockedEvent): Promise<string[]> {
  if (getClosedReason(event, ctx.now)) return [];
  const firstInLine = await ctx.db
    .selectFrom('registrations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('status', '=', 'waitlist')
    .orderBy('queueOrder')
    .limit(await countFreeSpots(ctx, event))
    .execute();
  const promotedIds = firstInLine.map((row) => row.userId);
  await markHistoryRead(ctx, [event.threadId], promotedIds);
  await ctx.db
    .updateTable('registrations')
    .set({ status: 'going' })
    .where('eventId', '=', event.id)
    .where(isAnyOf('userId', promotedIds))
    .execute();
  signalUsers(ctx, 'threads', promotedIds);
  signalRegisterChanged(ctx, event);
  return promotedIds;
}

export async function countFreeSpots(ctx: SystemWriteContext, event: LockedEvent): Promise<number> {
  return countSpotsLeft({ capacity: event.capacity, goingCount: await countGoing(ctx, event) });
}
