import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  createCommunityNotFoundError,
  selectHostedCommunityIds,
  selectVisibleCommunities,
} from '../../access/communities.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { selectVisibleMembers } from './members.ts';

const MEMBER_PREVIEW_COUNT = 5;

/** Builds every community response, in one query. Keeps the order of `communityIds` and omits hidden ones. */
export async function loadCommunityViews(
  ctx: ReadContext,
  communityIds: string[],
): Promise<CommunityView[]> {
  if (communityIds.length === 0) return [];
  const rows = await selectVisibleCommunities(ctx)
    .where(isAnyOf('communities.id', communityIds))
    .select(['id', 'ownerId', 'threadId', 'name', 'description', 'activities'])
    .select(['lat', 'lon', 'areaLabel', 'photoUrl', 'requiresApproval', 'createdAt'])
    .select((eb) => [
      sql<number>`(select count(*) from memberships where community_id = communities.id)`.as(
        'memberCount',
      ),
      eb
        .selectFrom('memberships')
        .select('role')
        .whereRef('communityId', '=', 'communities.id')
        .where('userId', '=', ctx.userId)
        .as('role'),
      eb
        .selectFrom('nonMembers')
        .select('standing')
        .whereRef('communityId', '=', 'communities.id')
        .where('userId', '=', ctx.userId)
        .as('standing'),
      sql<number>`(
        select count(*) from non_members
        where community_id = communities.id
          and standing = 'requested'
          and communities.id in ${selectHostedCommunityIds(ctx.userId)}
      )`.as('requestCount'),
      jsonArrayFrom(
        selectVisibleMembers(ctx, eb.ref('communities.id')).limit(eb.lit(MEMBER_PREVIEW_COUNT)),
      ).as('members'),
    ])
    .execute();

  const viewsById = new Map(
    rows.map((row) => [row.id, { ...row, createdAt: row.createdAt.toISOString() }]),
  );
  return communityIds.flatMap((communityId) => viewsById.get(communityId) ?? []);
}

export async function loadCommunityView(
  ctx: ReadContext,
  communityId: string,
): Promise<CommunityView> {
  const [community] = await loadCommunityViews(ctx, [communityId]);
  if (!community) throw createCommunityNotFoundError();
  return community;
}
