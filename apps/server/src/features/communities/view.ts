import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  createCommunityNotFoundError,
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
    .select(['lat', 'lon', 'areaLabel', 'photoUrl', 'createdAt'])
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
