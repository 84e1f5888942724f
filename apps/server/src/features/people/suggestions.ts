import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { PeopleFilters, PersonProfile } from '@turnout/domain/people/person.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { selectBlockedIds, selectConnectedIds } from '../../access/users.ts';
import type { ReadContext } from '../../core/context.ts';
import { decodeCursor, toPage } from '../../core/paging.ts';
import { sealCursor, unsealCursor } from '../../core/sealed-cursor.ts';
import { normalizeGoal } from '../users/match-profile.ts';
import { loadMe } from '../users/view.ts';
import { countSharedGoals, isInRegion, matchesFilters, selectMatchScore } from './matching.ts';
import { selectSharedCounts } from './shared-counts.ts';
import { loadProfiles } from './view.ts';

const rankSchema = z.object({
  score: z.int(),
  eventCount: z.int(),
  goalCount: z.int(),
  userId: idSchema,
});
type Rank = z.infer<typeof rankSchema>;

const ORDER_AND_LIMIT = sql`
  order by score desc, event_count desc, goal_count desc, user_id limit ${sql.lit(PAGE_SIZE + 1)}
`;

interface RankingInput {
  me: Me;
  origin: Coordinates;
  filters: PeopleFilters;
  after: Rank | null;
}

export async function listSuggestions(
  ctx: ReadContext,
  { cursor, ...filters }: PeopleFilters & { cursor?: string },
): Promise<Page<PersonProfile>> {
  if (!ctx.origin) return { items: [], nextCursor: null };
  const after = cursor ? decodeCursor(await unsealCursor(ctx, cursor), rankSchema) : null;
  const me = await loadMe(ctx, ctx.userId);
  const ranks = await rankCandidates(ctx, { me, origin: ctx.origin, filters, after });
  const { items, nextCursor } = toPage(ranks, (rank) => rank);
  const userIds = items.map((rank) => rank.userId);
  return {
    items: await loadProfiles(ctx, me, userIds),
    // The score tells whether the last person lives within 10 km.
    nextCursor: nextCursor && (await sealCursor(ctx, nextCursor)),
  };
}

/**
 * Those who share a community or an event with the reader are ranked apart from the rest of the
 * region, so that the large scan needs no join.
 */
async function rankCandidates(ctx: ReadContext, input: RankingInput): Promise<Rank[]> {
  const acquaintances = selectBestRanks(input, {
    source: sql`shared join match_profiles using (user_id)`,
    condition: sql`true`,
  });
  const neighbours = selectBestRanks(input, {
    source: sql`match_profiles, (select 0 as community_count, 0 as event_count) as counts`,
    condition: sql`${isInRegion(input.origin)} and user_id not in (select user_id from shared)`,
  });
  const { rows } = await sql<Rank>`
    with
      shared as ${selectSharedCounts(ctx.userId)},
      excluded_users (id) as (
        select ${ctx.userId}::uuid
        union all ${selectBlockedIds(ctx.userId)}
        union all ${selectConnectedIds(ctx.userId)}
        union all select from_id from connections where to_id = ${ctx.userId} and status = 'declined'
      )
    ${acquaintances} union all ${neighbours}
    ${ORDER_AND_LIMIT}
  `.execute(ctx.db);
  return rows;
}

/** `source` has `match_profiles`, and the columns `community_count` and `event_count`. */
function selectBestRanks(
  { me, origin, filters, after }: RankingInput,
  { source, condition }: { source: RawBuilder<unknown>; condition: RawBuilder<SqlBool> },
): RawBuilder<Rank> {
  // The ids change sides because they ascend while the other columns descend.
  const isAfterCursor = after
    ? sql`(score, event_count, goal_count, ${after.userId}::uuid)
        < (${after.score}, ${after.eventCount}, ${after.goalCount}, user_id)`
    : sql`true`;
  return sql`(
    select user_id, score, event_count, goal_count
    from (
      select
        user_id,
        ${selectMatchScore(me.interests, origin, sql`community_count`)} as score,
        event_count,
        ${countSharedGoals(uniq(me.goals.map(normalizeGoal)))} as goal_count
      from ${source}
      where ${condition}
        and match_profiles.is_discoverable
        and ${matchesFilters(filters)}
        and user_id not in (select id from excluded_users)
    ) as candidates
    where ${isAfterCursor}
    ${ORDER_AND_LIMIT}
  )`;
}
