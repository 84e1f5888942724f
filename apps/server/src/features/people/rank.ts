import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { selectBlockedIds, selectConnectedIds } from '../../access/users.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import type { Criteria } from './criteria.ts';
import { countSharedGoals, matchesFilters, selectProfileScore } from './matching.ts';

/** The sort key of suggestions. `userId` ascends, and the other fields descend. */
export const rankSchema = z.object({
  score: z.int(),
  eventCount: z.int(),
  goalCount: z.int(),
  userId: idSchema,
});
export type Rank = z.infer<typeof rankSchema>;

/** The last person of the previous page. */
export type RankCursor = Placeholders<Rank> | null;

export function declareRankCursor(rank: RankCursor, declareVariable: DeclareVariable): RankCursor {
  return (
    rank && {
      score: declareVariable(rank.score, 'integer'),
      eventCount: declareVariable(rank.eventCount, 'integer'),
      goalCount: declareVariable(rank.goalCount, 'integer'),
      userId: declareVariable(rank.userId, 'uuid'),
    }
  );
}

/** The ranks of `profiles` if they share no community or event with the reader. */
export function selectNeighbourRanks(
  criteria: Criteria,
  profiles: RawBuilder<unknown>,
): RawBuilder<Rank> {
  return sql`(
    select
      user_id,
      ${selectProfileScore(criteria)} as score,
      0 as event_count,
      ${countSharedGoals(criteria)} as goal_count
    from ${profiles} as match_profiles
    where ${matchesFilters(criteria)}
  )`;
}

/** Whether the enclosing query's rank can be on a page that starts after `after`. */
export function isEligible({ userId }: Criteria, after: RankCursor): RawBuilder<SqlBool> {
  return sql`${isRankedAfter(after)} and user_id not in (
    select ${userId}
    union all ${selectBlockedIds(userId)}
    union all ${selectConnectedIds(userId)}
    union all select from_id from connections where to_id = ${userId} and status = 'declined'
  )`;
}

/** The keyset condition. The ids change sides because they ascend while the other columns descend. */
function isRankedAfter(rank: RankCursor): RawBuilder<SqlBool> {
  if (!rank) return sql`true`;
  return sql`
    (score, event_count, goal_count, ${rank.userId})
    < (${rank.score}, ${rank.eventCount}, ${rank.goalCount}, user_id)
  `;
}
