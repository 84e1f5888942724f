import { MATCH_WEIGHTS, MAX_SCORED_COMMUNITY_COUNT } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import {
  countSharedGoals,
  matchesFilters,
  PROFILE_COLUMNS,
  selectProfileScore,
  type MatchCriteria,
} from './matching.ts';
import { selectSharedEvents } from './shared-counts.ts';

const MAX_COMMUNITY_SCORE = MAX_SCORED_COMMUNITY_COUNT * MATCH_WEIGHTS.sharedCommunity;

const COMMUNITY_SCORE = sql`
  least(count(community_id)::integer, ${sql.lit(MAX_SCORED_COMMUNITY_COUNT)})
  * ${sql.lit(MATCH_WEIGHTS.sharedCommunity)}
`;

/** The ranks of those who share a community or an event with the reader, and reach `minScore`. */
export function selectAcquaintanceRanks(
  criteria: MatchCriteria,
  minScore: number,
): RawBuilder<unknown> {
  const { me, filters } = criteria;
  return sql`(
    select user_id, profile_score + ${COMMUNITY_SCORE} as score, count(event_id)::integer as event_count, goal_count
    from (
      select
        user_id, community_id, event_id,
        ${selectProfileScore(criteria)} as profile_score,
        ${countSharedGoals(me.goals)} as goal_count
      from ${selectAcquaintances(me.id)} as match_profiles
      where ${matchesFilters(filters)}
    ) as matches
    where profile_score >= ${minScore - MAX_COMMUNITY_SCORE}
    group by user_id, profile_score, goal_count
    having profile_score + ${COMMUNITY_SCORE} >= ${minScore}
  )`;
}

/** A discoverable user's profile, once for each community and event that they share with `userId`. */
function selectAcquaintances(userId: string): RawBuilder<unknown> {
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
