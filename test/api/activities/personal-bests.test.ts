import { afterAll, expect, test } from 'vitest';
import { buildStraightFixes, createRecordedActivity } from '../../support/activities.ts';
import { buildRun } from '../../support/imports.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('each distance lists the run that was fastest over it', async () => {
  const user = await createUser(server);
  const longRun = await createRecordedActivity(user, buildRun(22_000).route);
  const fastRun = await createRecordedActivity(user, buildStraightFixes(1000, { stepM: 25 }));

  expect((await user.api.listPersonalBests()).items).toMatchObject([
    { distanceM: 1000, durationSec: 200, activityId: fastRun.id },
    { distanceM: 5000, durationSec: 1250, activityId: longRun.id },
    { distanceM: 10_000, durationSec: 2500, activityId: longRun.id },
    { distanceM: 21_097.5, durationSec: 5274, activityId: longRun.id },
  ]);
});

test('a race of 4,960 m that is corrected to 5 km gets a 5 km time', async () => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildRun(4960).route);

  await user.api.updateActivity({ params: activity, body: { distanceM: 5000 } });

  expect((await user.api.listPersonalBests()).items.at(-1)).toMatchObject({
    distanceM: 5000,
    durationSec: 1240,
  });
});

test('a run that is changed to a ride loses its personal best', async () => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildRun(2000).route);

  await user.api.updateActivity({ params: activity, body: { type: 'ride' } });

  expect((await user.api.listPersonalBests()).items).toEqual([]);
});
