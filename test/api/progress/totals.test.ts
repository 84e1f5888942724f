import { afterAll, expect, test } from 'vitest';
import { createManualActivity } from '../../support/activities.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

/** The starts of June, July and August in Los Angeles. */
const boundaries = ['06', '07', '08'].map((month) => `2026-${month}-01T00:00:00-07:00`).join();

const server = await startTestServer();
afterAll(server.close);

test('activities are totalled by type between the given boundaries', async () => {
  const user = await createUser(server);
  for (const [type, localTime] of [
    ['run', '05-31T23:59'],
    ['run', '06-01T00:00'],
    ['run', '06-30T23:30'],
    ['ride', '06-15T10:00'],
    ['run', '07-01T00:00'],
    ['run', '08-01T00:00'],
  ]) {
    await createManualActivity(user, {
      type,
      startedAt: `2026-${localTime}:00-07:00`,
      distanceM: 5000,
    });
  }

  expect((await user.api.listActivityTotals({ query: { boundaries } })).items).toEqual([
    { periodIndex: 0, type: 'run', activityCount: 2, durationSec: 3600, distanceM: 10_000 },
    { periodIndex: 0, type: 'ride', activityCount: 1, durationSec: 1800, distanceM: 5000 },
    { periodIndex: 1, type: 'run', activityCount: 1, durationSec: 1800, distanceM: 5000 },
  ]);
});

test("totals leave out other users' activities", async () => {
  const [owner, other] = await createUsers(server, 2);
  await createManualActivity(owner);

  expect((await other.api.listActivityTotals({ query: { boundaries } })).items).toEqual([]);
});
