import { createManualActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, pressButton } from '../support/page.ts';
import { createWeightEntry } from '../support/progress.ts';
import { getFigure } from '../support/recording.ts';
import { createUser } from '../support/users.ts';

async function saveWeight(page, text) {
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function listKilograms(user) {
  return (await user.api.listWeights()).items.map((entry) => entry.kg);
}

test('check 9: 80 kg logged twice on one day is one entry, shown as 176.4 lb', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/profile' });
  await pressButton(page, 'Progress');

  for (const text of ['80', '80']) {
    await pressButton(page, 'Log weight');
    await saveWeight(page, text);
  }
  await page.getByRole('radio', { name: 'lb' }).click();

  await expect(page.getByRole('button', { name: / (kg|lb)$/ })).toHaveText([/Today.*176\.4 lb/]);
  await expect.poll(() => listKilograms(user)).toEqual([80]);
});

test('choosing pounds says that distances change too', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/progress' });

  await page.getByRole('radio', { name: 'lb' }).click();

  await expect(page.getByText('Now using pounds and miles')).toBeVisible();
});

test('Progress opens from Track on the history', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/track' });

  await pressButton(page, 'Progress');

  await expect(page.getByRole('radio', { name: 'History' })).toBeChecked();
});

test('the chart draws and describes the chosen range', async ({ server, openApp }) => {
  const user = await createUser(server);
  await createWeightEntry(user, 2, 80);
  await createWeightEntry(user, 20, 81);
  await createWeightEntry(user, 200, 90);
  const page = await openApp({ user, path: '/progress' });
  await expect(page.getByRole('img', { name: 'Down 1.0 kg in the last 30 days' })).toBeVisible();

  await page.getByRole('radio', { name: '365 days' }).click();

  const chart = page.getByRole('img', { name: 'Down 10.0 kg in the last 365 days' });
  await expect(chart.getByText('90', { exact: true })).toBeVisible();
});

test('a correction and a deletion made offline are sent on reconnecting', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await createWeightEntry(user, 2, 39.5);
  await createWeightEntry(user, 3, 94);
  const page = await openApp({ user, path: '/progress' });
  await page.getByRole('button', { name: '39.5 kg' }).click();
  await goOffline(page);

  await saveWeight(page, '93,5');
  await page.getByRole('button', { name: '94.0 kg' }).click();
  await pressButton(page, 'Delete');
  await answerDialog(page, 'Delete this entry?', 'Delete');
  await expect(page.getByRole('button', { name: / kg$/ })).toHaveText([/93\.5 kg/]);

  await page.context().setOffline(false);
  await expect.poll(() => listKilograms(user)).toEqual([93.5]);
});

test.describe('in July', () => {
  test.use({ serverOptions: { now: '2026-07-10T12:00:00Z' } });

  test("totals follow the device's time zone and the user's units", async ({ server, openApp }) => {
    const user = await createUser(server, { units: 'imperial' });
    await createManualActivity(user, { startedAt: '2026-06-30T23:00:00-07:00', distanceM: 16_093 });
    const page = await openApp({
      user,
      path: '/progress?tab=history',
      timezoneId: 'America/Los_Angeles',
    });
    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(getFigure(page, 'Activities: 0')).toBeVisible();

    await pressButton(page, 'Previous month');

    await expect(page.getByRole('heading', { name: 'June 2026' })).toBeVisible();
    await expect(getFigure(page, 'Distance: 10.0 mi')).toBeVisible();
  });
});
