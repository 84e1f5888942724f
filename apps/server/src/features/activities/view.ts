import type { ActivityView } from '@turnout/domain/activities/activity.ts';
import { routeLinesSchema } from '@turnout/domain/activities/route.ts';
import { ApiError } from '@turnout/domain/api/errors.ts';
import { type Page } from '@turnout/domain/api/page.ts';
import type { Selectable } from 'kysely';
import type { ReadContext } from '../../core/context.ts';
import {
  decodeCursor,
  PAGE_QUERY_LIMIT,
  timeAndIdCursorSchema,
  toPage,
} from '../../core/paging.ts';
import { compareRow } from '../../db/expressions.ts';
import type { DB } from '../../db/tables.ts';

function toActivityView(row: Selectable<DB['activities']>): ActivityView {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    outline: routeLinesSchema.parse(row.outline),
  };
}

export function createActivityNotFoundError(): ApiError {
  return new ApiError('not-found', "This activity isn't available");
}

/** Another user's activity is refused exactly as a missing one is. */
export async function getOwnActivity(ctx: ReadContext, activityId: string): Promise<ActivityView> {
  const row = await ctx.db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', activityId)
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  if (!row) throw createActivityNotFoundError();
  return toActivityView(row);
}

export async function listActivities(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<Page<ActivityView>> {
  let query = ctx.db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', ctx.userId)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where(
      compareRow(['startedAt', 'id'], '<', decodeCursor(cursor, timeAndIdCursorSchema)),
    );
  }
  const rows = await query.execute();
  return toPage(rows.map(toActivityView), ({ startedAt, id }) => [startedAt, id]);
}
