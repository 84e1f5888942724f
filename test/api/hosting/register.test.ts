import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { listAllTexts, sendMessage } from '../../support/chat.ts';
import { createPublishedEvent } from '../../support/events.ts';
import {
  createHostedEvent,
  createNumberedNames,
  seedRegistrants,
  setCheckIn,
} from '../../support/hosting.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { blockUser } from '../../support/people.ts';
import { openSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

/** Each name with its waitlist position, or its status when it is not waiting. */
async function listStandings(host, params) {
  const { items } = await host.api.listRegistrants({ params });
  return items.map((item) => [item.displayName, item.waitlistPosition ?? item.status]);
}

function removeUser(host, event, user) {
  return host.api.removeRegistrant({ params: { id: event.id, userId: user.id } });
}

function readmitUser(host, event, user) {
  return host.api.readmitRegistrant({ params: { id: event.id, userId: user.id } });
}

function messageAll(host, event, text, messageId = randomUUID()) {
  return host.api.messageRegistrants({ params: { id: event.id, messageId }, body: { text } });
}

test("the dashboard has the counts of the host's own events only", async () => {
  const { host, event, users } = await createHostedEvent(server, { capacity: 2, userCount: 3 });
  await setCheckIn(host, event, users[0]);
  await host.api.joinEvent({ params: { id: (await createPublishedEvent(users[0])).id } });

  expect((await host.api.listHostedEvents()).items).toMatchObject([
    { event: { id: event.id, goingCount: 2, waitlistCount: 1 }, checkedInCount: 1 },
  ]);
});

test.each([
  ['a join', async ({ params }) => (await createUser(server)).api.joinEvent({ params })],
  ['a leave', ({ users, params }) => users[0].api.leaveEvent({ params })],
  ['a check-in', ({ host, event, users }) => setCheckIn(host, event, users[0])],
])("%s is signalled on the host's socket", async (_name, applyChange) => {
  const hostedEvent = await createHostedEvent(server, { userCount: 1 });
  const socket = await openSocket(server.url, '/ws/me', hostedEvent.host);

  await applyChange(hostedEvent);

  await expect
    .poll(() => socket.listFrames('changed'))
    .toContainEqual({ type: 'changed', topic: 'hosting' });
});

test('the register pages without gaps, with everyone going on its first page', async () => {
  const { host, event, params } = await createHostedEvent(server, { capacity: 500, userCount: 0 });
  await seedRegistrants(server, event, createNumberedNames(502), 'waitlist');
  await seedRegistrants(server, event, createNumberedNames(500));

  const { items, nextCursor: cursor } = await host.api.listRegistrants({ params });
  const lastPage = await host.api.listRegistrants({ params, query: { cursor } });

  expect(items.filter((item) => item.status === 'going')).toHaveLength(500);
  expect(lastPage.items.map((item) => item.waitlistPosition)).toEqual([501, 502]);
});

test('the register includes an attendee who blocked the host', async () => {
  const { host, users, params } = await createHostedEvent(server, { userCount: 1 });
  await blockUser(users[0], host);

  expect(await listStandings(host, params)).toEqual([['User 1', 'going']]);
});

test("an attendee can use none of the host's tools", async () => {
  const { event, users, params } = await createHostedEvent(server, { userCount: 2 });
  const [attendee, other] = users;

  const outcomes = await Promise.allSettled([
    attendee.api.listRegistrants({ params }),
    setCheckIn(attendee, event, attendee),
    removeUser(attendee, event, other),
    readmitUser(attendee, event, other),
    messageAll(attendee, event, 'Hello'),
    attendee.api.inviteConnections({ params, body: { userIds: [other.id] } }),
    attendee.api.withdrawInvitation({ params: { ...params, userId: other.id } }),
  ]);

  for (const { reason } of outcomes) expect(reason.message).toBe('Only the host can do that');
});

test('someone on the waitlist cannot be checked in', async () => {
  const { host, event, users } = await createHostedEvent(server, { capacity: 1, userCount: 2 });

  await expect(setCheckIn(host, event, users[1])).rejects.toMatchObject({ code: 'conflict' });
});

test("a removed attendee's spot goes to the waitlist, not to a newcomer", async () => {
  const { host, event, users, params } = await createHostedEvent(server, {
    capacity: 2,
    userCount: 3,
  });

  await removeUser(host, event, users[0]);
  await (await createUser(server, { displayName: 'User 4' })).api.joinEvent({ params });

  expect(await listStandings(host, params)).toEqual([
    ['User 2', 'going'],
    ['User 3', 'going'],
    ['User 4', 1],
    ['User 1', 'removed'],
  ]);
});

test('a removed person can neither rejoin nor use the chat', async () => {
  const { host, event, users, params } = await createHostedEvent(server, { userCount: 1 });

  await removeUser(host, event, users[0]);

  await expect(users[0].api.joinEvent({ params })).rejects.toMatchObject({ code: 'forbidden' });
  await expect(sendMessage(users[0], event.threadId, 'Hi')).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a removed person is told once, and gets no later notices', async () => {
  const { host, event, users, params } = await createHostedEvent(server, { userCount: 1 });

  await removeUser(host, event, users[0]);
  await removeUser(host, event, users[0]);
  await messageAll(host, event, 'Meet at the gate');
  await host.api.cancelEvent({ params, body: {} });

  expect((await users[0].api.listNotifications()).items).toMatchObject([{ kind: 'event-removal' }]);
});

test('readmission gives back a spot that is still free', async () => {
  const { host, event, users } = await createHostedEvent(server, { userCount: 1 });
  await removeUser(host, event, users[0]);

  expect(await readmitUser(host, event, users[0])).toMatchObject({ status: 'going' });
});

test('readmission to a full event goes to the back of the waitlist', async () => {
  const { host, event, users } = await createHostedEvent(server, { capacity: 1, userCount: 3 });
  await removeUser(host, event, users[0]);

  expect(await readmitUser(host, event, users[0])).toMatchObject({ waitlistPosition: 2 });
});

test('readmission cannot register someone who was never removed', async () => {
  const { host, event } = await createHostedEvent(server, { userCount: 0 });

  expect(await readmitUser(host, event, await createUser(server))).toMatchObject({
    status: 'none',
  });
});

test('readmission does not sign up someone who had left before the removal', async () => {
  const { host, event, users } = await createHostedEvent(server, { userCount: 1 });
  await users[0].api.leaveEvent({ params: event });
  await removeUser(host, event, users[0]);

  expect(await readmitUser(host, event, users[0])).toMatchObject({ status: 'left' });
});

test('readmission gives someone who was only invited their invitation back', async () => {
  const [host, guest] = await createUsers(server, 2);
  const event = await createPublishedEvent(host, { visibility: 'invite' });
  await guest.api.acceptInviteLink({ params: await host.api.createInviteLink({ params: event }) });
  await removeUser(host, event, guest);

  expect(await readmitUser(host, event, guest)).toMatchObject({ status: 'invited' });
});

test('readmission gives back a spot after a repeated removal', async () => {
  const { host, event, users } = await createHostedEvent(server, { userCount: 1 });
  await removeUser(host, event, users[0]);
  await removeUser(host, event, users[0]);

  expect(await readmitUser(host, event, users[0])).toMatchObject({ status: 'going' });
});

test('a block prevents readmission', async () => {
  const { host, event, users } = await createHostedEvent(server, { userCount: 1 });
  await removeUser(host, event, users[0]);
  await blockUser(users[0], host);

  await expect(readmitUser(host, event, users[0])).rejects.toMatchObject({ code: 'forbidden' });
});

test('message all reaches the chat, those going and the waitlist, once when repeated', async () => {
  const { host, event, users } = await createHostedEvent(server, { capacity: 1, userCount: 2 });
  const messageId = randomUUID();

  await messageAll(host, event, 'Meet at the gate', messageId);
  await messageAll(host, event, 'Meet at the gate', messageId);

  expect(await listAllTexts(users[0], event.threadId)).toEqual(['Meet at the gate']);
  for (const user of users) {
    expect(await listNotificationsOfKind(user, 'host-message')).toMatchObject([
      { body: 'Meet at the gate' },
    ]);
  }
});
