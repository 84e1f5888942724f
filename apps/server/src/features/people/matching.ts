import { MATCH_WEIGHTS, NEAR_DISTANCE_M } from '@turnout/domain/matching/score.ts';
import { MAX_GOAL_COUNT } from '@turnout/domain/users/user.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectCosine, toCosine } from '../../db/distance.ts';
import type { Operand } from '../../db/expressions.ts';
import type { Criteria } from './criteria.ts';

// Each expression here reads the row named `match_profiles` in the enclosing query.

/** The columns that they read. Each B-tree that ranking scans includes them all. */
export const PROFILE_COLUMNS = sql`
  user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
`;

/** The low bit of each pair is set where the profile has that activity. The high bits mean nothing. */
export const PROFILE_ACTIVITY_BITS = sql<bigint>`(match_profiles.skill_bits | (match_profiles.skill_bits >> 1))`;

/** `computeMatchScore` in SQL, without the points for shared communities. */
export function selectProfileScore(criteria: Criteria): RawBuilder<number> {
  const { sharedActivity, sameSkill, near } = MATCH_WEIGHTS;
  const isNear = sql`${selectCosine('matchProfiles', criteria.origin)} >= ${sql.lit(toCosine(NEAR_DISTANCE_M))}`;
  const sharedCount = countBits(sql`${PROFILE_ACTIVITY_BITS} & ${criteria.activityBits}`);
  const sameSkillCount = countBits(selectSameSkillBits(criteria));
  const interestScore = sql`${sql.lit(sharedActivity)} * ${sharedCount} + ${sql.lit(sameSkill)} * ${sameSkillCount}`;
  // Counting bits takes most of a scan's time, so it is skipped where there are none.
  return sql`(
    case when ${sharesNoActivity(criteria)} then 0 else (${interestScore})::integer end
    + case when ${isNear} then ${sql.lit(near)} else 0 end
  )`;
}

export function sharesNoActivity({ activityBits }: Criteria): RawBuilder<SqlBool> {
  return sql`${PROFILE_ACTIVITY_BITS} & ${activityBits} = 0`;
}

/** What a user with `activityBits` scores for interests if every skill is the same as the reader's. */
export function selectMaxInterestScore(
  criteria: Criteria,
  activityBits: RawBuilder<bigint>,
): RawBuilder<number> {
  const { sharedActivity, sameSkill } = MATCH_WEIGHTS;
  return sql`(${sql.lit(sharedActivity + sameSkill)} * ${countBits(sql`${activityBits} & ${criteria.activityBits}`)})`;
}

/** Those of `activityBits` in which the profile has the skill of `skillBits`. */
function selectSameSkillBits({
  activityBits,
  skillBits,
}: Pick<Criteria, 'activityBits' | 'skillBits'>): RawBuilder<bigint> {
  // The exclusive or clears each pair of bits that is equal.
  const differences = sql`(match_profiles.skill_bits # ${skillBits})`;
  return sql`(${activityBits} & ~(${differences} | (${differences} >> 1)))`;
}

export function countBits(bits: RawBuilder<bigint>): RawBuilder<number> {
  return sql`bit_count((${bits})::bit(64))`;
}

/** A sum of comparisons, because a subquery over `unnest` would start again for every row. */
export function countSharedGoals({ goals }: Criteria): RawBuilder<number> {
  function countFromPosition(position: number): RawBuilder<number> {
    if (position > MAX_GOAL_COUNT) return sql`0`;
    const goal = sql`${goals}[${sql.lit(position)}]`;
    const count = sql`(${goal} = any(match_profiles.goals))::integer + ${countFromPosition(position + 1)}`;
    // Evaluation stops after the reader's last goal.
    return sql`case when ${goal} is null then 0 else ${count} end`;
  }
  return countFromPosition(1);
}

export function matchesFilters(criteria: Criteria): RawBuilder<SqlBool> {
  return sql`(${matchesInterestFilter(criteria)} and ${matchesTextFilter(criteria)})`;
}

function matchesInterestFilter({ interestFilter }: Criteria): RawBuilder<SqlBool> {
  if (!interestFilter) return sql`true`;
  const { activityBits, skillBits } = interestFilter;
  return skillBits
    ? sql`${selectSameSkillBits({ activityBits, skillBits })} <> 0`
    : sql`${PROFILE_ACTIVITY_BITS} & ${activityBits} <> 0`;
}

export function matchesTextFilter({ textFilter }: Criteria): RawBuilder<SqlBool> {
  if (!textFilter) return sql`true`;
  // `is true` keeps this order, in which the usual filter runs first.
  return sql`(
    ${hasNameLike(textFilter.namePatterns)}
    and match_profiles.area_words like all (${textFilter.areaPatterns})
    and match_profiles.goals @> ${textFilter.goals}
  ) is true`;
}

/** `patterns` come from `toWordPatterns`. */
export function hasNameLike(patterns: Operand<string[]>): RawBuilder<SqlBool> {
  return sql`match_profiles.name_words like all (${patterns})`;
}
