import { subDays } from 'date-fns/subDays';
import { createManualActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { pressButton } from '../support/page.ts';
import { createWeightEntry } from '../support/progress.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('the weight chart and form', async ({ server, openApp }) => {
  const user = await createUser(server, { units: 'imperial' });
  for (let daysAgo = 0; daysAgo < 30; daysAgo += 2) {
    await createWeightEntry(user, daysAgo, 80 + daysAgo / 12 + Math.sin(daysAgo) / 3);
  }
  const page = await openApp({ user, path: '/progress' });
  await expect(page.getByRole('img', { name: 'Weight chart' }).locator('svg')).toBeVisible();
  await captureScreen(page, 'progress-weight');

  await pressButton(page, 'Log weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('44');
  await pressButton(page, 'Save');
  await expect(page.getByText('Weight must be between')).toBeVisible();
  await captureScreen(page, 'progress-log-weight');
});

test('Profile with achievements, the history, and a celebration', async ({ server, openApp }) => {
  const user = await createUser(server);
  for (let index = 0; index < 20; index += 1) {
    await createManualActivity(user, {
      type: index % 3 === 1 ? 'ride' : 'run',
      startedAt: subDays(new Date(), Math.floor(index ** 2 / 5)).toISOString(),
      distanceM: 5200 + index * 130,
    });
  }
  const page = await openApp({ user, path: '/profile' });
  await page.getByText('100 km in total').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-achievements');

  await pressButton(page, 'Progress');
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('group', { name: /^Activities:/ })).toBeVisible();
  await captureScreen(page, 'progress-history');

  await page.getByRole('radio', { name: 'Milestones' }).click();
  await createPublishedEvent(user);
  await expect(page.getByText('Achievement earned')).toBeVisible();
  await captureScreen(page, 'progress-milestones');
});
