import { ApiError } from '@turnout/domain/api/errors.ts';
import {
  createCommunityNotFoundError,
  selectVisibleCommunities,
} from '../../access/communities.ts';
import type { WriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import type { MembershipRole } from '../../db/tables.ts';
import { signalThreadAccessChanged } from '../../realtime/signals.ts';
import { awardAchievements } from '../achievements/award.ts';

/** It bounds the feed's work, and lets one response hold all of a user's communities. */
const MAX_MEMBERSHIP_COUNT = 200;

interface CommunityKeys {
  id: string;
  ownerId: string | null;
  threadId: string;
}

export async function joinCommunity(ctx: WriteContext, communityId: string): Promise<void> {
  await addMembership(ctx, await lockCommunity(ctx, communityId), 'member');
}

export async function leaveCommunity(ctx: WriteContext, communityId: string): Promise<void> {
  const community = await lockCommunity(ctx, communityId);
  if (community.ownerId === ctx.userId) {
    throw new ApiError('conflict', "You own this community, so you can't leave it");
  }
  await ctx.db
    .deleteFrom('memberships')
    .where('communityId', '=', communityId)
    .where('userId', '=', ctx.userId)
    .execute();
  signalThreadAccessChanged(ctx, community.threadId, [ctx.userId]);
}

/** An existing membership keeps its role. */
export async function addMembership(
  ctx: WriteContext,
  community: CommunityKeys,
  role: MembershipRole,
): Promise<void> {
  await acquireAdvisoryLock(ctx, `memberships:${ctx.userId}`);
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('memberships')
    .values({ communityId: community.id, userId: ctx.userId, role, joinedAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows === 0n) return;
  await assertWithinMembershipLimit(ctx);
  await awardAchievements(ctx, ctx.userId);
  signalThreadAccessChanged(ctx, community.threadId, [ctx.userId]);
}

async function assertWithinMembershipLimit(ctx: WriteContext): Promise<void> {
  const { membershipCount } = await ctx.db
    .selectFrom('memberships')
    .select(({ fn }) => fn.countAll<number>().as('membershipCount'))
    .where('userId', '=', ctx.userId)
    .executeTakeFirstOrThrow();
  if (membershipCount > MAX_MEMBERSHIP_COUNT) {
    throw new ApiError(
      'conflict',
      `You can be in at most ${MAX_MEMBERSHIP_COUNT} communities. Leave one first.`,
    );
  }
}

/** The lock only prevents deletion, so concurrent joins do not wait for each other. */
function lockCommunity(ctx: WriteContext, communityId: string): Promise<CommunityKeys> {
  return selectVisibleCommunities(ctx)
    .select(['id', 'ownerId', 'threadId'])
    .where('id', '=', communityId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createCommunityNotFoundError);
}
