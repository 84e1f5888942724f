import { randomUUID } from 'node:crypto';
import { createSystemContext } from '@turnout/server/core/context.ts';
import { appendMessages } from '@turnout/server/features/chat/append.ts';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../dev/support/server-process.ts';
import {
  createEventChat,
  createNumberedTexts,
  listAllTexts,
  sendMessage,
} from '../../support/chat.ts';
import { blockUser } from '../../support/people.ts';
import { openSocket, openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

// Every user's `api` calls `server`, so a socket to `secondProcess` learns of changes over the bus.
const server = await startTestServer();
const secondProcess = await startServerProcess(server.environment);
afterAll(async () => {
  await secondProcess.stop();
  await server.close();
});

/** Commits a message as a process does that dies before it can signal. */
function storeWithoutSignal(sender, threadId, text) {
  const ctx = { ...createSystemContext(server.services), runAfterCommit: () => {} };
  return appendMessages(ctx, threadId, 'user', [{ id: randomUUID(), senderId: sender.id, text }]);
}

test('simultaneous messages through both processes reach every socket in the stored order', async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const sockets = await Promise.all(
    [host, ada, ben].flatMap((user) =>
      [server, secondProcess].map(({ url }) => openThreadSocket(url, threadId, user)),
    ),
  );

  for (const [index, text] of createNumberedTexts(60).entries()) {
    sockets[index % sockets.length].sendFrame({ type: 'msg', text });
  }

  await expect.poll(sockets[0].listTexts).toHaveLength(60);
  const storedTexts = await listAllTexts(host, threadId);
  for (const socket of sockets) await expect.poll(socket.listTexts).toEqual(storedTexts);
});

test("a message is signalled on a member's /ws/me, and not on a stranger's", async () => {
  const { host, ada, threadId } = await createEventChat(server);
  const strangerSocket = await openSocket(secondProcess.url, '/ws/me', await createUser(server));
  const memberSocket = await openSocket(secondProcess.url, '/ws/me', host);

  await sendMessage(ada, threadId, 'hello');

  await expect
    .poll(() => memberSocket.listFrames('changed'))
    .toContainEqual({ type: 'changed', topic: 'threads' });
  expect(strangerSocket.listFrames('changed')).toEqual([]);
});

test('a signal to more users than one NOTIFY can hold reaches the last of them', async () => {
  const user = await createUser(server);
  const socket = await openSocket(secondProcess.url, '/ws/me', user);
  const otherIds = Array.from({ length: 1000 }, () => randomUUID());

  server.services.bus.publish('user:notifications', [...otherIds, user.id]);

  await expect.poll(() => socket.listFrames('changed')).toMatchObject([{ topic: 'notifications' }]);
});

test('leaving the event closes the socket with 4403', async () => {
  const { ada, event, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(secondProcess.url, threadId, ada);

  await ada.api.leaveEvent({ params: { id: event.id } });

  await expect.poll(socket.getCloseCode).toBe(4403);
});

test("signing out closes the session's sockets with 4401", async () => {
  const user = await createUser(server);
  const socket = await openSocket(secondProcess.url, '/ws/me', user);

  await user.api.signOut();

  await expect.poll(socket.getCloseCode).toBe(4401);
});

test("a block stops the blocked user's messages on a socket that is already open", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(secondProcess.url, threadId, ada);

  await blockUser(ada, ben);
  await expect.poll(() => socket.listFrames('ready')).toHaveLength(2);
  await sendMessage(ben, threadId, 'hidden');
  await sendMessage(host, threadId, 'visible');

  await expect.poll(socket.listTexts).toEqual(['visible']);
});

test('a message sent while the bus connections are cut is delivered', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(secondProcess.url, threadId, ben);

  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'turnout-bus'
  `.execute(server.db);
  await sendMessage(ada, threadId, 'during the outage');

  expect(rows).toHaveLength(2);
  await expect.poll(socket.listTexts).toEqual(['during the outage']);
});

test('sockets catch up when a process dies between its commit and its signal', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const killedProcess = await startServerProcess(server.environment);
  onTestFinished(() => killedProcess.stop());
  const threadSocket = await openThreadSocket(server.url, threadId, ben);
  const userSocket = await openSocket(server.url, '/ws/me', ben);

  await storeWithoutSignal(ada, threadId, 'last words');
  await killedProcess.stop('SIGKILL');

  await expect.poll(threadSocket.listTexts).toEqual(['last words']);
  await expect.poll(() => userSocket.listFrames('ready').length).toBeGreaterThan(1);
});

test('a relayed message is delivered after an earlier one whose signal was lost', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(secondProcess.url, threadId, ben);

  await storeWithoutSignal(ada, threadId, 'first');
  await sendMessage(ada, threadId, 'second');

  await expect.poll(socket.listTexts).toEqual(['first', 'second']);
});
