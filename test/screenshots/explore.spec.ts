import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { disableWebGl } from '../support/places.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const SAMPLE_EVENTS = [
  { title: 'Moor 5k and coffee' },
  { title: 'Five-a-side', activity: 'football' },
  {
    title: 'Meanwood Valley Trail to Golden Acre Park, with a long stop for tea and flapjack',
    activity: 'hiking',
  },
  {
    title: 'Lakeside yoga',
    activity: 'yoga',
    lat: 53.838,
    lon: -1.497,
    placeLabel: 'Roundhay Park',
  },
  {
    title: 'Social doubles',
    activity: 'tennis',
    lat: 53.772,
    lon: -1.553,
    placeLabel: 'Cross Flatts Park',
  },
  {
    title: 'Canal ride',
    activity: 'cycling',
    lat: 53.821,
    lon: -1.626,
    placeLabel: 'Round the back of the lock keeper’s cottage by the second swing bridge, Leeds',
  },
];

test('explore', async ({ server, openApp }) => {
  const host = await createUser(server);
  for (const fields of SAMPLE_EVENTS) await createPublishedEvent(host, fields);
  const page = await openApp({ user: await createUser(server), path: '/explore' });
  const cluster = page.getByRole('button', { name: 'Group of 3 pins' });

  await expect(cluster).toBeVisible();
  await captureScreen(page, 'explore');

  await cluster.click();
  await expect(page.getByRole('button', { name: 'Join Five-a-side' })).toBeVisible();
  await captureScreen(page, 'explore-same-place');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('searchbox', { name: 'Search places' }).fill('round');
  await expect(page.getByRole('button', { name: 'Roundhay Park' })).toBeVisible();
  await captureScreen(page, 'explore-search');
  await page.getByRole('button', { name: 'Clear search' }).click();

  await page.getByRole('button', { name: 'List' }).click();
  await expect(page.getByRole('button', { name: 'Join' }).first()).toBeVisible();
  await captureScreen(page, 'explore-list');
});

test('explore with no events', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/explore' });
  await expect(page.getByText('No events in this area')).toBeVisible();
  await captureScreen(page, 'explore-empty');
});

test('explore with no map', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/explore', beforeLoad: disableWebGl });
  await expect(page.getByText('No events in this area')).toBeVisible();
  await captureScreen(page, 'explore-map-unavailable');
});

test('place field', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/events/new' });
  await page.getByRole('button', { name: 'Place:' }).click();
  await page.getByRole('searchbox', { name: 'Search places' }).fill('Wood');
  await expect(page.getByRole('button', { name: 'Woodhouse Moor' })).toBeVisible();
  await captureScreen(page, 'place-search');

  await page.getByRole('button', { name: 'Drop a pin on the map' }).click();
  await page.getByRole('region', { name: 'Map for dropping a pin' }).click();
  await expect(page.getByText('Near Leeds')).toBeVisible();
  await captureScreen(page, 'place-pin');
});
