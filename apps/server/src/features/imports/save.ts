import { randomUUID } from 'node:crypto';
import { MAX_DURATION_DAYS } from '@turnout/domain/activities/activity.ts';
import {
  MAX_FILE_NAME_LENGTH,
  type ImportResult,
} from '@turnout/domain/imports/activity-import.ts';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { SystemWriteContext } from '../../core/context.ts';
import { acquireAdvisoryLock } from '../../core/transaction.ts';
import { isInFuture } from '../activities/edit.ts';
import { getLeaseEnd, type ImportRow } from './lease.ts';
import type { ImportedActivity } from './parsing/imported-activity.ts';
import type { ParsedItem } from './parsing/item.ts';
import { toStorableText } from './parsing/storable-text.ts';

/** Two activities are the same when they share this fraction of the shorter one's time. */
const MIN_OVERLAP = 0.8;

/**
 * Saves the import's next item together with its progress, so that each item is saved exactly once.
 * Returns the updated import, or undefined when it was deleted or another process has moved it on.
 */
export async function saveNextItem(
  ctx: SystemWriteContext,
  job: ImportRow,
  parsedItems: ParsedItem[],
): Promise<ImportRow | undefined> {
  await acquireAdvisoryLock(ctx, `imports:${job.userId}`);
  const advancedJob = await ctx.db
    .updateTable('activityImports')
    .set({ processedCount: job.processedCount + 1, leaseEndsAt: getLeaseEnd(ctx), attemptCount: 0 })
    .where('id', '=', job.id)
    .where('processedCount', '=', job.processedCount)
    .returning('id')
    .executeTakeFirst();
  if (!advancedJob) return undefined;

  const counts = { saved: job.savedCount, skipped: job.skippedCount, failed: job.failedCount };
  for (const item of parsedItems) {
    const result = await saveParsedItem(ctx, job, item);
    const name = toStorableText(item.name, MAX_FILE_NAME_LENGTH);
    await ctx.db
      .insertInto('importResults')
      .values({ ...result, name, importId: job.id })
      .execute();
    counts[result.outcome] += 1;
  }
  return ctx.db
    .updateTable('activityImports')
    .set({ savedCount: counts.saved, skippedCount: counts.skipped, failedCount: counts.failed })
    .where('id', '=', job.id)
    .returningAll()
    .executeTakeFirst();
}

async function saveParsedItem(
  ctx: SystemWriteContext,
  job: ImportRow,
  item: ParsedItem,
): Promise<Pick<ImportResult, 'outcome'> & Partial<ImportResult>> {
  if (item.kind === 'failure') return { outcome: 'failed', reason: item.reason };
  const { columns, pointsJson } = item.activity;
  if (isInFuture(ctx, columns.startedAt)) {
    return { outcome: 'failed', reason: "This starts in the future. Check the device's clock." };
  }
  const duplicateId = await findDuplicateId(ctx, job, item.activity);
  if (duplicateId) return { outcome: 'skipped', activityId: duplicateId };

  const activityId = randomUUID();
  await ctx.db
    .insertInto('activities')
    .values({ ...columns, id: activityId, userId: job.userId, createdAt: ctx.now })
    .execute();
  if (pointsJson) {
    await ctx.db.insertInto('activityRoutes').values({ activityId, points: pointsJson }).execute();
  }
  return { outcome: 'saved', activityId };
}

async function findDuplicateId(
  ctx: SystemWriteContext,
  job: ImportRow,
  { columns, canDuplicateSameImport }: ImportedActivity,
): Promise<string | undefined> {
  const spanSec = Math.max(columns.elapsedSec, columns.durationSec);
  const start = new Date(columns.startedAt);
  const end = addSeconds(start, spanSec);
  const otherSpanSec = sql`greatest(elapsed_sec, duration_sec)`;
  const otherEnd = sql`started_at + make_interval(secs => ${otherSpanSec})`;
  const overlapSec = sql`extract(epoch from least(${otherEnd}, ${end}) - greatest(started_at, ${start}))`;

  let query = ctx.db
    .selectFrom('activities')
    .select('id')
    .where('userId', '=', job.userId)
    .where('startedAt', '>', subDays(start, MAX_DURATION_DAYS))
    .where('startedAt', '<', end)
    .where(overlapSec, '>=', sql`least(${otherSpanSec}, ${spanSec}) * ${MIN_OVERLAP}`)
    .limit(1);
  if (!canDuplicateSameImport) {
    query = query.where(sql<boolean>`not exists (
      select from import_results
      where activity_id = activities.id and import_id = ${job.id} and outcome = 'saved'
    )`);
  }
  return (await query.executeTakeFirst())?.id;
}
