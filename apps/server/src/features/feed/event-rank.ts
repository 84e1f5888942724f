import { instantSchema } from '@turnout/domain/time/instant.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';

/** The feed's sort key: `score` descending, then `startAt`, then `id`. */
export const eventRankSchema = z.object({
  score: z.int32().nonnegative(),
  startAt: instantSchema,
  id: idSchema,
});
export type EventRank = z.infer<typeof eventRankSchema>;

/** The last event of the previous page, or null on the first page. */
export type RankCursor = Placeholders<EventRank> | null;

export function declareRankCursor(rank: RankCursor, declareVariable: DeclareVariable): RankCursor {
  if (!rank) return null;
  return {
    score: declareVariable(rank.score, 'integer'),
    startAt: declareVariable(rank.startAt, 'timestamptz'),
    id: declareVariable(rank.id, 'uuid'),
  };
}

/** The keyset condition. It reads the enclosing query's `score`, negated since it sorts descending. */
export function isRankedAfter(rank: RankCursor): RawBuilder<SqlBool> {
  if (!rank) return sql`true`;
  return sql`(-score, events.start_at, events.id) > (-${rank.score}, ${rank.startAt}, ${rank.id})`;
}
