import { sql } from 'kysely';
import pg from 'pg';
import type { InTransaction, SystemContext } from './context.ts';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `work` in a READ COMMITTED transaction. `work` runs again when PostgreSQL aborts it to
 * break a deadlock, so its side effects outside the database belong in `runAfterCommit`.
 */
export function runInTransaction<Context extends Pick<SystemContext, 'db'>, Result>(
  ctx: Context,
  work: (ctx: Context & InTransaction) => Promise<Result>,
): Promise<Result> {
  return retryOnDeadlock(() => attemptTransaction(ctx, work));
}

/**
 * `runInTransaction` without the round trips of `begin` and `commit`. `work` must write with one
 * statement, and call `runAfterCommit` only after it.
 */
export function runInAutocommit<Context extends Pick<SystemContext, 'db'>, Result>(
  ctx: Context,
  work: (ctx: Context & InTransaction) => Promise<Result>,
): Promise<Result> {
  const runAfterCommit = (callback: () => void): void => callback();
  return retryOnDeadlock(() => work({ ...ctx, runAfterCommit }));
}

async function retryOnDeadlock<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function attemptTransaction<Context extends Pick<SystemContext, 'db'>, Result>(
  ctx: Context,
  work: (ctx: Context & InTransaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const runAfterCommit = (callback: () => void): void => {
    callbacks.push(callback);
  };
  const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, runAfterCommit }));
  for (const callback of callbacks) callback();
  return result;
}

/** Serialises transactions on `key`, across processes, where there is no row to lock yet. */
export async function acquireAdvisoryLock(
  ctx: Pick<SystemContext, 'db'> & InTransaction,
  key: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(ctx.db);
}
