import { subDays } from 'date-fns/subDays';
import { createFinishedRun, createLinkedRun, recordClubRun } from '../support/activity-links.ts';
import { expect, test } from '../support/browser.ts';
import { pressButton } from '../support/page.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const TITLE = 'Tuesday social run round the reservoir, with a back marker and cake at the end';

test.use({ serverOptions: { now: subDays(new Date(), 1) } });

test('the pace fields of the Event Editor', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/events/new' });
  await pressButton(page, 'Add distance and pace');
  await page.getByRole('textbox', { name: 'Pace from' }).fill('6:40');
  await page.getByRole('textbox', { name: 'Pace to' }).fill('7.5');
  await pressButton(page, 'Publish');
  await page.getByRole('textbox', { name: 'Pace to' }).click();
  await captureScreen(page, 'event-editor-pace');
});

test('linking, comparing, confirming and sharing', async ({ server, openApp }) => {
  const { host, event, users } = await createFinishedRun(server, {
    userCount: 4,
    title: TITLE,
    plannedDistanceM: 12_000,
    fastPaceSecPerKm: 330,
    slowPaceSecPerKm: 360,
  });
  await createLinkedRun(users[1], event);
  const activity = await recordClubRun(users[0], event, { paceSecPerKm: 410 });
  const page = await openApp({ user: users[0], path: `/activities/${activity.id}` });
  await expect(page.getByText('Matching recording')).toBeVisible();
  await captureScreen(page, 'activity-event-match');

  await pressButton(page, 'Link to this event');
  await pressButton(page, 'Share it');
  await expect(page.getByRole('switch', { name: "Only the event's part" })).toBeChecked();
  await page.getByRole('switch', { name: 'Show the map' }).click();
  await page.getByText('Any part near your home').scrollIntoViewIfNeeded();
  await captureScreen(page, 'composer-event-stretch');

  await page.goto(`/events/${event.id}`);
  await page.getByText('Only you see your pace').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-pace');

  const hostPage = await openApp({ user: host, path: `/events/${event.id}/attendance` });
  await expect(hostPage.getByText('2 people linked a recording')).toBeVisible();
  await captureScreen(hostPage, 'attendance-proposals');
});
