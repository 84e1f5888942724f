import { ApiError } from '@turnout/domain/api/errors.ts';
import {
  createCommunityNotFoundError,
  selectVisibleCommunities,
} from '../../access/communities.ts';
import type { WriteContext } from '../../core/context.ts';
import { signalUsers } from '../../realtime/signals.ts';

export interface CommunityWithHosts {
  id: string;
  name: string;
  ownerId: string | null;
  threadId: string;
  requiresApproval: boolean;
  hostIds: string[];
}

/** `shared` locks do not wait for each other, so concurrent joins wait only for a host's change. */
export async function lockCommunity(
  ctx: WriteContext,
  communityId: string,
  mode: 'shared' | 'exclusive',
): Promise<CommunityWithHosts> {
  const query = selectVisibleCommunities(ctx)
    .select(['id', 'name', 'ownerId', 'threadId', 'requiresApproval'])
    .where('id', '=', communityId);
  const lockingQuery = mode === 'shared' ? query.forKeyShare() : query.forUpdate();
  const community = await lockingQuery.executeTakeFirstOrThrow(createCommunityNotFoundError);
  // A separate statement sees the changes that were committed during the wait for the lock.
  const hosts = await ctx.db
    .selectFrom('memberships')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('role', '=', 'host')
    .execute();
  return { ...community, hostIds: hosts.map((host) => host.userId) };
}

export async function lockHostedCommunity(
  ctx: WriteContext,
  communityId: string,
): Promise<CommunityWithHosts> {
  const community = await lockCommunity(ctx, communityId, 'exclusive');
  if (!community.hostIds.includes(ctx.userId)) {
    throw new ApiError('forbidden', "Only this community's hosts can manage its members");
  }
  return community;
}

export function assertOwner(ctx: WriteContext, community: CommunityWithHosts): void {
  if (community.ownerId !== ctx.userId) {
    throw new ApiError('forbidden', "Only this community's owner can do that");
  }
}

/** Refreshes the community in the open apps of its hosts and of `userId`. */
export function signalMemberChanged(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
): void {
  signalUsers(ctx, 'communities', [...community.hostIds, userId]);
}
