import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import { sql } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import { toSinglePage } from '../../core/paging.ts';

interface BestRow {
  distanceM: number;
  durationSec: number;
  activityId: string;
  startedAt: Date;
}

/** The user's fastest run over each standard distance. A tie goes to the earlier run. */
export async function listPersonalBests(
  ctx: ReadContext,
): Promise<ResponseOf<'listPersonalBests'>> {
  const { rows } = await sql<BestRow>`
    select distinct on (best."distanceM")
      best."distanceM", best."durationSec", activities.id as activity_id, activities.started_at
    from activities,
      jsonb_to_recordset(activities.best_times) as best ("distanceM" float8, "durationSec" float8)
    where activities.user_id = ${ctx.userId} and activities.type = 'run'
    order by best."distanceM", best."durationSec", activities.started_at
  `.execute(ctx.db);
  return toSinglePage(rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() })));
}
