import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Criteria } from './conditions.ts';
import type { RankCursor } from './event-rank.ts';

/** A step's events are all read and sorted, so each window is only a few times the one before. */
const WINDOW_END_HOURS = [8, 32, 128, 512];

/** Whether the row named `events` starts within the row named `step`. */
export const IS_IN_STEP_WINDOW = sql<SqlBool>`(
  events.start_at >= step.min_start_at and events.start_at < step.max_start_at
)`;

/**
 * A subquery that divides the ranking after the cursor into steps, in rank order. A step is one
 * score in one window of start time.
 */
export function selectSteps({ from, now }: Criteria, after: RankCursor): RawBuilder<unknown> {
  const windowEnds = sql.join(WINDOW_END_HOURS.map((hours) => sql.lit(`${hours} hours`)));
  const resumeAt = sql`case score when ${after.score} then ${after.startAt} else '-infinity' end`;
  const firstWindowStart = sql`greatest(${resumeAt}, ${from}, ${now})`;
  // The two `unnest` calls advance together, and run to their end for each score.
  return sql`(
    select
      score,
      coalesce(${firstWindowStart} + start_offset, ${resumeAt}) as min_start_at,
      coalesce(${firstWindowStart} + end_offset, 'infinity') as max_start_at
    from (
      select
        score,
        unnest(array[null, ${windowEnds}]::interval[]) as start_offset,
        unnest(array[${windowEnds}, null]::interval[]) as end_offset
      from generate_series(${after.score}, 0, -1) as score
    ) as windows
    offset 0
  )`;
}
