import { randomUUID } from 'node:crypto';
import { loadFeedCandidates } from '@turnout/server/features/feed/candidates.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server.ts';

// The database stays empty, so no automatic `analyze` changes the plans' costs during the test.
const server = await startTestServer();
afterAll(server.close);

test("PostgreSQL uses the feed's generic plan from its sixth execution", async () => {
  const { rows } = await server.db.connection().execute(async (db) => {
    const ctx = { db, userId: randomUUID(), now: new Date(), origin: { lat: 53.8, lon: -1.55 } };
    for (let executionCount = 0; executionCount < 6; executionCount++) {
      await loadFeedCandidates(ctx, {}, { event: null, post: null });
    }
    return sql`
      select custom_plans, generic_plans
      from pg_prepared_statements
      where statement like ${'%scored_events%'}
    `.execute(db);
  });

  expect(rows).toEqual([{ customPlans: 5, genericPlans: 1 }]);
});
