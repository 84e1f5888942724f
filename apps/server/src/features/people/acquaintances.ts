import { MATCH_WEIGHTS, MAX_SCORED_COMMUNITY_COUNT } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectOwnCommunityIds } from '../../access/communities.ts';
import type { Criteria } from './criteria.ts';
import { PROFILE_ACTIVITY_BITS, PROFILE_COLUMNS, selectMaxInterestScore } from './matching.ts';
import {
  isRankedAfter,
  RANK_COLUMNS,
  selectProfileRanks,
  type Rank,
  type RankVariables,
} from './rank.ts';
import { countSharedCommunities, countSharedEvents, selectSharedEvents } from './shared-counts.ts';
import { selectProfileTotals, selectTotalScore } from './totals.ts';

const MAX_COMMUNITY_SCORE = MAX_SCORED_COMMUNITY_COUNT * MATCH_WEIGHTS.sharedCommunity;

const LARGEST_COMMUNITY_ID = sql`(select id from largest_community)`;

/** Whether the user in `column` shares a community or an event with the reader. */
export function isAcquaintance({ userId }: Criteria, column: string): RawBuilder<SqlBool> {
  return sql`(${countSharedCommunities(userId, column)} > 0 or ${countSharedEvents(userId, column)} > 0)`;
}

/**
 * The ranks of the reader's acquaintances, down to `threshold`. Counting what each shares is slow, so
 * those who share only the reader's largest community are ranked apart.
 */
export function selectAcquaintanceRanks(
  criteria: Criteria,
  threshold: RankVariables,
): RawBuilder<Rank> {
  const { sharedCommunity } = MATCH_WEIGHTS;
  const largestCommunityMembers = sql`(
    select ${PROFILE_COLUMNS} from member_profiles as match_profiles
    where community_id = ${LARGEST_COMMUNITY_ID} and ${canReachThreshold(criteria, threshold, sharedCommunity)}
  )`;
  // The threshold excludes most rows. `is true` and `offset 0` keep other conditions from preceding it.
  return sql`(
    with
      largest_community as materialized ${selectLargestCommunity(criteria)},
      counted_ranks as materialized ${selectCountedRanks(criteria, threshold)}
    select ${RANK_COLUMNS} from counted_ranks where not ${isRankedAfter(threshold)}
    union all
    select ${RANK_COLUMNS}
    from ${selectProfileRanks(criteria, largestCommunityMembers, sharedCommunity)} as members
    where (not ${isRankedAfter(threshold)} and user_id not in (select user_id from counted_ranks)) is true
    offset 0
  )`;
}

/** An estimate, which affects only the time taken. */
function selectLargestCommunity({ userId }: Criteria): RawBuilder<unknown> {
  const sampledMemberCount = sql`(
    select count(*) from member_profiles where community_id = community.id and is_in_sample(user_id)
  )`;
  return sql`(
    select id from ${selectOwnCommunityIds(userId)} as community (id)
    order by ${sampledMemberCount} desc limit 1
  )`;
}

/** The ranks of those who share an event or a community other than the largest, if they can reach `threshold`. */
function selectCountedRanks(criteria: Criteria, threshold: RankVariables): RawBuilder<unknown> {
  const profiles = sql`(
    select ${PROFILE_COLUMNS}, community_id, event_id from ${selectCountedProfiles(criteria)} as match_profiles
    where ${canReachThreshold(criteria, threshold, MAX_COMMUNITY_SCORE)}
  )`;
  // `offset 0` keeps this a lookup for each user, where the planner would hash every member.
  const isInLargestCommunity = sql`exists (
    select from member_profiles where community_id = ${LARGEST_COMMUNITY_ID} and user_id = totals.user_id
    offset 0
  )`;
  const score = selectTotalScore(sql`community_count + ${isInLargestCommunity}::integer`);
  const maxScore = selectTotalScore(sql`community_count + 1`);
  return sql`(
    select user_id, ${score} as score, event_count, goal_count
    from ${selectProfileTotals(criteria, profiles)} as totals
    where not ${isRankedAfter(threshold, maxScore)}
  )`;
}

/** A discoverable user's profile, once for each shared event and each shared community but the largest. */
function selectCountedProfiles({ userId }: Criteria): RawBuilder<unknown> {
  return sql`(
    select ${PROFILE_COLUMNS}, community_id, null::uuid as event_id
    from member_profiles
    where community_id = any(array_remove(array${selectOwnCommunityIds(userId)}, ${LARGEST_COMMUNITY_ID}))
    union all
    select ${PROFILE_COLUMNS}, null, event_id
    from ${selectSharedEvents(userId)} as shared_events join match_profiles using (user_id)
    where is_discoverable
  )`;
}

/** A bound that is cheaper than the score, and excludes most members of a large community. */
function canReachThreshold(
  criteria: Criteria,
  threshold: RankVariables,
  communityScore: number,
): RawBuilder<SqlBool> {
  const maxInterestScore = selectMaxInterestScore(criteria, PROFILE_ACTIVITY_BITS);
  const missingScore = sql`${threshold.score} - ${sql.lit(MATCH_WEIGHTS.near + communityScore)}`;
  return sql`(${missingScore} <= 0 or ${missingScore} <= ${maxInterestScore})`;
}
