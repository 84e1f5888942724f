import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { disableWebGl } from '../support/places.ts';
import { createUser } from '../support/users.ts';

test('a cluster zooms in to pins, and a pin opens its event', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createPublishedEvent(host, { title: 'Moor run' });
  await createPublishedEvent(host, { title: 'Moor yoga', lat: 53.814 });
  const page = await openApp({ user: await createUser(server), path: '/explore' });

  await page.getByRole('button', { name: 'Group of 2 pins' }).click();
  await page.getByRole('button', { name: 'Moor yoga' }).click();

  await expect(page.getByRole('heading', { name: 'Moor yoga' })).toBeVisible();
});

test('events at the same place open from a list', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createPublishedEvent(host, { title: 'Moor run' });
  await createPublishedEvent(host, { title: 'Moor yoga' });
  const page = await openApp({ user: await createUser(server), path: '/explore' });
  const dialog = page.getByRole('dialog', { name: 'At this place' });

  await page.getByRole('button', { name: 'Group of 2 pins' }).click();
  await dialog.getByRole('button', { name: 'Moor yoga' }).first().click();

  await expect(page.getByRole('heading', { name: 'Moor yoga' })).toBeVisible();
  await expect(dialog).toBeHidden();
});

test('the list follows the map to a searched place and back', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createPublishedEvent(host, { title: 'Moor run' });
  await createPublishedEvent(host, { title: 'Isar run', lat: 48.14, lon: 11.58 });
  const page = await openApp({ user: await createUser(server), path: '/explore' });
  const joinButtons = page.getByRole('button', { name: 'Join' });

  await page.getByRole('searchbox', { name: 'Search places' }).fill('münchen');
  await page.getByRole('button', { name: /^Munich/ }).click();
  await expect(page.getByRole('button', { name: 'Isar run' })).toBeVisible();
  await page.getByRole('button', { name: 'List' }).click();
  await expect(joinButtons).toHaveAccessibleName('Join Isar run');

  await page.getByRole('button', { name: 'Back to my area' }).click();
  await expect(joinButtons).toHaveAccessibleName('Join Moor run');
});

test('the list replaces a map that cannot load', async ({ server, openApp }) => {
  await createPublishedEvent(await createUser(server), { title: 'Moor run' });
  const user = await createUser(server);

  const page = await openApp({ user, path: '/explore', beforeLoad: disableWebGl });

  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join Moor run' })).toBeVisible();
});

test('the list replaces a map whose worker fails, and Retry loads the map', async ({
  server,
  openApp,
}) => {
  await createPublishedEvent(await createUser(server), { title: 'Moor run' });
  const page = await openApp({ user: await createUser(server) });
  await page.context().route('**/maplibre-gl-worker.mjs', (route) => route.abort(), {
    times: 1,
  });
  const failure = page
    .context()
    .waitForEvent('requestfailed', (request) => request.url().includes('worker'));

  await page.getByRole('tab', { name: 'Explore' }).click();
  await failure;

  // A map that never loads gives the same notice after 20 s.
  await expect(page.getByText('Map unavailable')).toBeVisible({ timeout: 10_000 });
  const labelsResponse = page.waitForResponse('**/api/map/labels*');
  await page.getByRole('button', { name: 'Retry' }).click();
  expect((await labelsResponse).ok()).toBe(true);
});

test('a place that search cannot find is set by dropping a pin', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/events/new' });

  await page.getByRole('button', { name: 'Place:' }).click();
  await page.getByRole('searchbox', { name: 'Search places' }).fill('Quibble Hall');
  await expect(page.getByText('No places found')).toBeVisible();
  await page.getByRole('button', { name: 'Drop a pin on the map' }).click();
  await page.getByRole('region', { name: 'Map for dropping a pin' }).click();
  await expect(page.getByText('Near Leeds')).toBeVisible();
  await page.getByRole('button', { name: 'Use this place' }).click();

  await expect(
    page.getByRole('button', { name: 'Place: Quibble Hall, Leeds, United Kingdom' }),
  ).toBeVisible();
});
