import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { ACTIVITIES, type Activity } from '@turnout/domain/interests/activity.ts';
import type { Interest } from '@turnout/domain/interests/interest.ts';
import type { Skill } from '@turnout/domain/interests/skill.ts';
import { MATCH_WEIGHTS, NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import type { PeopleFilters } from '@turnout/domain/people/person.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectCosine, toCosine, toUnitVector } from '../../db/distance.ts';
import { normalizeGoal, toWordPatterns } from '../users/match-profile.ts';
import { encodeActivityBits, encodeSkillBits, getActivityMask } from '../users/skill-bits.ts';

// Each expression here reads the row named `match_profiles` in the enclosing query.

/** The columns that they read. Each B-tree that ranking scans includes them all. */
export const PROFILE_COLUMNS = sql`
  user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
`;

export interface MatchCriteria {
  me: Me;
  origin: Coordinates;
  filters: PeopleFilters;
}

/** `computeMatchScore` in SQL, without the points for shared communities. */
export function selectProfileScore({ me, origin }: MatchCriteria): RawBuilder<number> {
  const isNear = sql`${selectCosine('matchProfiles', toUnitVector(origin))} >= ${toCosine(NEAR_DISTANCE_M)}`;
  const distanceScore = sql`case when ${isNear} then ${sql.lit(MATCH_WEIGHTS.near)} else 0 end`;
  return sql`(${sql.join([...me.interests.map(selectActivityScore), distanceScore], sql` + `)})`;
}

function selectActivityScore(interest: Interest): RawBuilder<number> {
  const { sharedActivity, sameSkill } = MATCH_WEIGHTS;
  return sql`
    case ${selectSkillBits(interest.activity)}
      when 0 then 0
      when ${encodeSkillBits([interest])} then ${sql.lit(sharedActivity + sameSkill)}
      else ${sql.lit(sharedActivity)}
    end
  `;
}

/** A sum of comparisons, because a subquery over `unnest` would start again for every row. */
export function countSharedGoals(goals: string[]): RawBuilder<number> {
  const matches = uniq(goals.map(normalizeGoal)).map(
    (goal) => sql`(${goal} = any(match_profiles.goals))::integer`,
  );
  return sql`(${sql.join([sql`0`, ...matches], sql` + `)})`;
}

export function matchesFilters({
  q,
  area,
  goal,
  activity,
  skill,
}: PeopleFilters): RawBuilder<SqlBool> {
  const conditions = [sql`true`];
  if (q) conditions.push(sql`match_profiles.name_words like all (${toWordPatterns(q)})`);
  if (area) conditions.push(sql`match_profiles.area_words like all (${toWordPatterns(area)})`);
  if (goal) conditions.push(sql`${normalizeGoal(goal)} = any(match_profiles.goals)`);
  if (skill) conditions.push(hasSkill(skill, activity ? [activity] : ACTIVITIES));
  else if (activity) conditions.push(sql`${selectSkillBits(activity)} <> 0`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Tests all `activities` at once: the exclusive or clears the pair of bits of each that has `skill`. */
function hasSkill(skill: Skill, activities: Activity[]): RawBuilder<SqlBool> {
  const expectedBits = encodeSkillBits(activities.map((activity) => ({ activity, skill })));
  const differences = sql`(match_profiles.skill_bits # ${expectedBits})`;
  const lowBits = encodeActivityBits(activities);
  return sql`((${differences} | (${differences} >> 1)) & ${lowBits}) <> ${lowBits}`;
}

function selectSkillBits(activity: Activity): RawBuilder<number> {
  return sql`(match_profiles.skill_bits & ${getActivityMask(activity)})`;
}
