import { LEVELS, SKILLS } from '@turnout/domain/interests/skill.ts';
import { computeSharedActivityScore, MATCH_WEIGHTS } from '@turnout/domain/matching/score.ts';
import { sum } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** An event can earn each weight once. */
export const MAX_SCORE = sum(Object.values(MATCH_WEIGHTS));

const SCORES_BY_SKILL_AND_LEVEL = Object.fromEntries(
  SKILLS.map((skill) => [
    skill,
    Object.fromEntries(LEVELS.map((level) => [level, computeSharedActivityScore(skill, level)])),
  ]),
);

/** A JSON object of `computeSharedActivityScore` for each interest, by activity and then level. */
export function selectInterestScores(userId: RawBuilder<string>): RawBuilder<unknown> {
  const scores = sql`${sql.lit(JSON.stringify(SCORES_BY_SKILL_AND_LEVEL))}::jsonb`;
  return sql`(
    select jsonb_object_agg(activity, ${scores} -> skill::text) from interests where user_id = ${userId}
  )`;
}

/** `computeMatchScore` for the enclosing query's `activity` and `level`. */
export function selectScore(
  interestScores: RawBuilder<unknown>,
  conditions: Record<'isNear' | 'isOfOwnCommunity', RawBuilder<SqlBool>>,
): RawBuilder<number> {
  const { near, sharedCommunity } = MATCH_WEIGHTS;
  return sql`(
    coalesce((${interestScores} -> activity -> level::text)::integer, 0)
    + case when ${conditions.isNear} then ${sql.lit(near)} else 0 end
    + case when ${conditions.isOfOwnCommunity} then ${sql.lit(sharedCommunity)} else 0 end
  )`;
}
