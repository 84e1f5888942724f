import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { sql } from 'kysely';
import {
  createCommunityNotFoundError,
  selectHostedCommunityIds,
  selectVisibleCommunities,
} from '../../access/communities.ts';
import type { ReadContext } from '../../core/context.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { defineJsonStatement } from '../../db/json-statement.ts';
import { selectIsoString, selectJsonArray } from '../../db/json.ts';
import type { Placeholders } from '../../db/statement.ts';
import { selectVisibleMembers } from './members.ts';

const MEMBER_PREVIEW_COUNT = 5;

const selectCommunityViews = defineJsonStatement(
  (db, input: Placeholders<{ userId: string; communityIds: string[] }>, declareVariable) => {
    const userId = declareVariable(input.userId, 'uuid');
    const views = selectVisibleCommunities({ db, userId })
      .where(isAnyOf('communities.id', declareVariable(input.communityIds, 'uuid[]')))
      .select(['id', 'ownerId', 'threadId', 'name', 'description', 'activities'])
      .select(['lat', 'lon', 'areaLabel', 'photoUrl', 'requiresApproval'])
      .select((eb) => [
        selectIsoString('createdAt').as('createdAt'),
        sql<number>`(select count(*) from memberships where community_id = communities.id)`.as(
          'memberCount',
        ),
        eb
          .selectFrom('memberships')
          .select('role')
          .whereRef('communityId', '=', 'communities.id')
          .where('userId', '=', userId)
          .as('role'),
        eb
          .selectFrom('nonMembers')
          .select('standing')
          .whereRef('communityId', '=', 'communities.id')
          .where('userId', '=', userId)
          .as('standing'),
        sql<number>`(
          select count(*) from non_members
          where community_id = communities.id
            and standing = 'requested'
            and communities.id in ${selectHostedCommunityIds(userId)}
        )`.as('requestCount'),
        selectJsonArray(
          selectVisibleMembers({ db, userId }, eb.ref('communities.id')).limit(
            eb.lit(MEMBER_PREVIEW_COUNT),
          ),
        ).as('members'),
      ]);
    return selectJsonArray(views);
  },
);

/** Builds every community response, in one query. Keeps the order of `communityIds` and omits hidden ones. */
export async function loadCommunityViews(
  ctx: ReadContext,
  communityIds: string[],
): Promise<CommunityView[]> {
  if (communityIds.length === 0) return [];
  const views = await selectCommunityViews(ctx.db, { userId: ctx.userId, communityIds });
  const viewsById = new Map(views.map((view) => [view.id, view]));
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
