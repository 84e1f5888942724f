import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { afterAll, expect, test } from 'vitest';
import { buildFixes, createRecordedActivity, TRAILHEAD } from '../../support/activities.ts';
import { buildRun } from '../../support/imports.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

/** `trimTo` takes seconds from the first fix. The default route is 6 km in 1,500 s. */
async function createRun(route = buildRun(6000).route) {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, route);
  const trimTo = (startSec, endSec) =>
    user.api.trimActivity({
      params: activity,
      body: { startMs: route[0].t + startSec * 1000, endMs: route[0].t + endSec * 1000 },
    });
  const post = await createPost(user, { activityId: activity.id, hasMap: true });
  const getSharedView = async () => (await user.api.getPost({ params: post })).activity;
  return { user, trimTo, getSharedView };
}

test('the start and the totals follow a trim', async () => {
  const { trimTo } = await createRun();

  expect(await trimTo(60, 1060)).toMatchObject({
    startedAt: '2026-06-06T08:01:00.000Z',
    durationSec: 1000,
    distanceM: expect.closeTo(4000, 0),
  });
});

test('repeating a trim changes nothing', async () => {
  const { trimTo } = await createRun();

  expect(await trimTo(60, 1060)).toEqual(await trimTo(60, 1060));
});

test('a trim that would leave nothing is refused', async () => {
  const { trimTo } = await createRun();

  await expect(trimTo(2000, 3000)).rejects.toThrow('would leave nothing');
});

test('a shared map follows a trim', async () => {
  const { trimTo, getSharedView } = await createRun();

  await trimTo(0, 750);

  // Each end of the remaining 3 km hides about 500 m.
  expect((await getSharedView()).distanceM).toBeCloseTo(2000, -3);
});

test('a shared map still hides the start that a trim removed', async () => {
  const { trimTo, getSharedView } = await createRun(
    buildFixes([
      [0, 0],
      [0, 2000],
      [0, -2000],
    ]),
  );

  await trimTo(500, 1500);

  const points = (await getSharedView()).lines.flat();
  expect(points).not.toEqual([]);
  expect(points.filter((point) => computeDistanceM(point, TRAILHEAD) < 300)).toEqual([]);
});

test('personal bests follow a trim', async () => {
  const { user, trimTo } = await createRun();

  await trimTo(0, 750);

  expect((await user.api.listPersonalBests()).items).toMatchObject([{ distanceM: 1000 }]);
});
