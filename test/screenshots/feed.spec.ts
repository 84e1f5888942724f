import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const SAMPLE_NAMES = [
  'Amara Obi',
  'Tom Hale',
  'Priya Shah',
  'Jo Lind',
  'Sam Reid',
  'Mei Chen',
  'Ola Berg',
];

function getStartAt(dayCount, hour) {
  return addHours(startOfDay(addDays(new Date(), dayCount)), hour).toISOString();
}

test('feed', async ({ server, openApp }) => {
  const [host, ...attendees] = await Promise.all(
    SAMPLE_NAMES.map((displayName) => createUser(server, { displayName })),
  );
  const user = await createUser(server);
  const run = await createPublishedEvent(host, {
    title: 'Canal 5k and coffee',
    startAt: getStartAt(1, 9),
    capacity: 500,
  });
  const fullWalk = await createPublishedEvent(host, {
    title: 'Meanwood Valley Trail to Golden Acre Park, with a long stop for tea and flapjack',
    activity: 'hiking',
    level: 'beginner',
    startAt: getStartAt(2, 10),
    placeLabel: 'Meanwood Park, Leeds, United Kingdom',
    lat: 53.832,
    lon: -1.575,
    capacity: 3,
  });
  await createPublishedEvent(host, {
    title: 'Evening flow',
    activity: 'yoga',
    startAt: getStartAt(9, 18),
    capacity: 1,
  });
  await joinInOrder(run, [...attendees, user]);
  await joinInOrder(fullWalk, attendees.slice(0, 3));

  const page = await openApp({ user });
  await expect(page.getByText('Evening flow')).toBeVisible();
  await captureScreen(page, 'feed');

  await page.getByRole('button', { name: 'Activity:' }).click();
  await captureScreen(page, 'feed-activity-filter');

  await page.getByRole('radio', { name: 'Pickleball' }).click();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await captureScreen(page, 'feed-no-matches');
});

test('empty feed with a long area name', async ({ server, openApp }) => {
  const user = await createUser(server, {
    homeLabel: 'Sutton-under-Whitestonecliffe, United Kingdom',
  });
  const page = await openApp({ user });

  await expect(page.getByText('No events nearby yet — host one')).toBeVisible();
  await captureScreen(page, 'feed-empty');
});
