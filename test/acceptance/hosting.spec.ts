import { expect, test } from '../support/browser.ts';
import { installCamera, showCard } from '../support/door.ts';
import { fillRequiredEventFields } from '../support/event-screens.ts';
import {
  createConnection,
  createHostedEvent,
  createNumberedNames,
  seedRegistrants,
} from '../support/hosting.ts';
import { listNotificationsOfKind } from '../support/notifications.ts';
import { restartApp } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { getFigure } from '../support/recording.ts';
import { createUser } from '../support/users.ts';

async function countCheckedIn(host) {
  return (await host.api.listHostedEvents()).items[0].checkedInCount;
}

test('check 10: a check-in raises "events attended" once the event completes', async ({
  server,
  openApp,
}) => {
  const { host, users } = await createHostedEvent(server, { userCount: 2 });
  const hostPage = await openApp({ user: host, path: '/profile' });
  await pressButton(hostPage, 'Host Dashboard');
  await pressButton(hostPage, 'Attendance for Park run');

  await hostPage.getByRole('checkbox', { name: 'User 1' }).click();
  await expect.poll(() => countCheckedIn(host)).toBe(1);
  const page = await openApp({ user: users[0], path: '/profile' });
  await expect(getFigure(page, 'Events attended: 0')).toBeVisible();

  await server.advanceClock({ days: 3 });
  await pressButton(page, 'My events');
  await pressButton(page, 'Back');
  await expect(getFigure(page, 'Events attended: 1')).toBeVisible();
});

test("the dashboard's counts change without a refresh", async ({ server, openApp }) => {
  const { host, params } = await createHostedEvent(server, { capacity: 1, userCount: 1 });
  const page = await openApp({ user: host, path: '/hosting' });
  await expect(getFigure(page, 'Waitlist: 0')).toBeVisible();

  await (await createUser(server)).api.joinEvent({ params });

  await expect(getFigure(page, 'Waitlist: 1')).toBeVisible();
});

test('the dashboard and the register show the entrants of an open draw', async ({
  server,
  openApp,
}) => {
  const fields = { userCount: 2, signUpLeadHours: 720, drawWindowHours: 719 };
  const { host } = await createHostedEvent(server, fields);
  const page = await openApp({ user: host, path: '/hosting' });
  await expect(getFigure(page, 'In the draw: 2')).toBeVisible();

  await pressButton(page, 'Attendance for Park run');

  await expect(getVisibleText(page, 'User 2')).toBeVisible();
});

test('a searched name that is not on the register is added without retyping', async ({
  server,
  openApp,
}) => {
  const { host, event } = await createHostedEvent(server, { userCount: 1 });
  const page = await openApp({ user: host, path: `/events/${event.id}/attendance` });
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('Sam Lee');

  await pressButton(page, 'Add by name');
  await answerDialog(page, 'Add by name', 'Check in');

  await pressButton(page, 'Clear search');
  await expect(page.getByRole('radio', { name: 'Going 2' })).toBeVisible();
});

test('a host who marks the rest as no-shows is not among them', async ({ server, openApp }) => {
  const { host, event, params } = await createHostedEvent(server, { userCount: 1 });
  await host.api.joinEvent({ params });
  await server.advanceClock({ days: 3 });
  const page = await openApp({ user: host, path: `/events/${event.id}/attendance` });

  await pressButton(page, 'Register options');
  await answerDialog(page, 'Register options', 'Mark the rest as no-shows');

  await expect(page.getByRole('dialog', { name: 'Mark a no-show for 1 person?' })).toBeVisible();
});

test('with 500 going, the door offers no further spot', async ({ server, openApp }) => {
  const { host, event } = await createHostedEvent(server, { capacity: 500, userCount: 0 });
  await seedRegistrants(server, event, createNumberedNames(500));
  const page = await openApp({
    user: host,
    path: `/events/${event.id}/door`,
    beforeLoad: installCamera,
  });

  await showCard(page, await createUser(server));

  await expect(page.getByText('No more spots can be added')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Let in as a walk-in' })).toBeHidden();
});

test('a register of 500 works offline after a cold start', async ({ server, openApp }) => {
  const startAt = new Date(Date.now() + 3_600_000).toISOString();
  const { host, event } = await createHostedEvent(server, { capacity: 500, userCount: 0, startAt });
  await seedRegistrants(server, event, [...createNumberedNames(499), 'Zoë O’Neill']);
  const page = await openApp({ user: host, path: '/profile' });
  const registerRequest = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/registrants'),
  );
  await pressButton(page, 'Host Dashboard');
  await registerRequest;
  // A phone has its code on the device, so only the API is cut off.
  await page.route('**/api/**', (route) => route.abort());
  await pressButton(page, 'Attendance for Park run');
  await expect(page.getByText('0 of 500 checked in')).toBeVisible();
  await restartApp(page);

  await page.getByRole('searchbox').fill("o'neill zoe");
  await page.getByRole('checkbox', { name: 'Zoë' }).click();
  await expect(page.getByText('1 of 500 checked in')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('1 of 500 checked in')).toBeVisible();
  expect(await countCheckedIn(host)).toBe(0);

  await page.unroute('**/api/**');
  await expect.poll(() => countCheckedIn(host)).toBe(1);
});

test('the host removes an attendee and readmits them', async ({ server, openApp }) => {
  const { host, event } = await createHostedEvent(server, { capacity: 1, userCount: 2 });
  const page = await openApp({ user: host, path: `/events/${event.id}` });
  await pressButton(page, 'Manage');

  await pressButton(page, 'Options for User 1');
  await pressButton(page, 'Remove from event');
  await answerDialog(page, 'Remove User 1?', 'Remove');
  await expect(page.getByRole('checkbox')).toHaveText([/User 2/]);

  await page.getByRole('searchbox').fill('User 1');
  await pressButton(page, 'Options for User 1');
  await pressButton(page, 'Readmit');
  await expect(page.getByText('Waitlist #1')).toBeVisible();
});

test('message all notifies the waitlist', async ({ server, openApp }) => {
  const { host, event, users } = await createHostedEvent(server, { capacity: 1, userCount: 2 });
  const page = await openApp({ user: host, path: `/events/${event.id}/attendance` });

  await pressButton(page, 'Message all');
  await page.getByRole('textbox', { name: 'Message' }).fill('Meet at the north gate');
  await pressButton(page, 'Send');

  await expect
    .poll(() => listNotificationsOfKind(users[1], 'host-message'))
    .toMatchObject([{ body: 'Meet at the north gate' }]);
});

test('connections are invited from the editor and from Event Detail', async ({
  server,
  openApp,
}) => {
  const host = await createUser(server);
  const asha = await createConnection(server, host, 'Asha');
  const ben = await createConnection(server, host, 'Ben');
  const page = await openApp({ user: host, path: '/events/new' });

  await fillRequiredEventFields(page, 'Birthday run');
  await page.getByRole('button', { name: /^Invite:/ }).click();
  await page.getByRole('checkbox', { name: 'Asha' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Publish');

  await pressButton(page, 'Invite');
  await expect(page.getByRole('checkbox', { name: 'Asha Invited' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await pressButton(page, 'Invite 1 person');

  for (const user of [asha, ben]) {
    await expect.poll(() => listNotificationsOfKind(user, 'event-invitation')).toHaveLength(1);
  }
});
