import {
  buildStraightFixes,
  createManualActivity,
  createRecordedActivity,
} from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { goOffline, restartApp } from '../support/offline.ts';
import { pressButton } from '../support/page.ts';
import {
  advanceTime,
  getFigure,
  openTrack,
  recordWalk,
  startWalk,
  walkToPoint,
} from '../support/recording.ts';
import { createUser } from '../support/users.ts';

async function listActivities(user) {
  return (await user.api.listActivities()).items;
}

test('check 7: with location denied, Start is disabled and manual entry is offered', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  // Granting one permission denies all the others.
  const page = await openApp({ user, permissions: ['clipboard-read'] });
  await page.getByRole('tab', { name: 'Track' }).click();

  await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
  await expect(page.getByText('Location access is off')).toBeVisible();

  await pressButton(page, 'Add a manual workout');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('33');
  await page.getByRole('textbox', { name: 'Distance' }).fill('5,5');
  await pressButton(page, 'Save');
  await expect(getFigure(page, 'Pace: 6:00 /km')).toBeVisible();
  expect(await listActivities(user)).toMatchObject([
    { manual: true, distanceM: 5500, durationSec: 1980 },
  ]);
});

test('check 8: a recorded 1 km walk is in History with its figures and route, and earns "first activity"', async ({
  server,
  openApp,
}) => {
  const page = await openTrack(openApp, await createUser(server));
  await recordWalk(page);
  await pressButton(page, 'Save');
  await expect(getFigure(page, 'Split to 1 km: 12:00 /km')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Achievement earned' })).toContainText(
    'First activity',
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await expect(getFigure(page, 'Activities: 1')).toBeVisible();

  const row = page.getByRole('button', { name: '1.00 km · 12:00 · 12:00 /km' });
  await expect(row.getByRole('img', { name: 'Route' })).toBeVisible();
});

test('a walk recorded offline waits on the device, and is sent on reconnecting', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openTrack(openApp, user);
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await goOffline(page);
  await recordWalk(page);
  await page.getByRole('textbox', { name: 'Notes' }).fill('No signal on the moor');
  await pressButton(page, 'Save');
  await expect(page.getByRole('status').filter({ hasText: /^Waiting to send$/ })).toBeVisible();
  await expect(getFigure(page, 'Distance: 1.00 km')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => listActivities(user))
    .toMatchObject([
      { notes: 'No signal on the moor', distanceM: expect.closeTo(1000, 0), durationSec: 720 },
    ]);
});

test('a recording survives a reload, and resumes without the time in between', async ({
  server,
  openApp,
}) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await walkToPoint(page, 1);
  await restartApp(page);
  await expect(page.getByText('Turnout closed while recording')).toBeVisible();

  await advanceTime(page, 600_000);
  await pressButton(page, 'Resume');
  await expect(page.getByText('GPS good')).toBeVisible();
  await walkToPoint(page, 2);
  await expect(getFigure(page, 'Time: 6:00')).toBeVisible();
});

test.describe('the screen wake lock', () => {
  /** Headless Chromium has no screen, so the page gets a lock that only counts its holders. */
  async function startWalkWithWakeLock(server, openApp) {
    const page = await openTrack(openApp, await createUser(server));
    await page.evaluate(() => {
      window.heldLocks = new Set();
      navigator.wakeLock.request = async () => {
        const lock = { release: async () => window.heldLocks.delete(lock) };
        window.heldLocks.add(lock);
        return lock;
      };
    });
    await startWalk(page);
    return { page, countLocks: () => page.evaluate(() => window.heldLocks.size) };
  }

  test('is held from Start until Stop', async ({ server, openApp }) => {
    const { page, countLocks } = await startWalkWithWakeLock(server, openApp);
    expect(await countLocks()).toBe(1);
    await pressButton(page, 'Stop');
    await expect.poll(countLocks).toBe(0);
  });

  test('is requested again when a hidden page returns', async ({ server, openApp }) => {
    const { page, countLocks } = await startWalkWithWakeLock(server, openApp);
    await page.evaluate(() => {
      window.heldLocks.clear();
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect.poll(countLocks).toBe(1);
  });
});

test('an interrupted recording is marked on the Track tab when the app opens on Feed', async ({
  server,
  openApp,
}) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Track, activity not saved yet' })).toBeVisible();
});

test('notes typed on the Summary survive a reload', async ({ server, openApp }) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await pressButton(page, 'Stop');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Windy on the ridge');

  await restartApp(page);

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Windy on the ridge');
});

test('discarding in the Summary returns to an idle Track', async ({ server, openApp }) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await pressButton(page, 'Stop');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Started by mistake');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard recording');
  await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('sharing a recording that has notes opens the Post Composer', async ({ server, openApp }) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await pressButton(page, 'Stop');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Felt good');
  await pressButton(page, 'Save and share');
  await expect(page.getByRole('textbox', { name: 'Your moment' })).toBeVisible();
});

test('signing out warns about an unsaved recording', async ({ server, openApp }) => {
  const page = await openTrack(openApp, await createUser(server));
  await startWalk(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await expect(page.getByText("Your recording hasn't been saved")).toBeVisible();
});

test('editing the notes of a recording leaves its figures as they were', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, { units: 'imperial' });
  const activity = await createRecordedActivity(user, buildStraightFixes(1234));
  const page = await openApp({ user, path: `/activities/${activity.id}/edit` });
  await page.getByRole('textbox', { name: 'Notes' }).fill('Windy');
  await pressButton(page, 'Save');
  await expect.poll(() => listActivities(user)).toEqual([{ ...activity, notes: 'Windy' }]);
});

test('Track starts on the type of the last recording', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createRecordedActivity(user, buildStraightFixes(100), { type: 'ride' });
  const page = await openTrack(openApp, user);
  await expect(page.getByRole('radio', { name: 'Ride' })).toBeChecked();
});

test('an activity is deleted after a confirmation', async ({ server, openApp }) => {
  const user = await createUser(server);
  const activity = await createManualActivity(user);
  const page = await openApp({ user, path: `/activities/${activity.id}` });
  await pressButton(page, 'Activity options');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this activity?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect.poll(() => listActivities(user)).toEqual([]);
});
