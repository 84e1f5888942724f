import { subDays } from 'date-fns/subDays';
import { buildGpx } from '../../dev/support/track-files.ts';
import { createManualActivity } from '../support/activities.ts';
import {
  buildClubRunFixes,
  createFinishedRun,
  createLinkedRun,
  recordClubRun,
} from '../support/activity-links.ts';
import { expect, test } from '../support/browser.ts';
import { fillRequiredEventFields } from '../support/event-screens.ts';
import { importFile } from '../support/imports.ts';
import { pressButton } from '../support/page.ts';
import { getFigure } from '../support/recording.ts';
import { createUser } from '../support/users.ts';

test.use({ serverOptions: { now: subDays(new Date(), 1) } });

test("a host states a distance and a pace, and Event Detail compares them with the reader's", async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const startedAt = server.clock.getNow().toISOString();
  await createManualActivity(user, { startedAt, distanceM: 5000, durationSec: 2050 });
  const page = await openApp({ user, path: '/events/new' });
  await fillRequiredEventFields(page, 'Social run');
  await pressButton(page, 'Add distance and pace');
  await page.getByRole('textbox', { name: 'Distance' }).fill('6');
  await page.getByRole('textbox', { name: 'Pace from' }).fill('6.40');
  await page.getByRole('textbox', { name: 'Pace to' }).fill('7');
  await pressButton(page, 'Publish');

  await expect(page.getByText('Usually 6 km at 6:40–7:00 /km. You run about 6:50.')).toBeVisible();
  await expect(page.getByText('The pace stated by the host')).toBeVisible();
});

test('once five people have linked, Event Detail shows the pace really kept', async ({
  server,
  openApp,
}) => {
  const { host, event, users } = await createFinishedRun(server, {
    userCount: 5,
    slowPaceSecPerKm: 420,
  });
  for (const user of users) await createLinkedRun(user, event, { paceSecPerKm: 378 });
  const page = await openApp({ user: host, path: `/events/${event.id}` });

  await expect(page.getByText('Usually about 6:15 /km.')).toBeVisible();
  await expect(page.getByText('The pace really kept')).toBeVisible();
});

test('a runner links a recording, and the host confirms every proposal with one tap', async ({
  server,
  openApp,
}) => {
  const { host, event, users, params } = await createFinishedRun(server, { userCount: 3 });
  await createLinkedRun(users[0], event);
  const activity = await recordClubRun(users[1], event);
  const hostPage = await openApp({ user: host, path: `/events/${event.id}/attendance` });
  const runnerPage = await openApp({ user: users[1], path: `/activities/${activity.id}` });

  await pressButton(runnerPage, 'Link to this event');
  await expect(hostPage.getByText('2 people linked a recording')).toBeVisible();
  await pressButton(hostPage, 'Check them in');

  await expect
    .poll(async () =>
      (await host.api.listRegistrants({ params })).items.map(({ checkedIn }) => checkedIn),
    )
    .toEqual([true, true, false]);
});

test("an import's result offers to link its run", async ({ server, openApp }) => {
  const {
    event,
    users: [runner],
  } = await createFinishedRun(server, { userCount: 1 });
  const job = await importFile(runner, buildGpx(buildClubRunFixes(event)));
  const page = await openApp({ user: runner, path: `/imports/${job.id}` });

  await pressButton(page, 'Link to this event');

  await expect
    .poll(async () => (await runner.api.listEventMatches({ query: {} })).items)
    .toMatchObject([{ isLinked: true }]);
});

test("a linked run is previewed and shared as only the event's part", async ({
  server,
  openApp,
}) => {
  const {
    event,
    users: [runner],
  } = await createFinishedRun(server, { userCount: 1 });
  const activity = await createLinkedRun(runner, event);
  const page = await openApp({ user: runner, path: `/activities/${activity.id}` });
  await pressButton(page, 'Share as a moment');
  await expect(page.getByRole('switch', { name: "Only the event's part" })).toBeChecked();
  await expect(getFigure(page, 'Distance: 3.96 km')).toBeVisible();
  await page.getByRole('switch', { name: 'Show the map' }).click();
  await pressButton(page, 'Post');

  await expect
    .poll(async () => (await runner.api.listPosts({ query: { authorId: runner.id } })).items)
    .toMatchObject([
      { activity: { distanceM: expect.closeTo(3960, -1), lines: [expect.any(Array)] } },
    ]);
});
