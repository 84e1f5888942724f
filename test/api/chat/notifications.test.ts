import { afterAll, expect, test } from 'vitest';
import {
  createDirectChat,
  createEventChat,
  deleteMessage,
  markThreadRead,
  sendMessage,
} from '../../support/chat.ts';
import { listNotificationsOfKind } from '../../support/notifications.ts';
import { removeConnection } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

function listNotifications(user) {
  return listNotificationsOfKind(user, 'direct-message');
}

test('the recipient of direct messages has one notification, which quotes the newest', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);

  await sendMessage(ada, threadId, 'Run tonight?');
  await sendMessage(ada, threadId, 'At six');

  expect(await listNotifications(ben)).toMatchObject([
    { title: 'Ada', body: 'At six', path: `/chats/with/${ada.id}` },
  ]);
});

test('a repeated request does not notify again', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);
  const message = await sendMessage(ada, threadId, 'Run tonight?');
  const expected = await listNotifications(ben);

  await sendMessage(ada, threadId, 'Run tonight?', message.id);

  expect(await listNotifications(ben)).toEqual(expected);
});

test('a long message is truncated between characters', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);

  await sendMessage(ada, threadId, `${'a'.repeat(139)}🏃🏽‍♀️ and more`);

  expect(await listNotifications(ben)).toMatchObject([{ body: `${'a'.repeat(139)}…` }]);
});

test('reading the chat deletes the notification', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);

  const { seq } = await sendMessage(ada, threadId, 'Run tonight?');
  await markThreadRead(ben, threadId, seq);

  expect(await listNotifications(ben)).toEqual([]);
});

test('deleting the message deletes its notification', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);

  await deleteMessage(ada, await sendMessage(ada, threadId, 'Wrong chat'));

  expect(await listNotifications(ben)).toEqual([]);
});

test.each([
  ['reading', ({ ben }, { threadId, seq }) => markThreadRead(ben, threadId, seq)],
  ['deleting', ({ ada }, message) => deleteMessage(ada, message)],
])('%s an earlier message keeps the notification', async (_description, applyChange) => {
  const chat = await createDirectChat(server);
  const earlierMessage = await sendMessage(chat.ada, chat.threadId, 'Run tonight?');
  await sendMessage(chat.ada, chat.threadId, 'At six');

  await applyChange(chat, earlierMessage);

  expect(await listNotifications(chat.ben)).toMatchObject([{ body: 'At six' }]);
});

test('ending the connection deletes the notification', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);
  await sendMessage(ada, threadId, 'Goodbye');

  await removeConnection(ada, ben);

  expect(await listNotifications(ben)).toEqual([]);
});

test('a muted chat raises no notification', async () => {
  const { ada, ben, threadId } = await createDirectChat(server);
  await ben.api.setThreadMuted({ params: { id: threadId }, body: { isMuted: true } });

  await sendMessage(ada, threadId, 'Run tonight?');

  expect(await listNotifications(ben)).toEqual([]);
});

test("a message in an event's chat notifies nobody", async () => {
  const { ada, ben, threadId } = await createEventChat(server);

  await sendMessage(ada, threadId, 'Morning');

  expect((await ben.api.listNotifications()).items).toEqual([]);
});
