import type { Page } from '@turnout/domain/api/page.ts';
import {
  weightDateSchema,
  type WeightChange,
  type WeightEntry,
} from '@turnout/domain/progress/weight.ts';
import { min } from 'date-fns/min';
import type { NotNull } from 'kysely';
import type { ReadContext, WriteContext } from '../../core/context.ts';
import { decodeCursor, toPage } from '../../core/paging.ts';

/** The first page, which devices store, covers the chart's longest range. */
const WEIGHT_PAGE_SIZE = 370;

export async function saveWeightChange(ctx: WriteContext, change: WeightChange): Promise<void> {
  // A `loggedAt` from a fast clock would outrank every change that is typed before that time.
  const values = { kg: change.kg, loggedAt: min([change.loggedAt, ctx.now]) };
  await ctx.db
    .insertInto('weightEntries')
    .values({ ...values, userId: ctx.userId, date: change.date })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'date'])
        .doUpdateSet(values)
        .where('weightEntries.loggedAt', '<=', values.loggedAt),
    )
    .execute();
}

export async function loadWeightChange(ctx: ReadContext, date: string): Promise<WeightChange> {
  const { kg, loggedAt } = await ctx.db
    .selectFrom('weightEntries')
    .select(['kg', 'loggedAt'])
    .where('userId', '=', ctx.userId)
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  return { date, kg, loggedAt: loggedAt.toISOString() };
}

export async function listWeights(
  ctx: ReadContext,
  cursor: string | undefined,
): Promise<Page<WeightEntry>> {
  let query = ctx.db
    .selectFrom('weightEntries')
    .select(['date', 'kg', 'loggedAt'])
    .where('userId', '=', ctx.userId)
    .where('kg', 'is not', null)
    .$narrowType<{ kg: NotNull }>()
    .orderBy('date', 'desc')
    .limit(WEIGHT_PAGE_SIZE + 1);
  if (cursor) query = query.where('date', '<', decodeCursor(cursor, weightDateSchema));
  const rows = await query.execute();
  const entries = rows.map((row) => ({ ...row, loggedAt: row.loggedAt.toISOString() }));
  return toPage(entries, (entry) => entry.date, WEIGHT_PAGE_SIZE);
}
