import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory that each PostgreSQL connection spends on cached plans. */
const MAX_STATEMENT_COUNT = 500;

const READ_STATEMENT = /^\s*(select|with)\b/i;
/** A prepared `select *` fails once another process's migration adds a column. */
const WILDCARD_COLUMN = /(select |returning |\.)\*/i;

/**
 * Names each read statement so that a connection parses and plans it once. For our reads,
 * planning costs about as much as execution.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesBySql = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesBySql.has(text) && namesBySql.size < MAX_STATEMENT_COUNT && canPrepare(text)) {
      namesBySql.set(text, `statement_${namesBySql.size}`);
    }
    return namesBySql.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text), text, values });
      return {
        // The cast omits Kysely's cursor overload, which only `stream()` uses.
        query: runQuery as unknown as PostgresPoolClient['query'],
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      };
    },
  };
}

function canPrepare(text: string): boolean {
  return READ_STATEMENT.test(text) && !WILDCARD_COLUMN.test(text);
}
