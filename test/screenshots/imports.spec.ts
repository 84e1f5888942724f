import { buildGpx, buildZip } from '../../dev/support/track-files.ts';
import { buildFixes } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { addSensorReadings, importFile } from '../support/imports.ts';
import { pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const loop = addSensorReadings(
  buildFixes([
    [0, 0],
    [500, 2500],
    [3000, 3000],
    [4000, 1000],
    [200, -200],
  ]),
);

async function createUserWithImport(server) {
  const user = await createUser(server);
  const archive = await buildZip({
    'activities/2026-06-06 Round the reservoir and back by the canal (watch).gpx': buildGpx(loop),
    'activities/phone.gpx': buildGpx(loop),
    'activities/12866632127.gpx': buildGpx(loop.map(({ t, ...point }) => point)),
  });
  return { user, job: await importFile(user, archive, 'export_48151623.zip') };
}

test('the import screens', async ({ server, openApp }) => {
  const { user } = await createUserWithImport(server);
  // The lease keeps the runner from taking it.
  const counts = { totalCount: 1840, processedCount: 1203, savedCount: 1190, skippedCount: 13 };
  await server.db
    .insertInto('activityImports')
    .values({
      ...counts,
      userId: user.id,
      fileName: 'garmin.zip',
      status: 'running',
      createdAt: new Date(),
      leaseEndsAt: '2100-01-01',
    })
    .execute();
  const page = await openApp({ user, path: '/progress?tab=milestones' });
  await expect(page.getByText('Personal bests')).toBeVisible();
  await captureScreen(page, 'personal-bests');

  await pressButton(page, 'Import activities');
  await expect(page.getByText('garmin.zip')).toBeVisible();
  await captureScreen(page, 'import');

  await page.getByRole('button', { name: /garmin/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
  await captureScreen(page, 'import-running');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /export_/ }).click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScreen(page, 'import-finished');
});

test('an imported activity, and trimming it', async ({ server, openApp }) => {
  const { user, job } = await createUserWithImport(server);
  const page = await openApp({ user, path: `/activities/${job.results[0].activityId}` });
  await page.getByRole('img', { name: 'Elevation along the route' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity-sensors');

  await pressButton(page, 'Activity options');
  await pressButton(page, 'Trim');
  await page.getByRole('slider', { name: 'End' }).click();
  await captureScreen(page, 'activity-trim');
});
