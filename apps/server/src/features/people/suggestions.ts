import { PAGE_SIZE, type Page } from '@turnout/domain/api/page.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { PeopleFilters, PersonProfile } from '@turnout/domain/people/person.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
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

/** The candidates live in the region, or share a community or an event with the reader. */
async function rankCandidates(
  ctx: ReadContext,
  { me, origin, filters, after }: RankingInput,
): Promise<Rank[]> {
  const rankColumns = sql`
    user_id,
    ${selectMatchScore(me.interests, origin, sql`coalesce(shared.community_count, 0)`)} as score,
    coalesce(shared.event_count, 0) as event_count,
    ${countSharedGoals(uniq(me.goals.map(normalizeGoal)))} as goal_count
  `;
  const isEligible = sql`match_profiles.is_discoverable and ${matchesFilters(filters)}`;
  // The ids change sides because they ascend while the other columns descend.
  const isAfterCursor = after
    ? sql`(score, event_count, goal_count, ${after.userId}::uuid)
        < (${after.score}, ${after.eventCount}, ${after.goalCount}, user_id)`
    : sql`true`;

  const { rows } = await sql<Rank>`
    with shared as ${selectSharedCounts(me.id)}
    select user_id, score, event_count, goal_count
    from (
      select ${rankColumns} from match_profiles left join shared using (user_id)
      where ${isInRegion(origin)} and ${isEligible}
      union all
      select ${rankColumns} from shared join match_profiles using (user_id)
      where not ${isInRegion(origin)} and ${isEligible}
    ) as candidates
    where ${isAfterCursor}
      and user_id not in (
        select ${me.id}::uuid
        union all ${selectBlockedIds(me.id)}
        union all ${selectConnectedIds(me.id)}
        union all select from_id from connections where to_id = ${me.id} and status = 'declined'
      )
    order by score desc, event_count desc, goal_count desc, user_id
    limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(ctx.db);
  return rows;
}
