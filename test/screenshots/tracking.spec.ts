import { createLoopRoute } from '../../dev/app/src/loop-route.ts';
import { createManualActivity, createRecordedActivity, TRAILHEAD } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { pressButton } from '../support/page.ts';
import { openTrack, startWalk, walkToPoint } from '../support/recording.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

function createLoopActivity(user, { lengthM, stepCount, daysAgo, ...fields }) {
  const startMs = Date.now() - daysAgo * 86_400_000;
  const route = createLoopRoute(TRAILHEAD, lengthM, stepCount).map((position, index) => ({
    ...position,
    t: startMs + index * 5000 + 1000 * Math.round(15 * Math.sin(index / 50)),
  }));
  return createRecordedActivity(user, route, fields);
}

test('Track with recent activities, and the detail of a long ride', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createLoopActivity(user, { type: 'run', lengthM: 42_195, stepCount: 2870, daysAgo: 1 });
  await createLoopActivity(user, {
    type: 'ride',
    lengthM: 212_400,
    stepCount: 7300,
    daysAgo: 2,
    notes: 'Headwind all the way home.',
  });
  await createManualActivity(user, { type: 'other' });
  const page = await openApp({ user, path: '/track' });
  const rideRow = page.getByRole('button', { name: /ride/ });
  await expect(rideRow).toBeVisible();
  await captureScreen(page, 'track');

  await rideRow.click();
  await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
  await expect(page.getByLabel('Last point')).toBeVisible();
  await captureScreen(page, 'activity-detail');
});

test('Track without permission, and the manual workout with errors', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await createUser(server),
    path: '/track',
    permissions: ['clipboard-read'],
  });
  await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
  await captureScreen(page, 'track-denied');

  await pressButton(page, 'Add a manual workout');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter how long it took')).toBeVisible();
  await captureScreen(page, 'manual-workout');
});

test('a recording in progress, interrupted, and in the Summary', async ({ server, openApp }) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  for (const pointIndex of [1, 2, 3]) await walkToPoint(page, pointIndex);
  await expect(page.getByLabel('Last point')).toBeVisible();
  await captureScreen(page, 'track-recording');

  await page.reload();
  await expect(page.getByLabel('Last point')).toBeVisible();
  await captureScreen(page, 'track-interrupted');

  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await captureScreen(page, 'activity-summary');
});
