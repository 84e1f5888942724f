import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createEventChat, sendMessage } from '../../support/chat.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import {
  addConnection,
  blockUser,
  connectUsers,
  getPerson,
  unblockUser,
} from '../../support/people.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test('only the blocker finds the block in their list', async () => {
  const [blocker, user] = await createUsers(server, 2);

  await blockUser(blocker, user);
  await blockUser(blocker, user);

  expect((await blocker.api.listBlocks()).items).toEqual([{ id: user.id, displayName: 'User 2' }]);
  expect((await user.api.listBlocks()).items).toEqual([]);
});

test('lifting a block shows the profile again, without the connection', async () => {
  const [blocker, user] = await createUsers(server, 2);
  await connectUsers(blocker, user);
  await blockUser(blocker, user);

  await unblockUser(blocker, user);

  expect(await getPerson(user, blocker)).toMatchObject({ connectionStatus: 'none' });
});

test('the blocked user cannot lift the block', async () => {
  const [blocker, user] = await createUsers(server, 2);
  await blockUser(blocker, user);

  await unblockUser(user, blocker);

  await expect(getPerson(user, blocker)).rejects.toMatchObject({ code: 'not-found' });
});

test('a block removes an open request and its notification', async () => {
  const [blocker, user] = await createUsers(server, 2);
  await addConnection(user, blocker);

  await blockUser(blocker, user);

  expect(await blocker.api.listConnectionRequests()).toMatchObject({ items: [], receivedCount: 0 });
  expect((await blocker.api.listNotifications()).items).toEqual([]);
});

test('blocking oneself or a missing user is refused', async () => {
  const user = await createUser(server);

  await expect(blockUser(user, user)).rejects.toMatchObject({ code: 'invalid-input' });
  await expect(blockUser(user, { id: randomUUID() })).rejects.toMatchObject({ code: 'not-found' });
});

test("an open socket stops delivering the blocked user's messages", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(server.url, threadId, ada);

  await blockUser(ada, ben);
  await sendMessage(ben, threadId, 'From Ben');
  await sendMessage(host, threadId, 'From Hana');

  await expect.poll(socket.listTexts).toEqual(['From Hana']);
});

describe("a host's block", () => {
  test("passes the attendee's spot to the waitlist", async () => {
    const [host, attendee, waitingUser] = await createUsers(server, 3);
    const event = await createPublishedEvent(host, { capacity: 1 });
    await joinInOrder(event, [attendee, waitingUser]);

    await blockUser(host, attendee);

    expect(await waitingUser.api.getRegistration({ params: { id: event.id } })).toMatchObject({
      status: 'going',
      goingCount: 1,
    });
    expect(await listNotificationsOfKind(waitingUser, 'waitlist-promoted')).toHaveLength(1);
  });

  test("closes the attendee's open chat", async () => {
    const { host, ada, threadId } = await createEventChat(server);
    const socket = await openThreadSocket(server.url, threadId, ada);

    await blockUser(host, ada);

    await expect.poll(socket.getCloseCode).toBe(4403);
  });

  test('stops later notices about the event', async () => {
    const { host, ada, event } = await createEventChat(server);

    await blockUser(host, ada);
    await host.api.cancelEvent({ params: { id: event.id }, body: {} });

    expect((await ada.api.listNotifications()).items).toEqual([]);
  });

  test('leaves no spot to a user who joins at the same moment', async () => {
    const [host, ...users] = await createUsers(server, 9);
    const params = { id: (await createPublishedEvent(host)).id };

    await Promise.allSettled(
      users.flatMap((user) => [blockUser(host, user), user.api.joinEvent({ params })]),
    );

    expect(await host.api.getEvent({ params })).toMatchObject({ goingCount: 0 });
  });

  test('once lifted lets the user join again', async () => {
    const { host, ada, event } = await createEventChat(server);
    await blockUser(host, ada);

    await unblockUser(host, ada);

    expect(await ada.api.joinEvent({ params: { id: event.id } })).toMatchObject({
      status: 'going',
    });
  });
});

describe('an attendee who blocks the host', () => {
  test("stays on the host's register", async () => {
    const { host, ada, event } = await createEventChat(server);

    await blockUser(ada, host);

    const { items } = await host.api.listRegistrants({ params: { id: event.id } });
    expect(JSON.stringify(items)).toContain(ada.id);
  });

  test('still gets notices about the event', async () => {
    const { host, ada, event } = await createEventChat(server);

    await blockUser(ada, host);
    await host.api.cancelEvent({ params: { id: event.id }, body: {} });

    expect(await listNotificationsOfKind(ada, 'event-cancelled')).toHaveLength(1);
  });
});
