import { getCommunityPath } from '@turnout/domain/links/screen-paths.ts';
import type { SystemWriteContext } from '../../core/context.ts';
import { signalUserAccessChanged } from '../../realtime/signals.ts';
import { deleteThreads } from '../chat/threads.ts';
import { notifyUsers } from '../notifications/notify.ts';

interface LockedCommunity {
  id: string;
  name: string;
  threadId: string;
}

export function lockCommunities(
  ctx: SystemWriteContext,
  column: 'id' | 'ownerId',
  value: string,
): Promise<LockedCommunity[]> {
  return ctx.db
    .selectFrom('communities')
    .select(['id', 'name', 'threadId'])
    .where(column, '=', value)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Passes each community of `ownerId` to its longest-serving other host, or else closes it. */
export async function releaseOwnedCommunities(
  ctx: SystemWriteContext,
  ownerId: string,
): Promise<void> {
  for (const community of await lockCommunities(ctx, 'ownerId', ownerId)) {
    const successor = await ctx.db
      .selectFrom('memberships')
      .select('userId')
      .where('communityId', '=', community.id)
      .where('role', '=', 'host')
      .where('userId', '<>', ownerId)
      .orderBy('appointedAt', (order) => order.asc().nullsFirst())
      .orderBy('joinedAt')
      .limit(1)
      .forShare()
      .executeTakeFirst();
    if (successor) await transferCommunity(ctx, community, successor.userId);
    else await closeCommunity(ctx, community);
  }
}

export async function transferCommunity(
  ctx: SystemWriteContext,
  community: LockedCommunity,
  ownerId: string,
): Promise<void> {
  await ctx.db.updateTable('communities').set({ ownerId }).where('id', '=', community.id).execute();
  await notifyUsers(ctx, [ownerId], {
    kind: 'community-transferred',
    title: `You now own ${community.name}`,
    body: 'The community has passed to you.',
    path: getCommunityPath(community.id),
  });
}

/** Deletes the community with its chat, updates and members-only moments. Its events stay. */
export async function closeCommunity(
  ctx: SystemWriteContext,
  community: LockedCommunity,
): Promise<void> {
  await ctx.db
    .updateTable('posts')
    .set({ communityId: null })
    .where('communityId', '=', community.id)
    .where('kind', '=', 'moment')
    .where('audience', '<>', 'community')
    .execute();
  await ctx.db
    .updateTable('events')
    .set({ visibility: 'invite' })
    .where('communityId', '=', community.id)
    .where('visibility', '=', 'members')
    .execute();
  const memberships = await ctx.db
    .deleteFrom('memberships')
    .where('communityId', '=', community.id)
    .returning('userId')
    .execute();
  await ctx.db.deleteFrom('communities').where('id', '=', community.id).execute();
  await deleteThreads(ctx, [community.threadId]);

  const memberIds = memberships.map((membership) => membership.userId);
  signalUserAccessChanged(ctx, memberIds);
  await notifyUsers(ctx, memberIds, {
    kind: 'community-closed',
    title: `Closed: ${community.name}`,
    body: 'This community is no longer on Turnout.',
    path: '/communities',
  });
}
