import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { cancelDates } from '../events/lifecycle.ts';
import { lockEvent, lockUpcomingEvents, type LockedEvent } from '../events/locks.ts';
import { transferEvent } from '../events/transfer.ts';
import { releaseSpot } from '../events/waitlist.ts';

/** An upcoming event passes to its community's owner. One with no community is cancelled. */
export async function releaseHostedEvents(ctx: SystemWriteContext, userId: string): Promise<void> {
  const hostlessEvents: LockedEvent[] = [];
  for (const event of await lockUpcomingEvents(ctx, 'hostId', userId)) {
    const community = await ctx.db
      .selectFrom('communities')
      .select('ownerId')
      .where('id', '=', event.communityId)
      .executeTakeFirst();
    if (community?.ownerId) await transferEvent(ctx, event, community.ownerId);
    else hostlessEvents.push(event);
  }
  await cancelDates(ctx, hostlessEvents);
}

export async function releaseUpcomingSpots(ctx: SystemWriteContext, userId: string): Promise<void> {
  const registrations = await ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .select('eventId')
    .where('userId', '=', userId)
    .where('registrations.status', 'in', ACTIVE_STATUSES)
    .where('endAt', '>', ctx.now)
    .orderBy('eventId')
    .execute();
  for (const { eventId } of registrations) {
    await releaseSpot(ctx, await lockEvent(ctx, eventId), userId, 'left');
  }
}
