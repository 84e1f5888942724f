import { computeDistanceM } from '@turnout/domain/geo/distance.ts';
import { addOffset } from '@turnout/domain/geo/offset.ts';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createRecordedActivity, TRAILHEAD } from '../../support/activities.ts';
import {
  buildClubRunFixes,
  CLUB_LOOP,
  createFinishedRun,
  createLinkedRun,
  linkActivity,
  recordClubRun,
} from '../../support/activity-links.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

let reader, runner, event;
beforeEach(async () => {
  const run = await createFinishedRun(server, { userCount: 1 });
  ({ host: reader, event } = run);
  [runner] = run.users;
});

function postActivity({ id: activityId }, options) {
  return createPost(runner, { activityId, hasMap: true, isEventStretch: true, ...options });
}

async function readSharedActivity({ id }) {
  return (await reader.api.getPost({ params: { id } })).activity;
}

async function shareActivity(activity, options) {
  return readSharedActivity(await postActivity(activity, options));
}

async function shareClubRun(options) {
  return shareActivity(await createLinkedRun(runner, event, options));
}

test('a stretch has the figures of the loop from the meeting point', async () => {
  expect(await shareClubRun()).toMatchObject({
    distanceM: expect.closeTo(4000, -2),
    durationSec: expect.closeTo(1000, -2),
  });
});

test('changing the rest of the route changes nothing that others receive', async () => {
  // With 8 m steps the filter keeps every second fix, and an odd number of extra ones would change which.
  const paceSecPerKm = 625;
  const stretch = await shareClubRun({ paceSecPerKm, waypoints: CLUB_LOOP, delayMinutes: 0 });
  const waypoints = [[400, -808], [0, -808], ...CLUB_LOOP, [-600, 0], [-600, 900], [0, 900]];

  expect(stretch.lines).toHaveLength(1);
  expect(await shareClubRun({ paceSecPerKm, waypoints })).toEqual(stretch);
});

test('a GPS jump to the meeting point does not add the way home', async () => {
  const fixes = buildClubRunFixes(event);
  const activity = await createRecordedActivity(
    runner,
    fixes.with(-20, { ...fixes.at(-20), ...TRAILHEAD }),
  );
  await linkActivity(runner, activity, event);
  expect(await shareActivity(activity)).toEqual(await shareClubRun());
});

test('a stretch lasts until the last return', async () => {
  const { distanceM } = await shareClubRun({ waypoints: [[-1500, 0], ...CLUB_LOOP, ...CLUB_LOOP] });
  expect(distanceM).toBeCloseTo(8000, -2);
});

test("a return after the event's end does not count", async () => {
  const waypoints = [[-1500, 0], ...CLUB_LOOP, [0, -6000], [0, 0]];
  expect(await shareClubRun({ waypoints })).toEqual(await shareClubRun());
});

test('home stays hidden inside the stretch', async () => {
  const { lat, lon } = addOffset(TRAILHEAD, { eastM: 1200, northM: 1200 });
  const me = await runner.api.updateMe({
    body: { homeLat: lat, homeLon: lon, homeLabel: 'Otley' },
  });
  const home = { lat: me.homeLat, lon: me.homeLon };
  const { id } = await createLinkedRun(runner, event);
  const { eventStretch } = await runner.api.previewSharedActivity({ params: { id } });

  const distancesM = eventStretch.lines.flat().map((point) => computeDistanceM(point, home));
  expect(Math.min(...distancesM)).toBeGreaterThan(795);
  expect(eventStretch.distanceM).toBeLessThan(3800);
});

test('the preview is what others then receive', async () => {
  const activity = await createLinkedRun(runner, event);
  const { eventStretch } = await runner.api.previewSharedActivity({ params: activity });
  expect(await shareActivity(activity)).toEqual(eventStretch);
});

test("without a map, others receive the stretch's figures alone", async () => {
  const activity = await createLinkedRun(runner, event);
  expect(await shareActivity(activity, { hasMap: false })).toEqual({
    ...(await shareClubRun()),
    lines: [],
  });
});

test.each([
  [
    'never returns',
    () =>
      createLinkedRun(runner, event, {
        waypoints: [
          [-1500, 0],
          [3000, 0],
        ],
      }),
  ],
  ['is not linked', () => recordClubRun(runner, event)],
])('ordinary route privacy applies to a route that %s', async (_name, createActivity) => {
  const activity = await createActivity();
  const { withMap } = await runner.api.previewSharedActivity({ params: activity });
  expect(await shareActivity(activity)).toEqual(withMap);
});

test('sharing the whole route later does not widen a post of the stretch', async () => {
  const activity = await createLinkedRun(runner, event);
  const post = await postActivity(activity);
  await postActivity(activity, { isEventStretch: false, audience: 'connections' });
  expect(await readSharedActivity(post)).toEqual(post.activity);
});

test('unlinking does not widen a post of the stretch', async () => {
  const activity = await createLinkedRun(runner, event);
  const post = await postActivity(activity);
  await runner.api.unlinkActivity({ params: activity });
  expect(await readSharedActivity(post)).toEqual(post.activity);
});

test('once the stretch is shared, an earlier post no longer states the true total', async () => {
  const activity = await createLinkedRun(runner, event);
  const earlierPost = await postActivity(activity, { isEventStretch: false, hasMap: false });
  const stretch = await shareActivity(activity);
  expect(await readSharedActivity(earlierPost)).toEqual({ ...stretch, lines: [] });
});

test('a trim that removes the return takes the map away, and reveals no other figures', async () => {
  const activity = await createLinkedRun(runner, event);
  const post = await postActivity(activity);
  const startMs = Date.parse(activity.startedAt);
  await runner.api.trimActivity({ params: activity, body: { startMs, endMs: startMs + 900_000 } });
  expect(await readSharedActivity(post)).toEqual({ ...post.activity, lines: [] });
});
