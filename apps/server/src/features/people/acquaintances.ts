import { MATCH_WEIGHTS, MAX_SCORED_COMMUNITY_COUNT } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import type { Criteria } from './criteria.ts';
import {
  countSharedGoals,
  matchesFilters,
  PROFILE_ACTIVITY_BITS,
  PROFILE_COLUMNS,
  selectMaxInterestScore,
  selectProfileScore,
} from './matching.ts';
import { selectSharedEvents } from './shared-counts.ts';

const MAX_COMMUNITY_SCORE = MAX_SCORED_COMMUNITY_COUNT * MATCH_WEIGHTS.sharedCommunity;

const COMMUNITY_SCORE = sql`
  least(count(community_id)::integer, ${sql.lit(MAX_SCORED_COMMUNITY_COUNT)})
  * ${sql.lit(MATCH_WEIGHTS.sharedCommunity)}
`;

/** The ranks of those who share a community or an event with the reader, and reach `minScore`. */
export function selectAcquaintanceRanks(
  criteria: Criteria,
  minScore: RawBuilder<number>,
): RawBuilder<unknown> {
  const minProfileScore = sql`${minScore} - ${sql.lit(MAX_COMMUNITY_SCORE)}`;
  // This bound is cheaper than the score, and excludes most members of a large community.
  const maxProfileScore = sql`${selectMaxInterestScore(criteria, PROFILE_ACTIVITY_BITS)} + ${sql.lit(MATCH_WEIGHTS.near)}`;
  return sql`(
    select user_id, profile_score + ${COMMUNITY_SCORE} as score, count(event_id)::integer as event_count, goal_count
    from (
      select
        user_id, community_id, event_id,
        ${selectProfileScore(criteria)} as profile_score,
        ${countSharedGoals(criteria)} as goal_count
      from ${selectAcquaintances(criteria.userId)} as match_profiles
      where ${maxProfileScore} >= ${minProfileScore} and ${matchesFilters(criteria)}
    ) as matches
    where profile_score >= ${minProfileScore}
    group by user_id, profile_score, goal_count
    having profile_score + ${COMMUNITY_SCORE} >= ${minScore}
  )`;
}

/** A discoverable user's profile, once for each community and event that they share with `userId`. */
function selectAcquaintances(userId: RawBuilder<string>): RawBuilder<unknown> {
  return sql`(
    select ${PROFILE_COLUMNS}, community_id, null::uuid as event_id
    from member_profiles
    where community_id = any(array${selectOwnCommunityIds(userId)})
    union all
    select ${PROFILE_COLUMNS}, null, event_id
    from ${selectSharedEvents(userId)} as shared_events join match_profiles using (user_id)
    where is_discoverable
  )`;
}
