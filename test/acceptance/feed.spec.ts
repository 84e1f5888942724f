import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { restartApp } from '../support/offline.ts';
import { createUser } from '../support/users.ts';

const YORK = { lat: 53.959, lon: -1.082 };

function getJoinButton(page, title) {
  return page.getByRole('button', { name: `Join ${title}`, exact: true });
}

async function chooseFilter(page, filterName, optionName) {
  await page.getByRole('button', { name: `${filterName}:` }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('the activity and distance chips combine', async ({ server, openApp }) => {
  const host = await createUser(server);
  await createPublishedEvent(host, { title: 'Park run' });
  await createPublishedEvent(host, { title: 'York yoga', activity: 'yoga', ...YORK });
  const page = await openApp({ user: await createUser(server) });

  await chooseFilter(page, 'Activity', 'Yoga');
  await chooseFilter(page, 'Distance', '50 km');

  await expect(getJoinButton(page, 'York yoga')).toBeVisible();
  await expect(getJoinButton(page, 'Park run')).toBeHidden();
});

test('"Clear filters" restores a feed that a filter emptied', async ({ server, openApp }) => {
  await createPublishedEvent(await createUser(server), { title: 'Park run' });
  const page = await openApp({ user: await createUser(server) });
  await chooseFilter(page, 'Date', 'Today');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getJoinButton(page, 'Park run')).toBeVisible();
});

test("the header names the area of the device's position", async ({ server, openApp }) => {
  const page = await openApp({
    user: await createUser(server),
    permissions: ['geolocation'],
    geolocation: { latitude: YORK.lat, longitude: YORK.lon },
  });

  await expect(page.getByRole('heading', { name: 'Near York' })).toBeVisible();
});

test('an event joined from its card appears above the list', async ({ server, openApp }) => {
  await createPublishedEvent(await createUser(server), { title: 'Park run' });
  const page = await openApp({ user: await createUser(server) });

  await getJoinButton(page, 'Park run').click();

  await expect(page.getByRole('button', { name: /^Up next.*Park run/ })).toBeVisible();
});

test('a joined event that has started reads "On now"', async ({ server, openApp }) => {
  const event = await createPublishedEvent(await createUser(server));
  const user = await createUser(server);
  await user.api.joinEvent({ params: { id: event.id } });

  server.clock.advanceBy(Date.parse(event.startAt) - server.clock.getNow() + 60_000);
  const page = await openApp({ user });

  await expect(page.getByRole('button', { name: /^On now.*Park run/ })).toBeVisible();
});

test('scrolling to the end loads the next page', async ({ server, openApp }) => {
  const host = await createUser(server);
  for (let number = 1; number <= 21; number++) {
    const startAt = addHours(new Date(), number).toISOString();
    await createPublishedEvent(host, { title: `Run ${number}`, startAt });
  }
  const page = await openApp({ user: await createUser(server) });
  await getJoinButton(page, 'Run 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getJoinButton(page, 'Run 21')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the cached feed opens on a later day while the API is unreachable', async ({
  server,
  openApp,
}) => {
  await createPublishedEvent(await createUser(server), { title: 'Park run' });
  const page = await openApp({ user: await createUser(server) });
  await expect(getJoinButton(page, 'Park run')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(addDays(new Date(), 1));
  await restartApp(page);

  await expect(getJoinButton(page, 'Park run')).toBeVisible();
  await expect(page.getByText(/offline/i)).toBeVisible();
});
