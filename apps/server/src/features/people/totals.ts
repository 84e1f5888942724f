import { MATCH_WEIGHTS, MAX_SCORED_COMMUNITY_COUNT } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Criteria } from './criteria.ts';
import { countSharedGoals, matchesFilters, selectProfileScore } from './matching.ts';

/**
 * Groups `profiles`, which also have a `community_id` and an `event_id`, into one row for each user who
 * matches the filters.
 */
export function selectProfileTotals(
  criteria: Criteria,
  profiles: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    select
      user_id,
      ${selectProfileScore(criteria)} as profile_score,
      ${countSharedGoals(criteria)} as goal_count,
      count(community_id)::integer as community_count,
      count(event_id)::integer as event_count
    from ${profiles} as match_profiles
    where ${matchesFilters(criteria)}
    group by user_id, profile_score, goal_count
  )`;
}

/** `computeMatchScore` for a row of `selectProfileTotals`, if its user shares `communityCount` communities. */
export function selectTotalScore(communityCount: RawBuilder<number>): RawBuilder<number> {
  const scoredCount = sql`least(${communityCount}, ${sql.lit(MAX_SCORED_COMMUNITY_COUNT)})`;
  return sql`(profile_score + ${scoredCount} * ${sql.lit(MATCH_WEIGHTS.sharedCommunity)})`;
}
