import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import {
  buildStraightFixes,
  createManualActivity,
  createRecordedActivity,
} from '../../support/activities.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const user = await createUser(server);
const buildStraightRoute = (lengthM) => buildStraightFixes(lengthM);

test("a recording's distance is measured from its route, whatever the client states", async () => {
  const activity = await createRecordedActivity(user, buildStraightRoute(1000), {
    distanceM: 42_195,
  });
  expect(activity.distanceM).toBeCloseTo(1000);
});

test('the gap between two segments adds no distance', async () => {
  const route = [
    { lat: 53.8, lon: -1.55, t: 0, segment: 0 },
    { lat: 53.801, lon: -1.55, t: 60_000, segment: 0 },
    { lat: 53.811, lon: -1.55, t: 660_000, segment: 1 },
    { lat: 53.812, lon: -1.55, t: 720_000, segment: 1 },
  ];
  const activity = await createRecordedActivity(user, route, { durationSec: 120 });
  expect(activity.distanceM).toBeCloseTo(222, 0);
});

test('a manual workout needs no distance', async () => {
  expect(await createManualActivity(user)).toMatchObject({
    manual: true,
    distanceM: 0,
    outline: [],
  });
});

test('repeating a save does not undo a later edit', async () => {
  const { id } = await createManualActivity(user, { notes: 'First' });
  await user.api.updateActivity({ params: { id }, body: { notes: 'Edited' } });
  expect(await createManualActivity(user, { notes: 'First' }, id)).toMatchObject({
    notes: 'Edited',
  });
});

test('changing a fast ride to a run keeps its distance and route', async () => {
  const route = buildStraightFixes(1000, { stepM: 100 });
  const params = { id: (await createRecordedActivity(user, route, { type: 'ride' })).id };
  const ride = await user.api.getActivity({ params });
  await user.api.updateActivity({ params, body: { type: 'run' } });
  expect(await user.api.getActivity({ params })).toEqual({
    ...ride,
    type: 'run',
    distanceM: expect.closeTo(1000),
  });
});

test('deleting an activity deletes its route', async () => {
  const { id } = await createRecordedActivity(user, buildStraightRoute(100));
  await user.api.deleteActivity({ params: { id } });
  const rows = await server.db
    .selectFrom('activityRoutes')
    .selectAll()
    .where('activityId', '=', id)
    .execute();
  expect(rows).toEqual([]);
});

test('the list pages newest first through activities that share a start time', async () => {
  const owner = await createUser(server);
  const startTimes = range(25).map((index) => `2026-05-0${1 + (index % 3)}T08:00:00.000Z`);
  await Promise.all(startTimes.map((startedAt) => createManualActivity(owner, { startedAt })));
  const firstPage = await owner.api.listActivities();
  const lastPage = await owner.api.listActivities({ query: { cursor: firstPage.nextCursor } });
  const items = [...firstPage.items, ...lastPage.items];
  expect(items.map(({ startedAt }) => startedAt)).toEqual(startTimes.toSorted().toReversed());
  expect(new Set(items.map(({ id }) => id)).size).toBe(25);
});

test('a route of 50,000 points is saved whole, and listed as a short outline', async () => {
  const owner = await createUser(server);
  const { id } = await createRecordedActivity(owner, buildStraightRoute(49_999 * 20));
  expect((await owner.api.getActivity({ params: { id } })).route).toHaveLength(50_000);
  expect(JSON.stringify(await owner.api.listActivities()).length).toBeLessThan(3000);
});

test('a route of 50,001 points is refused with the limit', async () => {
  await expect(createRecordedActivity(user, buildStraightRoute(50_000 * 20))).rejects.toThrow(
    'at most 50,000 points',
  );
});

test('a body over 8 MB is refused with the limit', async () => {
  await expect(createManualActivity(user, { notes: 'x'.repeat(8 * 1024 * 1024) })).rejects.toThrow(
    'The limit is 8 MB',
  );
});

test.each([
  ['durationSec', 0],
  ['distanceM', -1],
  ['type', 'swim'],
  ['startedAt', '2199-01-01T00:00:00Z'],
  ['route', buildStraightRoute(20)],
])('a manual workout with an invalid %s is refused by name', async (name, value) => {
  await expect(createManualActivity(user, { [name]: value })).rejects.toMatchObject({
    code: 'invalid-input',
    fields: { [name]: expect.any(String) },
  });
});

test.each([
  ['getActivity', undefined],
  ['previewSharedActivity', undefined],
  ['updateActivity', { notes: 'Not mine' }],
])("%s answers for another user's activity as for a missing one", async (endpointName, body) => {
  const { id } = await createManualActivity(user);
  const otherUser = await createUser(server);
  await expect(otherUser.api[endpointName]({ params: { id }, body })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("deleting another user's activity changes nothing", async () => {
  const params = { id: (await createManualActivity(user)).id };
  await (await createUser(server)).api.deleteActivity({ params });
  expect(await user.api.getActivity({ params })).toMatchObject(params);
});
