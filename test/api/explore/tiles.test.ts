import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const UNITED_KINGDOM = '-8,50,2,59';

const server = await startTestServer();
afterAll(server.close);
const [host, viewer] = await createUsers(server, 2);

let events;
beforeEach(async () => {
  await server.db.deleteFrom('events').execute();
  events = [await createPublishedEvent(host), await createPublishedEvent(host)];
  await server.advanceClock({ minutes: 1 });
});

test('due work leaves no change to be read live', async () => {
  expect(await server.db.selectFrom('mapChanges').selectAll().execute()).toEqual([]);
});

test("a country's clusters are read from the summaries", async () => {
  await sql`
    update map_tiles set pin_count = 10 * pin_count, lat_sum = 10 * lat_sum, lon_sum = 10 * lon_sum
  `.execute(server.db);

  const { items } = await viewer.api.listMapPins({ query: { bbox: UNITED_KINGDOM } });

  expect(items).toMatchObject([{ kind: 'cluster', count: 20 }]);
});

test('an uncommitted change does not block a write in the same tile', async () => {
  await server.db.transaction().execute(async (db) => {
    await db
      .updateTable('events')
      .set({ status: 'cancelled' })
      .where('id', '=', events[0].id)
      .execute();

    expect(await createPublishedEvent(viewer)).toMatchObject({ status: 'published' });
  });
});
