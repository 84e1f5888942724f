import { afterAll, expect, test } from 'vitest';
import { listAllTexts, sendMessage } from '../../support/chat.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { addConnection, blockUser, connectUsers, removeConnection } from '../../support/people.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const FORBIDDEN = { code: 'forbidden' };

function openDirectThread(user, peer) {
  return user.api.openDirectThread({ params: { userId: peer.id } });
}

async function createConnectedUsers() {
  const [user, peer] = await createUsers(server, 2);
  await connectUsers(user, peer);
  return { user, peer };
}

async function createHostAndStranger(eventFields) {
  const [host, stranger] = await createUsers(server, 2);
  return { host, stranger, event: await createPublishedEvent(host, eventFields) };
}

test('two connections who open their chat at once share one thread', async () => {
  const { user, peer } = await createConnectedUsers();

  const [ownView, peerView] = await Promise.all([
    openDirectThread(user, peer),
    openDirectThread(peer, user),
  ]);

  expect(ownView).toMatchObject({ id: peerView.id, kind: 'direct', title: peer.displayName });
});

test('a pending connection request does not allow a chat', async () => {
  const [user, peer] = await createUsers(server, 2);
  await addConnection(user, peer);

  await expect(openDirectThread(user, peer)).rejects.toMatchObject(FORBIDDEN);
});

test('a chat is not listed until it has a message', async () => {
  const { user, peer } = await createConnectedUsers();

  await openDirectThread(user, peer);

  expect((await peer.api.listThreads()).items).toEqual([]);
});

test('removing the connection ends access to the chat', async () => {
  const { user, peer } = await createConnectedUsers();
  const thread = await openDirectThread(user, peer);

  await removeConnection(user, peer);

  await expect(listAllTexts(peer, thread.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('a chat stays readable, but not writable, after the other account is deleted', async () => {
  const { user, peer } = await createConnectedUsers();
  const thread = await openDirectThread(user, peer);
  await sendMessage(peer, thread.id, 'Goodbye');

  await deleteAccount(server, peer);

  expect((await user.api.listThreads()).items).toMatchObject([
    { title: 'Deleted user', canWrite: false, lastMessage: { text: 'Goodbye', sender: null } },
  ]);
});

test('a stranger can ask the host of an upcoming event, and the host can answer', async () => {
  const { host, stranger } = await createHostAndStranger();

  const thread = await openDirectThread(stranger, host);
  await sendMessage(stranger, thread.id, 'Is there parking?');
  await sendMessage(host, thread.id, 'Yes');

  expect(await listAllTexts(stranger, thread.id)).toEqual(['Is there parking?', 'Yes']);
});

test('a host cannot start a chat with a stranger', async () => {
  const { host, stranger } = await createHostAndStranger();

  await expect(openDirectThread(host, stranger)).rejects.toMatchObject(FORBIDDEN);
});

test('a host cannot start a chat with themselves', async () => {
  const { host } = await createHostAndStranger();

  await expect(openDirectThread(host, host)).rejects.toMatchObject(FORBIDDEN);
});

test('the host of an event that I cannot see cannot be asked', async () => {
  const { host, stranger } = await createHostAndStranger({ visibility: 'invite' });

  await expect(openDirectThread(stranger, host)).rejects.toMatchObject(FORBIDDEN);
});

test('a chat with a host becomes read-only once they have no upcoming event', async () => {
  const { host, stranger, event } = await createHostAndStranger();
  const thread = await openDirectThread(stranger, host);
  await sendMessage(stranger, thread.id, 'Is there parking?');

  await host.api.cancelEvent({ params: { id: event.id }, body: {} });

  await expect(sendMessage(stranger, thread.id, 'Hello?')).rejects.toMatchObject(FORBIDDEN);
  expect(await listAllTexts(stranger, thread.id)).toEqual(['Is there parking?']);
});

test('a block closes the open chat, and prevents opening it again', async () => {
  const { host, stranger } = await createHostAndStranger();
  const thread = await openDirectThread(stranger, host);
  await sendMessage(stranger, thread.id, 'Hello');
  const socket = await openThreadSocket(server.url, thread.id, stranger);

  await blockUser(host, stranger);

  await expect.poll(socket.getCloseCode).toBe(4403);
  await expect(openDirectThread(stranger, host)).rejects.toMatchObject(FORBIDDEN);
});
