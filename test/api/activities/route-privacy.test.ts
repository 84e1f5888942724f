import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { runInTransaction } from '@turnout/server/core/transaction.ts';
import {
  loadSharedActivities,
  shareActivity,
} from '@turnout/server/features/activities/sharing.ts';
import { afterAll, expect, test } from 'vitest';
import {
  buildFixes,
  buildStraightFixes,
  createRecordedActivity,
  TRAILHEAD,
} from '../../support/activities.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const OUT_AND_BACK = [
  [0, 0],
  [0, 2000],
  [0, 0],
];

/** Shares the activity as a post does, and returns what the post's readers receive. */
async function publishActivity(user, { id }, { hasMap = true } = {}) {
  const ctx = { ...createSystemContext(server.services), userId: user.id };
  await runInTransaction(ctx, (writeCtx) => shareActivity(writeCtx, id, { hasMap }));
  return (await loadSharedActivities(ctx, [id])).get(id);
}

async function shareRoute(user, route) {
  return (await publishActivity(user, await createRecordedActivity(user, route))).withMap;
}

function getClosestApproachM({ lines }, place) {
  return Math.min(...lines.flat().map((point) => computeDistanceM(point, place)));
}

test('changing the hidden part of a route changes nothing that others receive', async () => {
  const user = await createUser(server);
  // With 8 m steps the filter keeps every second fix, and the 13 extra ones would change which.
  const route = buildFixes(OUT_AND_BACK, { stepM: 8 });
  const otherRoute = buildFixes([[80, 24], [80, 0], ...OUT_AND_BACK, [-240, 0], [-40, 0]], {
    stepM: 8,
    startMs: Date.parse('2026-07-01T18:00:00Z'),
  });

  const sharedActivity = await shareRoute(user, route);
  expect(sharedActivity.distanceM).toBeGreaterThan(2500);
  expect(await shareRoute(user, otherRoute)).toEqual(sharedActivity);
});

test('every pass near the start and the end is cut', async () => {
  const route = buildFixes([...OUT_AND_BACK, [3000, 0], [1500, 0]]);
  const sharedActivity = await shareRoute(await createUser(server), route);
  expect(sharedActivity.lines).toHaveLength(3);
  expect(getClosestApproachM(sharedActivity, route[0])).toBeGreaterThan(345);
  expect(getClosestApproachM(sharedActivity, route.at(-1))).toBeGreaterThan(345);
});

test('a pass near home is cut, although the route starts and ends elsewhere', async () => {
  const user = await createUser(server);
  const home = { lat: user.homeLat, lon: user.homeLon };
  const sharedActivity = await shareRoute(
    user,
    buildFixes(
      [
        [0, -3000],
        [0, 3000],
      ],
      { origin: home },
    ),
  );
  expect(sharedActivity.lines).toHaveLength(2);
  expect(getClosestApproachM(sharedActivity, home)).toBeGreaterThan(795);
});

test('wrong first fixes do not move the cut away from the real start', async () => {
  const route = buildStraightFixes(3000);
  const wrongFixes = buildFixes(
    [
      [900, 0],
      [940, 0],
    ],
    { startMs: route[0].t - 15_000 },
  );
  const sharedActivity = await shareRoute(await createUser(server), [...wrongFixes, ...route]);
  expect(getClosestApproachM(sharedActivity, TRAILHEAD)).toBeGreaterThan(345);
});

test('a shared point has no time', async () => {
  const { lines } = await shareRoute(await createUser(server), buildFixes(OUT_AND_BACK));
  expect(new Set(lines.flat().flatMap(Object.keys))).toEqual(new Set(['lat', 'lon']));
});

test('the figures beside a map cover the visible part only', async () => {
  const { distanceM, durationSec } = await shareRoute(
    await createUser(server),
    buildFixes(OUT_AND_BACK),
  );
  expect(distanceM).toBeLessThan(4000 - 2 * 345);
  expect(distanceM / durationSec).toBeCloseTo(4);
});

test('without a map, others receive the figures and nothing else', async () => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildFixes(OUT_AND_BACK), {
    notes: 'Private',
  });
  expect(await publishActivity(user, activity, { hasMap: false })).toEqual({
    withoutMap: {
      type: 'run',
      distanceM: activity.distanceM,
      durationSec: 1000,
      lines: [],
      isPartial: false,
    },
    withMap: null,
    eventStretch: null,
  });
});

test('once a map is shared, a post without it no longer states the true total', async () => {
  const user = await createUser(server);
  const { withMap, withoutMap } = await publishActivity(
    user,
    await createRecordedActivity(user, buildFixes(OUT_AND_BACK)),
  );
  expect(withoutMap).toEqual({ ...withMap, lines: [] });
});

test('a route that never leaves its start has no map to share', async () => {
  expect(
    await shareRoute(
      await createUser(server),
      buildFixes([
        [0, 0],
        [0, 300],
        [0, 0],
      ]),
    ),
  ).toBeNull();
});

test('the preview is what others then receive', async () => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildFixes(OUT_AND_BACK));
  const preview = await user.api.previewSharedActivity({ params: { id: activity.id } });
  expect((await publishActivity(user, activity)).withMap).toEqual({
    ...preview.withMap,
    isPartial: true,
  });
});

test("another user's activity cannot be shared", async () => {
  const activity = await createRecordedActivity(await createUser(server), buildFixes(OUT_AND_BACK));
  await expect(publishActivity(await createUser(server), activity)).rejects.toMatchObject({
    code: 'not-found',
  });
});
