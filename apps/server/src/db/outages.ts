import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** SQLSTATEs: a lost connection, a read-only standby, exhausted resources, a shutdown. */
const OUTAGE_CODE = /^(080|25006|53|57)/;

/** The database failed for a reason that the request did not cause, so a retry can succeed. */
export class DatabaseOutageError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A connection that failed on several addresses has a code and an empty message.
    super(cause.message || cause.code, { cause });
  }
}

/** Makes `pool` reject with `DatabaseOutageError` when it cannot get or keep a connection. */
export function detectOutages(pool: PostgresPool): PostgresPool {
  return {
    ...pool,
    connect: async () => {
      const client = await pool.connect().catch((error: Error) => {
        throw new DatabaseOutageError(error);
      });
      const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query(text, values).catch((error: Error) => {
          throw isOutage(error) ? new DatabaseOutageError(error) : error;
        });
      // The cast omits Kysely's cursor overload, which only `stream()` uses.
      return { ...client, query: runQuery as unknown as PostgresPoolClient['query'] };
    },
  };
}

/** `pg` reports a broken socket as a plain `Error`, and an unserialisable value as a `TypeError`. */
function isOutage(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_CODE.test(error.code ?? '');
  return !(error instanceof TypeError);
}
