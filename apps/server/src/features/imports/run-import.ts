import { createSystemContext, type SystemWriteContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { runInTransaction } from '../../core/transaction.ts';
import { signalUsers } from '../../realtime/signals.ts';
import { awardAchievements } from '../achievements/award.ts';
import { getLeaseEnd, releaseLease, type ImportRow } from './lease.ts';
import type { ParserPool } from './parser-pool.ts';
import {
  createFailure,
  MAX_ACTIVITY_COUNT,
  TOO_MANY_ACTIVITIES_REASON,
  type ImportItem,
} from './parsing/item.ts';
import { saveNextItem } from './save.ts';
import { deleteUpload, getUploadPath } from './upload-files.ts';

/** Ends an import that fails, or ends its process, at the same item each time. */
const MAX_ATTEMPT_COUNT = 5;
const PROGRESS_INTERVAL_MS = 1000;

/** Runs a leased import from its first unprocessed item, until it ends or `signal` is aborted. */
export async function runImport(
  services: Services,
  parser: ParserPool,
  leasedJob: ImportRow,
  signal: AbortSignal,
): Promise<void> {
  let job = leasedJob;
  if (job.attemptCount > MAX_ATTEMPT_COUNT) {
    return abandonImport(services, job, 'Something went wrong on our side. Import it again.');
  }

  const filePath = getUploadPath(services, job.id);
  const items = await listRemainingItems(services, parser, job);
  let signalledAtMs = performance.now();
  for (const item of items) {
    if (signal.aborted) return releaseLease(createSystemContext(services), job.id);
    if (job.savedCount + job.skippedCount + job.failedCount >= MAX_ACTIVITY_COUNT) {
      return abandonImport(services, job, TOO_MANY_ACTIVITIES_REASON);
    }
    const parsedItems = await parser.parseItem(filePath, item);
    const advancedJob = await runInTransaction(createSystemContext(services), (ctx) =>
      saveNextItem(ctx, job, parsedItems),
    );
    if (!advancedJob) return;
    job = advancedJob;

    if (performance.now() - signalledAtMs >= PROGRESS_INTERVAL_MS) {
      signalledAtMs = performance.now();
      services.bus.publish('user:imports', [job.userId]);
    }
  }
  await finishImport(services, job);
}

async function listRemainingItems(
  services: Services,
  parser: ParserPool,
  { id, fileName, processedCount }: ImportRow,
): Promise<ImportItem[]> {
  const items = await parser.listItems({ filePath: getUploadPath(services, id), fileName });
  await services.db
    .updateTable('activityImports')
    .set({ totalCount: items.length, leaseEndsAt: getLeaseEnd(createSystemContext(services)) })
    .where('id', '=', id)
    .execute();
  return items.slice(processedCount);
}

/** Keeps what has been saved, and reports the rest as one failure. */
async function abandonImport(services: Services, job: ImportRow, reason: string): Promise<void> {
  const advancedJob = await runInTransaction(createSystemContext(services), (ctx) =>
    saveNextItem(ctx, job, [createFailure(job.fileName, reason)]),
  );
  if (advancedJob) await finishImport(services, advancedJob);
}

async function finishImport(services: Services, job: ImportRow): Promise<void> {
  await runInTransaction(createSystemContext(services), (ctx) => markEnded(ctx, job));
  await deleteUpload(services, job.id);
}

async function markEnded(ctx: SystemWriteContext, job: ImportRow): Promise<void> {
  await ctx.db
    .updateTable('activityImports')
    .set({ status: job.savedCount + job.skippedCount > 0 ? 'done' : 'failed' })
    .where('id', '=', job.id)
    .execute();
  await awardAchievements(ctx, job.userId);
  signalUsers(ctx, 'imports', [job.userId]);
  signalUsers(ctx, 'activities', [job.userId]);
}
