import { ApiError } from '@turnout/domain/api/errors.ts';
import { getCommunityPath } from '@turnout/domain/links/screen-paths.ts';
import { createPersonNotFoundError, selectVisibleUsers } from '../../access/people.ts';
import type { WriteContext } from '../../core/context.ts';
import { lockUpcomingEvents } from '../events/locks.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { endMembership, withdrawFromEvents } from './departure.ts';
import { assertOwner, lockHostedCommunity, type CommunityWithHosts } from './locks.ts';
import { addMembership } from './membership.ts';
import { clearStanding, findStanding, setStanding } from './standing.ts';

/** Does nothing without a request, which another host can have answered meanwhile. */
export async function approveMember(
  ctx: WriteContext,
  communityId: string,
  userId: string,
): Promise<void> {
  const community = await lockHostedCommunity(ctx, communityId);
  if (!(await clearStanding(ctx, community, userId, 'requested'))) return;
  await addMembership(ctx, community, userId, 'member');
  await notifyUsers(ctx, [userId], {
    kind: 'membership-approved',
    title: `Welcome to ${community.name}`,
    body: 'A host approved your request to join.',
    path: getCommunityPath(communityId),
  });
}

export async function declineRequest(
  ctx: WriteContext,
  communityId: string,
  userId: string,
): Promise<void> {
  await clearStanding(ctx, await lockHostedCommunity(ctx, communityId), userId, 'requested');
}

export async function removeMember(
  ctx: WriteContext,
  communityId: string,
  userId: string,
): Promise<void> {
  await revokeMembership(ctx, await lockHostedCommunity(ctx, communityId), userId);
}

/** It also applies to someone who has just left, so that leaving first does not avoid it. */
export async function banMember(
  ctx: WriteContext,
  communityId: string,
  userId: string,
): Promise<void> {
  const community = await lockHostedCommunity(ctx, communityId);
  const wasMember = await revokeMembership(ctx, community, userId);
  // The list of bans shows names, so it must not reveal a stranger who is behind a block.
  if (!wasMember && !(await findStanding(ctx, community, userId))) {
    await selectVisibleUsers(ctx)
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(createPersonNotFoundError);
  }
  await setStanding(ctx, community, userId, 'banned');
  // With the events locked, a simultaneous join is either withdrawn here or sees the ban.
  await withdrawFromEvents(ctx, await lockUpcomingEvents(ctx, 'communityId', communityId), userId);
}

export async function unbanMember(
  ctx: WriteContext,
  communityId: string,
  userId: string,
): Promise<void> {
  await clearStanding(ctx, await lockHostedCommunity(ctx, communityId), userId, 'banned');
}

/** Returns false when `userId` was no member. */
async function revokeMembership(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
): Promise<boolean> {
  if (community.hostIds.includes(userId)) assertOwner(ctx, community);
  if (userId === community.ownerId) throw new ApiError('conflict', "The owner can't be removed");
  if (!(await endMembership(ctx, community, userId))) return false;
  await notifyUsers(ctx, [userId], {
    kind: 'membership-changed',
    title: `Removed: ${community.name}`,
    body: 'A host removed you from this community.',
    path: '/my-communities',
  });
  return true;
}
