import { createSystemContext, type SystemContext } from './core/context.ts';
import { deleteExpiredIdempotencyKeys } from './core/idempotency.ts';
import { deleteExpiredRateLimitCounters } from './core/rate-limit.ts';
import type { Services } from './core/services.ts';
import { deleteIdleSessions } from './core/sessions.ts';
import { deleteExpiredCodes } from './features/auth/codes.ts';
import { settleDueDraws } from './features/events/draw.ts';
import { completeEndedEvents } from './features/events/lifecycle.ts';
import { refreshMapTiles } from './features/explore/tile-refresh.ts';
import { sweepImports } from './features/imports/sweep.ts';
import { sendOwedEmails } from './features/notifications/email.ts';
import { storeDueReminders } from './features/notifications/reminders.ts';
import { deleteUnusedPhotos } from './features/photos/sweep.ts';
import { deleteExpiredReports } from './features/safety/reports.ts';

/** Each task finds what is due in our tables, so it is safe to run late, twice or concurrently. */
const TASKS: ((ctx: SystemContext) => Promise<void>)[] = [
  settleDueDraws,
  storeDueReminders,
  completeEndedEvents,
  refreshMapTiles,
  deleteIdleSessions,
  deleteExpiredCodes,
  deleteExpiredReports,
  deleteExpiredRateLimitCounters,
  deleteExpiredIdempotencyKeys,
  deleteUnusedPhotos,
  sweepImports,
  sendOwedEmails,
];

/** Runs every task, even after one fails, and then throws the failures together. */
export async function runDueWork(services: Services): Promise<void> {
  const errors: unknown[] = [];
  for (const runTask of TASKS) {
    await runTask(createSystemContext(services)).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `Due work failed: ${errors.join('; ')}`);
}
