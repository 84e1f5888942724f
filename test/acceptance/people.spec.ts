import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { answerDialog, getVisibleText, pressButton } from '../support/page.ts';
import { addConnection, connectUsers, getPerson } from '../support/people.ts';
import { createUser, createUsers } from '../support/users.ts';

test('a user filters the suggestions, connects, and messages the person once they accept', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await createUser(server, { displayName: 'Ben' });
  const ada = await createUser(server, {
    displayName: 'Ada',
    interests: [{ activity: 'yoga', skill: 'beginner' }],
  });
  await joinInOrder(await createPublishedEvent(ada, { title: 'Sunrise yoga' }), [ada]);
  const page = await openApp({ user, path: '/profile' });

  await pressButton(page, 'People');
  await expect(page.getByRole('button', { name: 'Ben Both run' })).toBeVisible();
  await pressButton(page, 'Activity: Any activity');
  await page.getByRole('radio', { name: 'Yoga' }).click();
  await expect(page.getByRole('button', { name: 'Connect with Ben' })).toBeHidden();
  await pressButton(page, 'Connect with Ada');
  await expect(page.getByRole('button', { name: 'Requested' })).toBeVisible();
  await page.getByRole('button', { name: 'Ada Likes to do yoga' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw request' })).toBeVisible();

  await addConnection(ada, user);

  await expect(getVisibleText(page, 'Sunrise yoga')).toBeVisible();
  await pressButton(page, 'Message');
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a user declines one request, and accepts another while offline', async ({
  server,
  openApp,
}) => {
  const [user, acceptedUser, declinedUser] = await createUsers(server, 3);
  await addConnection(acceptedUser, user);
  await addConnection(declinedUser, user);
  const page = await openApp({ user, path: '/people' });

  await pressButton(page, 'Requests (2)');
  await page.getByRole('heading', { name: 'Requests' }).waitFor();
  await pressButton(page, 'Decline User 3');
  await answerDialog(page, 'Decline this request?', 'Decline');
  await expect(getVisibleText(page, 'User 3')).toBeHidden();
  await goOffline(page);
  await pressButton(page, 'Accept User 2');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('No requests are waiting')).toBeVisible();
  expect((await user.api.listConnections()).items).toMatchObject([{ id: acceptedUser.id }]);
});

test("a user opens an event's host and removes the connection", async ({ server, openApp }) => {
  const [user, host] = await createUsers(server, 2);
  await connectUsers(host, user);
  const event = await createPublishedEvent(host);
  const page = await openApp({ user, path: `/events/${event.id}` });

  await pressButton(page, 'User 2 Host');
  await pressButton(page, 'Profile options');
  await answerDialog(page, 'Profile options', 'Remove connection');
  await answerDialog(page, 'Remove this connection?', 'Remove');

  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
  expect(await getPerson(host, user)).toMatchObject({ connectionStatus: 'none' });
});
