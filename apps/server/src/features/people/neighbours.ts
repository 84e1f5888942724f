import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import { MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { compact } from 'es-toolkit';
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
  criteria: MatchCriteria,
  minScore: number,
): RawBuilder<unknown> {
  const { origin } = criteria;
  const nearSharedCount = Math.ceil((minScore - MATCH_WEIGHTS.near) / MAX_SCORE_PER_ACTIVITY);
  const outerSharedCount = Math.ceil(minScore / MAX_SCORE_PER_ACTIVITY);
  if (nearSharedCount === outerSharedCount) {
    return selectProfilesByActivities(criteria, isInRegion(origin), outerSharedCount);
  }
  return sql`(
    ${selectProfilesByActivities(criteria, isInNearBox(origin), nearSharedCount)}
    union all
    ${selectProfilesByActivities(criteria, isInOuterRegion(origin), outerSharedCount)}
  )`;
}

/** Scans one index range for each set of activities that has `minSharedCount` of the reader's. */
function selectProfilesByActivities(
  { me, filters }: MatchCriteria,
  isInArea: RawBuilder<SqlBool>,
  minSharedCount: number,
): RawBuilder<unknown> {
  const ownActivities = me.interests.map((interest) => interest.activity);
  const setConditions = compact([
    minSharedCount > 0 && hasActivities(ownActivities, minSharedCount),
    filters.activity && hasActivities([filters.activity], 1),
  ]);
  if (setConditions.length === 0) return selectProfiles(isInArea);

  const profilesOfSet = selectProfiles(
    sql`activity_bits = activity_sets.activity_bits and ${isInArea}`,
  );
  // Without `offset 0`, the planner would scan the whole area and join it to the sets.
  return sql`(
    select ${PROFILE_COLUMNS}
    from activity_sets, lateral (${profilesOfSet} offset 0) as profiles
    where ${sql.join(setConditions, sql` and `)}
  )`;
}

/** Whether the row named `activity_sets` has at least `minCount` of `activities`. */
function hasActivities(activities: Activity[], minCount: number): RawBuilder<SqlBool> {
  const mask = encodeActivityBits(activities);
  return sql`bit_count((activity_sets.activity_bits & ${mask})::bit(64)) >= ${minCount}`;
}

function selectProfiles(condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  return sql`(select ${PROFILE_COLUMNS} from match_profiles where is_discoverable and ${condition})`;
}
