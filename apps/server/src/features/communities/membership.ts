import { ApiError } from '@turnout/domain/api/errors.ts';
import { findCommunityRole } from '../../access/communities.ts';
import type { WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import type { MembershipRole } from '../../db/tables.ts';
import { signalThreadAccessChanged } from '../../realtime/signals.ts';
import { awardAchievements } from '../achievements/award.ts';
import { markHistoryRead } from '../chat/new-members.ts';
import { endMembership } from './departure.ts';
import { lockCommunity } from './locks.ts';
import { clearStanding, findStanding, requestMembership } from './standing.ts';

/** It bounds the feed's work, and lets one response hold all of a user's communities. */
const MAX_MEMBERSHIP_COUNT = 200;

export async function joinCommunity(ctx: WriteContext, communityId: string): Promise<void> {
  const community = await lockCommunity(ctx, communityId, 'shared');
  if (await findCommunityRole(ctx, communityId)) return;
  const standing = await findStanding(ctx, community, ctx.userId);
  if (standing === 'banned') throw new ApiError('forbidden', "You can't join this community");
  if (community.requiresApproval) {
    if (standing === null) await requestMembership(ctx, community);
    return;
  }
  if (standing) await clearStanding(ctx, community, ctx.userId, standing);
  await addMembership(ctx, community, ctx.userId, 'member');
}

/** Also withdraws a request to join. */
export async function leaveCommunity(ctx: WriteContext, communityId: string): Promise<void> {
  const community = await lockCommunity(ctx, communityId, 'shared');
  if (community.ownerId === ctx.userId) {
    throw new ApiError('conflict', "You own this community, so you can't leave it");
  }
  await clearStanding(ctx, community, ctx.userId, 'requested');
  await endMembership(ctx, community, ctx.userId);
}

/** An existing membership keeps its role. */
export async function addMembership(
  ctx: WriteContext,
  community: { id: string; threadId: string },
  userId: string,
  role: MembershipRole,
): Promise<void> {
  await acquireAdvisoryLock(ctx, `memberships:${userId}`);
  await markHistoryRead(ctx, [community.threadId], [userId]);
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('memberships')
    .values({ communityId: community.id, userId, role, joinedAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) return;
  await assertWithinMembershipLimit(ctx, userId);
  await awardAchievements(ctx, userId);
  signalThreadAccessChanged(ctx, community.threadId, [userId]);
}

async function assertWithinMembershipLimit(ctx: WriteContext, userId: string): Promise<void> {
  const { membershipCount } = await ctx.db
    .selectFrom('memberships')
    .select(({ fn }) => fn.countAll<number>().as('membershipCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (membershipCount > MAX_MEMBERSHIP_COUNT) {
    throw new ApiError(
      'conflict',
      userId === ctx.userId
        ? `You can be in at most ${MAX_MEMBERSHIP_COUNT} communities. Leave one first.`
        : `This person is in ${MAX_MEMBERSHIP_COUNT} communities already, which is the limit`,
    );
  }
}
