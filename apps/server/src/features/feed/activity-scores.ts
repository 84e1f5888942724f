import { LEVELS, SKILLS, type Level, type Skill } from '@turnout/domain/interests/skill.ts';
import { computeSharedActivityScore } from '@turnout/domain/matching/score.ts';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

/** Every value of `selectActivityScore`. */
export const ACTIVITY_SCORES = uniq([
  0,
  ...SKILLS.flatMap((skill) => Object.values(computeScoresByLevel(skill))),
]);

function computeScoresByLevel(skill: Skill): Partial<Record<Level, number>> {
  return Object.fromEntries(
    LEVELS.map((level) => [level, computeSharedActivityScore(skill, level)]),
  );
}

/** A JSON object of the activity scores for `userId`, by activity and then level. */
export function selectInterestScores(userId: RawBuilder<string>): RawBuilder<unknown> {
  const scoresBySkill = Object.fromEntries(
    SKILLS.map((skill) => [skill, computeScoresByLevel(skill)]),
  );
  return sql`(
    select jsonb_object_agg(activity, ${sql.lit(JSON.stringify(scoresBySkill))}::jsonb -> skill::text)
    from interests
    where user_id = ${userId}
  )`;
}

/** `computeActivityScore` for the enclosing query's `activity` and `level`. */
export function selectActivityScore(interestScores: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce((${interestScores} -> activity -> level::text)::integer, 0)`;
}
