import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { ColumnCasePlugin } from './column-case.ts';
import { adaptPool } from './pool.ts';
import type { DB } from './tables.ts';

const POOL_SIZE = 8;
const CONNECTION_TIMEOUT_MS = 20_000;
/** A new connection plans every statement again, so the default of 10 s slows a quiet server. */
const IDLE_TIMEOUT_MS = 180_000;

export type Database = Kysely<DB>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  // Counts and sequence numbers stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // A calendar date has no time zone, so it stays `yyyy-MM-dd` text.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // JIT compilation takes longer than any of our queries runs, and the default page cost
    // assumes a spinning disk.
    options: '-c jit=off -c random_page_cost=1.1',
    types,
  });
  // An `error` event with no listener ends the process. The pool emits it for idle
  // connections, and a client emits it while checked out.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
    plugins: [new ColumnCasePlugin()],
  });
}
