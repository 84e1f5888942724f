import { ACTIVE_STATUSES } from '@turnout/domain/events/spots.ts';
import type { WriteContext } from '../../core/context.ts';
import { deleteDraft } from '../events/drafts.ts';
import { cancelDates } from '../events/lifecycle.ts';
import { lockEvent, lockUpcomingHostedEvents, type LockedEvent } from '../events/locks.ts';
import { transferEvent } from '../events/transfer.ts';
import { releaseSpot } from '../events/waitlist.ts';

export async function deleteDrafts(ctx: WriteContext): Promise<void> {
  // `deleteDraft` deletes a whole series, so it takes one date of each.
  const drafts = await ctx.db
    .selectFrom('events')
    .select('id')
    .distinctOn(({ fn }) => fn.coalesce('seriesId', 'id'))
    .where('hostId', '=', ctx.userId)
    .where('status', '=', 'draft')
    .execute();
  for (const draft of drafts) await deleteDraft(ctx, draft.id);
}

/** An upcoming event passes to its community's owner. One with no community is cancelled. */
export async function releaseHostedEvents(ctx: WriteContext): Promise<void> {
  const hostlessEvents: LockedEvent[] = [];
  for (const event of await lockUpcomingHostedEvents(ctx)) {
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

export async function releaseUpcomingSpots(ctx: WriteContext): Promise<void> {
  const registrations = await ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .select('eventId')
    .where('userId', '=', ctx.userId)
    .where('registrations.status', 'in', ACTIVE_STATUSES)
    .where('endAt', '>', ctx.now)
    .orderBy('eventId')
    .execute();
  for (const { eventId } of registrations) {
    await releaseSpot(ctx, await lockEvent(ctx, eventId), ctx.userId, 'left');
  }
}
