import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { listAllItems } from '../../support/paging.ts';
import {
  addConnection,
  blockUser,
  connectUsers,
  getPerson,
  removeConnection,
  unblockUser,
} from '../../support/people.ts';
import { openSocket, openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

let sender;
let recipient;
beforeEach(async () => {
  [sender, recipient] = await createUsers(server, 2);
});

/** The status that the sender sees, and the status that the recipient sees. */
async function getStatuses() {
  const people = await Promise.all([getPerson(sender, recipient), getPerson(recipient, sender)]);
  return people.map((person) => person.connectionStatus);
}

test('a request shows on both sides', async () => {
  expect(await addConnection(sender, recipient)).toEqual({ status: 'requested' });
  expect(await getStatuses()).toEqual(['requested', 'received']);
});

test('a repeated request notifies once', async () => {
  await addConnection(sender, recipient);
  await addConnection(sender, recipient);

  expect(await listNotificationsOfKind(recipient, 'connection-requested')).toMatchObject([
    { title: 'User 1 wants to connect', path: `/people/${sender.id}` },
  ]);
});

test("a request reaches the recipient's open app", async () => {
  const socket = await openSocket(server.url, '/ws/me', recipient);

  await addConnection(sender, recipient);

  await expect
    .poll(() => socket.listFrames('changed').map(({ topic }) => topic))
    .toContain('people');
});

test('accepting connects both and notifies the sender', async () => {
  await connectUsers(sender, recipient);

  expect(await getStatuses()).toEqual(['connected', 'connected']);
  expect(await listNotificationsOfKind(sender, 'connection-accepted')).toHaveLength(1);
});

test('simultaneous crossed requests make one connection', async () => {
  await Promise.all([addConnection(sender, recipient), addConnection(recipient, sender)]);

  expect(await getStatuses()).toEqual(['connected', 'connected']);
  expect((await sender.api.getMyStats()).counters.connections).toBe(1);
});

test('withdrawing removes the request and its notification', async () => {
  await addConnection(sender, recipient);

  await removeConnection(sender, recipient);

  expect(await getStatuses()).toEqual(['none', 'none']);
  expect((await recipient.api.listNotifications()).items).toEqual([]);
});

test('removing a connection ends it for both, and closes their open chat', async () => {
  await connectUsers(sender, recipient);
  const thread = await sender.api.openDirectThread({ params: { userId: recipient.id } });
  const socket = await openThreadSocket(server.url, thread.id, sender);

  await removeConnection(recipient, sender);

  expect(await getStatuses()).toEqual(['none', 'none']);
  await expect.poll(socket.getCloseCode).toBe(4403);
});

test('a replayed request does not undo a later withdrawal', async () => {
  const request = [{ params: { userId: recipient.id } }, { idempotencyKey: randomUUID() }];
  await sender.api.addConnection(...request);
  await removeConnection(sender, recipient);

  expect(await sender.api.addConnection(...request)).toEqual({ status: 'none' });
});

describe('after a decline', () => {
  beforeEach(async () => {
    await addConnection(sender, recipient);
    await removeConnection(recipient, sender);
  });

  test('the sender still sees an open request, and is not notified', async () => {
    expect(await getStatuses()).toEqual(['requested', 'none']);
    expect((await sender.api.listConnectionRequests()).items).toHaveLength(1);
    expect((await sender.api.listNotifications()).items).toEqual([]);
  });

  test('withdrawing and asking again look normal, but reach no one', async () => {
    expect(await removeConnection(sender, recipient)).toEqual({ status: 'none' });
    await addConnection(sender, recipient);

    expect(await getStatuses()).toEqual(['requested', 'none']);
    expect((await recipient.api.listNotifications()).items).toEqual([]);
  });

  test('blocking and unblocking does not let the sender ask again', async () => {
    await blockUser(sender, recipient);
    await unblockUser(sender, recipient);

    await addConnection(sender, recipient);

    expect(await getStatuses()).toEqual(['requested', 'none']);
  });

  test('the recipient can still connect', async () => {
    expect(await addConnection(recipient, sender)).toEqual({ status: 'connected' });
  });

  test("the recipient needs the sender's consent once the request is withdrawn", async () => {
    await removeConnection(sender, recipient);

    expect(await addConnection(recipient, sender)).toEqual({ status: 'requested' });
    expect(await addConnection(sender, recipient)).toEqual({ status: 'connected' });
  });

  test('two users who declined each other and both ask again are connected', async () => {
    await removeConnection(sender, recipient);
    await addConnection(recipient, sender);
    await removeConnection(sender, recipient);

    expect(await addConnection(sender, recipient)).toEqual({ status: 'connected' });
  });
});

test('a fourth request to one person in a week is refused', async () => {
  for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
    await addConnection(sender, recipient);
    await removeConnection(sender, recipient);
  }

  await expect(addConnection(sender, recipient)).rejects.toMatchObject({ code: 'rate-limited' });
});

test('the 101st request in a day is refused', async () => {
  await addConnection(sender, await createUser(server));
  await server.db
    .updateTable('rateLimitCounters')
    .set({ usedCount: 100 })
    .where('key', '=', sender.id)
    .execute();

  await expect(addConnection(sender, recipient)).rejects.toThrow('The limit is 100 in 1 day');
});

test('a request to oneself is refused', async () => {
  await expect(addConnection(sender, sender)).rejects.toMatchObject({ code: 'invalid-input' });
});

test('requests page with the received ones first', async () => {
  const others = await createUsers(server, 21);
  await Promise.all(others.map((user) => addConnection(user, sender)));
  await addConnection(sender, recipient);

  const requests = await listAllItems(sender.api.listConnectionRequests);

  expect(requests.map((person) => person.connectionStatus)).toEqual([
    ...others.map(() => 'received'),
    'requested',
  ]);
  expect((await sender.api.listConnectionRequests()).receivedCount).toBe(21);
});

test('connections page by name, ignoring case and accents', async () => {
  const names = [...'aBcDÉfGhIjKlMnOpQrStÜv'];
  const others = await Promise.all(names.map((displayName) => createUser(server, { displayName })));
  await Promise.all(others.map((user) => connectUsers(user, sender)));

  const connections = await listAllItems(sender.api.listConnections);

  expect(connections.map((person) => person.displayName)).toEqual(names);
});

test('a search finds an undiscoverable connection', async () => {
  const friend = await createUser(server, { displayName: 'Ada King', isDiscoverable: false });
  await connectUsers(sender, friend);
  await connectUsers(sender, recipient);

  const { items } = await sender.api.listConnections({ query: { q: 'kin' } });

  expect(items).toMatchObject([{ id: friend.id }]);
});
