import { type Page } from '@turnout/domain/api/page.ts';
import type { Standing } from '@turnout/domain/communities/community.ts';
import { getCommunityPath } from '@turnout/domain/links/screen-paths.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import { assertCommunityHost, assertCommunityVisible } from '../../access/communities.ts';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
} from '../../core/paging.ts';
import { consumeRateLimit, type RateLimit } from '../../core/rate-limit.ts';
import { compareRow } from '../../db/expressions.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { loadMe, USER_SUMMARY_COLUMNS } from '../users/view.ts';
import { signalMemberChanged, type CommunityWithHosts } from './locks.ts';

const REQUEST_LIMIT: RateLimit = {
  name: 'membership-requests',
  label: 'requests to join',
  maxCount: 20,
  window: { days: 1 },
};

export async function listNonMembers(
  ctx: ReadContext,
  communityId: string,
  { standing, cursor }: { standing: Standing; cursor?: string },
): Promise<Page<UserSummary>> {
  await assertCommunityVisible(ctx, communityId);
  await assertCommunityHost(ctx, communityId);
  let query = ctx.db
    .selectFrom('nonMembers')
    .innerJoin('users', 'users.id', 'nonMembers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'nonMembers.createdAt'])
    .where('communityId', '=', communityId)
    .where('standing', '=', standing)
    .orderBy('nonMembers.createdAt')
    .orderBy('userId')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const position = decodeCursor(cursor, timeAndIdCursorSchema);
    query = query.where(compareRow(['nonMembers.createdAt', 'userId'], '>', position));
  }
  return toPage(await query.execute(), (row) => [row.createdAt, row.id]);
}

export async function requestMembership(
  ctx: WriteContext,
  community: CommunityWithHosts,
): Promise<void> {
  await consumeRateLimit(ctx, REQUEST_LIMIT, ctx.userId);
  await setStanding(ctx, community, ctx.userId, 'requested');
  const { displayName } = await loadMe(ctx, ctx.userId);
  await notifyUsers(ctx, community.hostIds, {
    kind: 'membership-requested',
    title: `Request to join ${community.name}`,
    body: `${displayName} would like to join.`,
    path: `${getCommunityPath(community.id)}/members?list=requested`,
    actorId: ctx.userId,
  });
}

export async function findStanding(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
): Promise<Standing | null> {
  const row = await ctx.db
    .selectFrom('nonMembers')
    .select('standing')
    .where((eb) => eb.and({ communityId: community.id, userId }))
    .executeTakeFirst();
  return row?.standing ?? null;
}

export async function setStanding(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
  standing: Standing,
): Promise<void> {
  await ctx.db
    .insertInto('nonMembers')
    .values({ communityId: community.id, userId, standing, createdAt: ctx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'communityId']).doUpdateSet({ standing }))
    .execute();
  signalMemberChanged(ctx, community, userId);
}

/** Returns false when `userId` did not have this `standing`. */
export async function clearStanding(
  ctx: WriteContext,
  community: CommunityWithHosts,
  userId: string,
  standing: Standing,
): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('nonMembers')
    .where((eb) => eb.and({ communityId: community.id, userId, standing }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) return false;
  signalMemberChanged(ctx, community, userId);
  return true;
}
