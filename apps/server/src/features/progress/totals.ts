import type { ActivityTotal } from '@turnout/domain/progress/totals.ts';
import { compareAsc } from 'date-fns/compareAsc';
import { sql } from 'kysely';
import type { ReadContext } from '../../core/context.ts';

/** The device supplies the boundaries, so its own calendar decides where a week or month starts. */
export async function listActivityTotals(
  ctx: ReadContext,
  boundaries: string[],
): Promise<ActivityTotal[]> {
  const instants = boundaries.map((boundary) => new Date(boundary)).sort(compareAsc);
  const { rows } = await sql<ActivityTotal>`
    select
      width_bucket(started_at, ${instants}::timestamptz[]) - 1 as period_index,
      type,
      count(*) as activity_count,
      sum(duration_sec) as duration_sec,
      sum(distance_m) as distance_m
    from activities
    where user_id = ${ctx.userId} and started_at >= ${instants.at(0)} and started_at < ${instants.at(-1)}
    group by period_index, type
    order by period_index, type
  `.execute(ctx.db);
  return rows;
}
