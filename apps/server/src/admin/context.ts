import { pino } from 'pino';
import { systemClock } from '../adapters/system-clock.ts';
import type { SystemContext } from '../core/context.ts';
import { parseDatabaseUrl } from '../core/settings.ts';
import { connectDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';

export type DatabaseContext = Pick<SystemContext, 'db' | 'now'>;

/**
 * Runs `work` in one transaction, with `DATABASE_URL` as the only setting. It migrates first, so a
 * command also works before the server's first start.
 */
export async function runWithDatabase<Result>(
  work: (ctx: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  await using pool = connectDatabase(parseDatabaseUrl(process.env), pino({ level: 'silent' }));
  await pool
    .connection()
    .execute(() => Promise.resolve())
    .catch((cause: unknown) => {
      throw new Error('Cannot connect to the database at DATABASE_URL', { cause });
    });
  await migrateDatabase(pool);
  return await pool.transaction().execute((db) => work({ db, now: systemClock.getNow() }));
}
