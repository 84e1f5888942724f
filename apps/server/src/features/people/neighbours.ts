import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { hideFromPlanner, preventIndexUse } from '../../db/expressions.ts';
import { tokenizeText } from '../places/tokenize.ts';
import { normalizeGoal } from '../users/match-profile.ts';
import { encodeActivityBits } from '../users/skill-bits.ts';
import { PROFILE_COLUMNS, type MatchCriteria } from './matching.ts';
import { isInNearBox, isInOuterRegion, isInRegion } from './region.ts';

// Neighbours are the discoverable users in the reader's region. Each subquery here finds some of
// their profiles through an index, and leaves the filters and the scores to its caller.

const MAX_SCORE_PER_ACTIVITY = MATCH_WEIGHTS.sharedActivity + MATCH_WEIGHTS.sameSkill;

export function selectAllNeighbours(origin: Coordinates): RawBuilder<unknown> {
  return selectProfiles(isInRegion(origin));
}

/** Prefers those around `origin`, who score higher. */
export function selectNeighbourSample(origin: Coordinates, maxCount: number): RawBuilder<unknown> {
  return sql`(
    ${selectProfiles(isInNearBox(origin))}
    union all
    ${selectProfiles(isInOuterRegion(origin))}
    limit ${sql.lit(maxCount)}
  )`;
}

/**
 * Includes everyone who matches `q`, `area` and `goal`. The index scan collects the matches of every
 * region, so it suits only text that is rare.
 */
export function selectNeighboursByText({ origin, filters }: MatchCriteria): RawBuilder<unknown> {
  const words = tokenizeText(`${filters.q ?? ''} ${filters.area ?? ''}`).join(' ');
  const goals = filters.goal ? [normalizeGoal(filters.goal)] : [];
  return selectProfiles(sql`
    to_word_prefixes(name_words || area_words, 1) || goals
      @> (select to_word_prefixes(${hideFromPlanner(words, 'text')}, 5) || ${goals}::text[])
    and ${preventIndexUse(isInRegion(origin))}
  `);
}

/** Includes everyone who reaches `minScore`, and omits those who share too few activities to. */
export function selectNeighboursByScore(
  { me, origin, filters }: MatchCriteria,
  minScore: RawBuilder<number>,
): RawBuilder<unknown> {
  const sharedCount = countActivities(me.interests.map((interest) => interest.activity));
  const missingScore = sql`${minScore} - ${sharedCount} * ${sql.lit(MAX_SCORE_PER_ACTIVITY)}`;
  const canReachAnywhere = sql`${missingScore} <= 0`;
  const canReachOnlyIfNear = sql`${missingScore} between 1 and ${sql.lit(MATCH_WEIGHTS.near)}`;
  const hasActivity = filters.activity
    ? sql`${countActivities([filters.activity])} > 0`
    : sql`true`;
  return sql`(
    ${selectProfilesOfSets(sql`${canReachAnywhere} and ${hasActivity}`, isInRegion(origin))}
    union all
    ${selectProfilesOfSets(sql`${canReachOnlyIfNear} and ${hasActivity}`, isInNearBox(origin))}
  )`;
}

/** Scans one index range for each row of `activity_sets` that meets `isSetIncluded`. */
function selectProfilesOfSets(
  isSetIncluded: RawBuilder<SqlBool>,
  isInArea: RawBuilder<SqlBool>,
): RawBuilder<unknown> {
  const profilesOfSet = selectProfiles(
    sql`activity_bits = activity_sets.activity_bits and ${isInArea}`,
  );
  // Without the `order by`, the planner would scan the whole area and join it to the sets. Unlike
  // `offset 0`, it lets the caller's conditions run inside the index scan.
  return sql`(
    select ${PROFILE_COLUMNS}
    from activity_sets, lateral (${profilesOfSet} order by lat) as profiles
    where ${isSetIncluded}
  )`;
}

/** How many of `activities` the row named `activity_sets` has. */
function countActivities(activities: Activity[]): RawBuilder<number> {
  return sql`bit_count((activity_sets.activity_bits & ${encodeActivityBits(activities)})::bit(64))`;
}

function selectProfiles(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`(select ${PROFILE_COLUMNS} from match_profiles where is_discoverable and ${condition})`;
}
