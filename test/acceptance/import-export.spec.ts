import { readFile } from 'node:fs/promises';
import { buildFit, buildGpx, buildZip } from '../../dev/support/track-files.ts';
import { createRecordedActivity } from '../support/activities.ts';
import { expect, test } from '../support/browser.ts';
import { addSensorReadings, buildRun, importFile, readZip } from '../support/imports.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

async function readDownload(page, locator) {
  const download = page.waitForEvent('download');
  await locator.click();
  return readFile(await (await download).path());
}

test('an archive imported from Progress fills the history and names its failure', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server), path: '/progress' });
  const archive = await buildZip({
    'treadmill.fit': buildFit([], { ...buildRun(4000).totals, durationSec: 1200 }),
    'empty.gpx': '',
  });

  await pressButton(page, 'Import activities');
  await chooseFile(page, 'watch.zip', archive);

  await expect(page.getByText('Import finished')).toBeVisible();
  await expect(page.getByText('empty.gpx')).toBeVisible();
  await expect(page.getByText('This file is empty')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /treadmill.*Morning run · 4\.00 km/ }),
  ).toBeVisible();
  await pressButton(page, 'See your history');
  await expect(page.getByRole('button', { name: /4\.00 km.*5:00 \/km/ })).toBeVisible();
});

test('importing offline says that it needs a connection', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/imports' });
  await expect(page.getByText('Bring your history')).toBeVisible();
  await goOffline(page);

  await chooseFile(page, 'run.gpx', buildGpx(buildRun(1000).route));

  await expect(page.getByText('run.gpx: You need a connection to import a file')).toBeVisible();
});

test('a personal best opens its run, with elevation and heart rate', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await importFile(user, buildGpx(addSensorReadings(buildRun(6000).route)));
  const page = await openApp({ user, path: '/progress?tab=milestones' });

  await page.getByRole('button', { name: /5 km.*20:50/ }).click();

  await expect(page.getByRole('img', { name: 'Elevation along the route' })).toBeVisible();
  await expect(page.getByText('150 bpm')).toBeVisible();
});

test('dragging the end back trims an activity', async ({ server, openApp }) => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildRun(400).route);
  const page = await openApp({ user, path: `/activities/${activity.id}` });
  await pressButton(page, 'Activity options');
  await pressButton(page, 'Trim');

  await page.getByRole('slider', { name: 'End' }).click();
  await pressButton(page, 'Start: forward');
  await pressButton(page, 'Save');
  await answerDialog(page, 'Trim this activity?', 'Trim');

  await expect(page.getByRole('button', { name: 'Share as a moment' })).toBeVisible();
  await expect(getVisibleText(page, '0.18 km').first()).toBeVisible();
  expect(await user.api.getActivity({ params: activity })).toMatchObject({ durationSec: 45 });
});

test('the keyboard moves a trim slider', async ({ server, openApp }) => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildRun(400).route);
  const page = await openApp({ user, path: `/activities/${activity.id}/trim` });
  const slider = page.getByRole('slider', { name: 'Start' });

  for (const key of ['End', 'Home', 'ArrowLeft', 'ArrowRight', 'ArrowUp']) await slider.press(key);

  await expect(slider).toHaveAttribute('aria-valuenow', '2');
});

test('an activity downloads as GPX', async ({ server, openApp }) => {
  const user = await createUser(server);
  const activity = await createRecordedActivity(user, buildRun(400).route);
  const page = await openApp({ user, path: `/activities/${activity.id}` });
  await pressButton(page, 'Activity options');

  const gpx = await readDownload(page, page.getByRole('button', { name: 'Export as GPX' }));

  expect(gpx.toString().match(/<trkpt /g)).toHaveLength(21);
});

test('all my data downloads from Settings', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/settings' });

  const archive = await readDownload(
    page,
    page.getByRole('button', { name: 'Download your data' }),
  );

  expect((await readZip(archive))['profile.json']).toContain(user.email);
});
