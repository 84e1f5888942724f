import { instantSchema } from '@turnout/domain/time/instant.ts';
import { idSchema } from '@turnout/domain/validation/id.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { MIN_ID } from '../../db/id-bounds.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import { MAX_SCORE } from './score.ts';

/** The feed's sort key: `score` descending, then `startAt`, then `id`. */
export const eventRankSchema = z.object({
  score: z.int().min(-1).max(MAX_SCORE),
  startAt: instantSchema,
  id: idSchema,
});
export type EventRank = z.infer<typeof eventRankSchema>;

/** Sorts before every event, so the first page needs no statement of its own. */
export const TOP_RANK: EventRank = {
  score: MAX_SCORE,
  startAt: '-infinity',
  id: MIN_ID,
};

/** Sorts after every event, so pages that hold only posts search for no events. */
export const BOTTOM_RANK: EventRank = {
  ...TOP_RANK,
  score: -1,
  startAt: new Date(0).toISOString(),
};

/** The rank after which a page starts. */
export type RankCursor = Placeholders<EventRank>;

export function declareRankCursor(rank: RankCursor, declareVariable: DeclareVariable): RankCursor {
  return {
    score: declareVariable(rank.score, 'integer'),
    startAt: declareVariable(rank.startAt, 'timestamptz'),
    id: declareVariable(rank.id, 'uuid'),
  };
}

/** The keyset condition. It reads the enclosing query's `score`, negated since it sorts descending. */
export function isRankedAfter(rank: RankCursor): RawBuilder<SqlBool> {
  return sql`(-score, events.start_at, events.id) > (-${rank.score}, ${rank.startAt}, ${rank.id})`;
}
