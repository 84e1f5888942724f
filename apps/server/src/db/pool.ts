import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { DatabaseOutageError, isOutage } from './outages.ts';
import { PreparedStatements } from './prepared-statements.ts';

/**
 * Adapts `pool` for Kysely. Reads become prepared statements, and a failure to get or keep a
 * connection becomes a `DatabaseOutageError`.
 */
export function adaptPool(pool: pg.Pool): PostgresPool {
  const adaptersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect().catch((error: Error) => {
        throw new DatabaseOutageError(error);
      });
      const adapter = adaptersByClient.get(client) ?? adaptClient(client);
      adaptersByClient.set(client, adapter);
      return adapter;
    },
  };
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  const statements = new PreparedStatements();
  const runQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ name: statements.getName(text), text, values }).catch((error: Error) => {
      throw isOutage(error) ? new DatabaseOutageError(error) : error;
    });
  return {
    // The cast omits Kysely's cursor overload, which only `stream()` uses.
    query: runQuery as unknown as PostgresPoolClient['query'],
    // `pg` cannot deallocate a statement. Replacing a full connection drops the rare statements,
    // and the frequent ones are prepared again.
    release: (shouldDestroy = false) => client.release(shouldDestroy || statements.isFull()),
  };
}
