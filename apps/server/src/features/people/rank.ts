import { idSchema } from '@turnout/domain/validation/id.ts';
import { orderBy } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { selectBlockedIds, selectConnectedIds } from '../../access/users.ts';
import type { Database } from '../../db/database.ts';
import { MAX_ID } from '../../db/id-bounds.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import type { DB } from '../../db/tables.ts';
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

export type RankVariables = Placeholders<Rank>;

export const RANK_FIELDS = ['score', 'eventCount', 'goalCount', 'userId'] as const;
export const RANK_COLUMNS = sql.join(RANK_FIELDS.map((field) => sql.ref(field)));

/** No one sorts after it. */
export const LOWEST_RANK: Rank = { score: 0, eventCount: 0, goalCount: 0, userId: MAX_ID };

export function declareRank(rank: RankVariables, declareVariable: DeclareVariable): RankVariables {
  return {
    score: declareVariable(rank.score, 'integer'),
    eventCount: declareVariable(rank.eventCount, 'integer'),
    goalCount: declareVariable(rank.goalCount, 'integer'),
    userId: declareVariable(rank.userId, 'uuid'),
  };
}

/** The ranks of the matching `profiles`, if they share no event with the reader and earn `communityScore`. */
export function selectProfileRanks(
  criteria: Criteria,
  profiles: RawBuilder<unknown>,
  communityScore = 0,
): RawBuilder<Rank> {
  return sql`(
    select
      user_id,
      ${selectProfileScore(criteria)} + ${sql.lit(communityScore)} as score,
      0 as event_count,
      ${countSharedGoals(criteria)} as goal_count
    from ${profiles} as match_profiles
    where ${matchesFilters(criteria)}
  )`;
}

/** Those of `ranks` that sort after `after`, without the users who are never suggested. */
export function selectRanksInOrder(
  db: Database,
  ranks: RawBuilder<Rank>,
  { criteria: { userId }, after }: { criteria: Criteria; after: RankVariables | null },
): SelectQueryBuilder<DB & { ranks: Rank }, 'ranks', Rank> {
  const excludedIds = sql<string>`(
    select ${userId}
    union all ${selectBlockedIds(userId)}
    union all ${selectConnectedIds(userId)}
    union all select from_id from connections where to_id = ${userId} and status = 'declined'
  )`;
  return db
    .selectFrom(ranks.as('ranks'))
    .select(RANK_FIELDS)
    .where(after ? isRankedAfter(after) : sql<SqlBool>`true`)
    .where('userId', 'not in', excludedIds)
    .orderBy('score', 'desc')
    .orderBy('eventCount', 'desc')
    .orderBy('goalCount', 'desc')
    .orderBy('userId');
}

export function sortRanks(ranks: Rank[]): Rank[] {
  return orderBy(ranks, [...RANK_FIELDS], ['desc', 'desc', 'desc', 'asc']);
}

/**
 * Whether the enclosing query's rank, with `score` in place of its own if given, sorts after `rank`.
 * The ids change sides because they ascend while the other columns descend.
 */
export function isRankedAfter(
  rank: RankVariables,
  score: RawBuilder<number> = sql`score`,
): RawBuilder<SqlBool> {
  return sql`(
    (${score}, event_count, goal_count, ${rank.userId})
    < (${rank.score}, ${rank.eventCount}, ${rank.goalCount}, user_id)
  )`;
}
