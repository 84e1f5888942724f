import { MAX_STATEMENT_COUNT } from '@turnout/server/db/prepared-statements.ts';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectMaintenanceDatabase } from './connection.ts';

// Queries that run one at a time share one connection.
const db = connectMaintenanceDatabase();
afterAll(() => db.destroy());

async function listPreparedStatements() {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(db);
  return rows.map((row) => row.statement);
}

describe('after more distinct reads than a connection keeps', () => {
  beforeAll(async () => {
    for (const index of range(MAX_STATEMENT_COUNT + 1)) {
      await sql`select ${sql.lit(index)}`.execute(db);
    }
  });

  test('a new read is still prepared', async () => {
    await sql`select 'new'`.execute(db);
    expect(await listPreparedStatements()).toContain("select 'new'");
  });

  test('the connection holds no more statements than the limit', async () => {
    expect((await listPreparedStatements()).length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
  });
});
