import { createBoundsAround, splitAtAntimeridian } from '@turnout/domain/geo/bounding-box.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { ACTIVITIES, type Activity } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import { SKILLS } from '@turnout/domain/interests/skill.ts';
import {
  MATCH_WEIGHTS,
  MAX_SCORED_COMMUNITY_COUNT,
  NEAR_DISTANCE_M,
} from '@turnout/domain/matching/score.ts';
import type { PeopleFilters } from '@turnout/domain/people/person.ts';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { selectCosine, toCosine, toUnitVector } from '../../db/distance.ts';
import { normalizeGoal, toWordPatterns } from '../users/match-profile.ts';
import { encodeSkillBits, getActivityMask } from '../users/skill-bits.ts';

// Each expression here reads the row named `match_profiles` in the enclosing query.

const REGION_RADIUS_M = 50_000;
const REGION_STEPS_PER_DEGREE = 10;

/**
 * The region's edges lie on a fixed grid of about 10 km. With a circle, a reader could move `origin`
 * until someone drops out of the list, and so measure the distance to their home.
 */
export function isInRegion(origin: Coordinates): RawBuilder<SqlBool> {
  const conditions = splitAtAntimeridian(createBoundsAround(origin, REGION_RADIUS_M)).map(
    ({ south, north, west, east }) =>
      sql`${isBetweenGridLines('lat', south, north)} and ${isBetweenGridLines('lon', west, east)}`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function isBetweenGridLines(column: 'lat' | 'lon', min: number, max: number): RawBuilder<SqlBool> {
  return sql`
    match_profiles.${sql.ref(column)}
    between ${Math.floor(min * REGION_STEPS_PER_DEGREE) / REGION_STEPS_PER_DEGREE}
    and ${Math.ceil(max * REGION_STEPS_PER_DEGREE) / REGION_STEPS_PER_DEGREE}
  `;
}

/** `computeMatchScore` in SQL, for a reader who has `interests` and is at `origin`. */
export function selectMatchScore(
  interests: Interest[],
  origin: Coordinates,
  sharedCommunityCount: Expression<number>,
): RawBuilder<number> {
  const { sharedActivity, sameSkill, near, sharedCommunity } = MATCH_WEIGHTS;
  const activityScores = interests.map(
    (interest) => sql`
      case ${selectSkillBits(interest.activity)}
        when 0 then 0
        when ${encodeSkillBits([interest])} then ${sql.lit(sharedActivity + sameSkill)}
        else ${sql.lit(sharedActivity)}
      end
    `,
  );
  const isNear = sql`${selectCosine('matchProfiles', toUnitVector(origin))} >= ${toCosine(NEAR_DISTANCE_M)}`;
  const scores = [
    ...activityScores,
    sql`case when ${isNear} then ${sql.lit(near)} else 0 end`,
    sql`least(${sharedCommunityCount}, ${sql.lit(MAX_SCORED_COMMUNITY_COUNT)}) * ${sql.lit(sharedCommunity)}`,
  ];
  return sql`(${sql.join(scores, sql` + `)})`;
}

/** A sum of comparisons, because a subquery over `unnest` would start again for every row. */
export function countSharedGoals(normalizedGoals: string[]): RawBuilder<number> {
  const matches = normalizedGoals.map(
    (goal) => sql`(${goal} = any(match_profiles.goals))::integer`,
  );
  return sql`(${sql.join([sql`0`, ...matches], sql` + `)})`;
}

export function matchesFilters({ q, area, goal, ...filters }: PeopleFilters): RawBuilder<SqlBool> {
  const conditions = [sql`true`];
  if (q) conditions.push(sql`match_profiles.name_words like all (${toWordPatterns(q)})`);
  if (area) conditions.push(sql`match_profiles.area_words like all (${toWordPatterns(area)})`);
  if (goal) conditions.push(sql`${normalizeGoal(goal)} = any(match_profiles.goals)`);
  if (filters.activity ?? filters.skill) conditions.push(hasInterest(filters));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

function hasInterest({ activity, skill }: PeopleFilters): RawBuilder<SqlBool> {
  const skills = skill ? [skill] : SKILLS;
  const conditions = (activity ? [activity] : ACTIVITIES).map((candidateActivity) => {
    const acceptedBits = skills.map((acceptedSkill) =>
      encodeSkillBits([{ activity: candidateActivity, skill: acceptedSkill }]),
    );
    return sql`${selectSkillBits(candidateActivity)} in (${sql.join(acceptedBits)})`;
  });
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function selectSkillBits(activity: Activity): RawBuilder<number> {
  return sql`(match_profiles.skill_bits & ${getActivityMask(activity)})`;
}
