import { ApiError } from '@turnout/domain/api/errors.ts';
import type { TeamRole } from '@turnout/domain/communities/team-endpoints.ts';
import { getCommunityPath } from '@turnout/domain/links/screen-paths.ts';
import type { WriteContext } from '../../core/context.ts';
import type { MembershipRole } from '../../db/tables.ts';
import { signalUserAccessChanged, signalUsers } from '../../realtime/signals.ts';
import { markHistoryRead } from '../chat/new-members.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { transferCommunity } from './closure.ts';
import { transferEventsToOwner } from './departure.ts';
import {
  assertOwner,
  lockHostedCommunity,
  signalMemberChanged,
  type CommunityWithHosts,
} from './locks.ts';

const ROLE_NOTICES: Record<MembershipRole, string> = {
  host: "You're a co-host now, so you can manage its events and members.",
  member: "You're no longer a co-host. You're still a member.",
};

export async function setMemberRole(
  ctx: WriteContext,
  communityId: string,
  userId: string,
  role: TeamRole,
): Promise<void> {
  const community = await lockHostedCommunity(ctx, communityId);
  assertOwner(ctx, community);
  if (userId === ctx.userId) {
    throw new ApiError('conflict', 'To change your own role, hand the community over');
  }
  const membershipRole = role === 'member' ? 'member' : 'host';
  const hasChanged = await updateRole(ctx, community, userId, membershipRole);
  signalMemberChanged(ctx, community, userId);
  if (role === 'owner') return transferCommunity(ctx, community, userId);
  if (!hasChanged) return;

  if (role === 'member') await transferEventsToOwner(ctx, community, userId);
  await notifyUsers(ctx, [userId], {
    kind: 'membership-changed',
    title: `Your role in ${community.name}`,
    body: ROLE_NOTICES[role],
    path: getCommunityPath(communityId),
  });
}

/** Returns false when the member has this `role` already. */
async function updateRole(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
  role: MembershipRole,
): Promise<boolean> {
  const key = { communityId: community.id, userId };
  const membership = await ctx.db
    .selectFrom('memberships')
    .select('role')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(() => new ApiError('not-found', "This person isn't a member"));
  if (membership.role === role) return false;
  if (role === 'host')
    await markHistoryRead(ctx, await listEventThreadIds(ctx, community.id), [userId]);
  await ctx.db
    .updateTable('memberships')
    .set({ role, appointedAt: role === 'host' ? ctx.now : null })
    .where((eb) => eb.and(key))
    .execute();
  signalUserAccessChanged(ctx, [userId]);
  signalUsers(ctx, 'hosting', [userId]);
  return true;
}

async function listEventThreadIds(ctx: WriteContext, communityId: string): Promise<string[]> {
  const events = await ctx.db
    .selectFrom('events')
    .select('threadId')
    .where('communityId', '=', communityId)
    .execute();
  return events.map((event) => event.threadId);
}
