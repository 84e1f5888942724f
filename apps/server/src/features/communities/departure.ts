import { isSpotFinal } from '@turnout/domain/events/lifecycle.ts';
import type { WriteContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { signalUserAccessChanged } from '../../realtime/signals.ts';
import { lockUpcomingEvents, type LockedEvent } from '../events/locks.ts';
import { transferEvent } from '../events/transfer.ts';
import { releaseSpot } from '../events/waitlist.ts';
import { signalMemberChanged, type CommunityWithHosts } from './locks.ts';

/** Also ends the user's part in members-only events. Returns false when they were no member. */
export async function endMembership(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
): Promise<boolean> {
  const membership = await ctx.db
    .deleteFrom('memberships')
    .where('communityId', '=', community.id)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirst();
  if (!membership) return false;

  if (membership.role === 'host') await transferEventsToOwner(ctx, community, userId);
  const events = await lockUpcomingEvents(ctx, 'communityId', community.id);
  const membersOnlyEvents = events.filter((event) => event.visibility === 'members');
  await withdrawFromEvents(ctx, membersOnlyEvents, userId);
  signalUserAccessChanged(ctx, [userId]);
  signalMemberChanged(ctx, community, userId);
  return true;
}

/** A former co-host must not keep control of the community's upcoming events. */
export async function transferEventsToOwner(
  ctx: WriteContext,
  { id, ownerId }: CommunityWithHosts,
  formerHostId: string,
): Promise<void> {
  for (const event of await lockUpcomingEvents(ctx, 'communityId', id)) {
    if (ownerId && event.hostId === formerHostId) await transferEvent(ctx, event, ownerId);
  }
}

/** Ends the user's registrations and invitations. A no-show at an event in progress is kept. */
export async function withdrawFromEvents(
  ctx: WriteContext,
  events: LockedEvent[],
  userId: string,
): Promise<void> {
  const eventIds = events.map((event) => event.id);
  const registrations = await ctx.db
    .updateTable('registrations')
    .set({ isInvited: false })
    .where(isAnyOf('eventId', eventIds))
    .where('userId', '=', userId)
    .where('isNoShow', '=', false)
    .returning(['eventId', 'status'])
    .execute();
  const statusesByEventId = new Map(registrations.map((row) => [row.eventId, row.status]));
  for (const event of events) {
    const status = statusesByEventId.get(event.id);
    if (!status) continue;
    // A host can take a final spot away, but its holder cannot give it up.
    if (userId === ctx.userId && isSpotFinal(event, status, ctx.now)) continue;
    await releaseSpot(ctx, event, userId, 'left');
  }
}
