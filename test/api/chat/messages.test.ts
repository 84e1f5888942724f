import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  createEventChat,
  createNumberedTexts,
  listAllMessages,
  listAllTexts,
  seedMessages,
  sendMessage,
} from '../../support/chat.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { blockUser } from '../../support/people.ts';
import { setRateLimitUsage } from '../../support/rate-limits.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

function listChanges(reader, threadId, { syncCursor, blocksHash } = {}) {
  return reader.api.listMessageChanges({
    params: { id: threadId },
    query: { after: syncCursor, blocksHash },
  });
}

test('a repeated id stores one message, and the same text under a new id stores another', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const [firstId, secondId] = [randomUUID(), randomUUID()];

  await Promise.all([1, 2, 3].map(() => sendMessage(ada, threadId, 'here', firstId)));
  await sendMessage(ada, threadId, 'here', secondId);

  expect(await listAllMessages(ben, threadId)).toMatchObject([
    { id: firstId, seq: 1 },
    { id: secondId, seq: 2 },
  ]);
});

test("the id of someone else's message is refused", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const { id } = await sendMessage(ada, threadId, 'mine');

  await expect(sendMessage(ben, threadId, 'also mine', id)).rejects.toMatchObject({
    code: 'id-taken',
  });
});

test('the id of a message in another thread is refused', async () => {
  const [first, second] = [await createEventChat(server), await createEventChat(server)];
  const { id } = await sendMessage(first.ada, first.threadId, 'private');

  await expect(sendMessage(second.ada, second.threadId, 'hello', id)).rejects.toMatchObject({
    code: 'id-taken',
  });
});

test('a replay after leaving the event reports the stored message', async () => {
  const { ada, event, threadId } = await createEventChat(server);
  const message = await sendMessage(ada, threadId, "Sorry, I can't come");
  await ada.api.leaveEvent({ params: { id: event.id } });

  expect(await sendMessage(ada, threadId, message.text, message.id)).toEqual(message);
});

test('a refusal does not affect the messages that are sent at the same moment', async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const senders = [host, ada, await createUser(server), ben];

  const results = await Promise.allSettled(
    senders.map((sender) => sendMessage(sender, threadId, 'hi')),
  );

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test.each([
  [' \n', 'Write a message or add a photo'],
  ['x'.repeat(2001), 'A message can have at most 2000 characters'],
])('invalid text %# is refused', async (text, message) => {
  const { ada, threadId } = await createEventChat(server);

  await expect(sendMessage(ada, threadId, text)).rejects.toMatchObject({
    code: 'invalid-input',
    message,
  });
});

test('a sender at the rate limit is refused, and others are not', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ada, threadId, 'first');
  await setRateLimitUsage(server, ada, 1000);

  await expect(sendMessage(ada, threadId, 'hi')).rejects.toMatchObject({
    code: 'rate-limited',
    message: 'Too many messages. The limit is 1000 in 5 minutes. Try again later.',
  });
  expect(await sendMessage(ben, threadId, 'hi')).toMatchObject({ seq: 2 });
});

test('paging returns a long history once and in order', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const texts = createNumberedTexts(100);
  await seedMessages(server, ada, threadId, texts);

  expect(await listAllTexts(ben, threadId)).toEqual(texts);
});

test('a block hides messages in both directions', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await sendMessage(ada, threadId, 'from Ada');
  await sendMessage(ben, threadId, 'from Ben');

  await blockUser(ada, ben);

  expect(await listAllTexts(ada, threadId)).toEqual(['from Ada']);
  expect(await listAllTexts(ben, threadId)).toEqual(['from Ben']);
});

test("an attendee cannot delete another attendee's message", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const { id: messageId } = await sendMessage(ada, threadId, 'mine');

  await expect(
    ben.api.deleteMessage({ params: { id: threadId, messageId } }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a deletion is reported after the cursor, with the message in its old position', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const { id: messageId } = await sendMessage(ada, threadId, 'oops');
  await sendMessage(ada, threadId, 'later');
  const position = await listChanges(ben, threadId);

  await ada.api.deleteMessage({ params: { id: threadId, messageId } });

  expect(await listChanges(ben, threadId, position)).toMatchObject({
    items: [{ id: messageId, seq: 1, changedSeq: 3, isDeleted: true, text: '' }],
    syncCursor: 3,
    snapshot: null,
  });
});

test('anonymised messages are reported after the cursor', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ada, threadId, ['one', 'two']);
  const position = await listChanges(ben, threadId);

  await deleteAccount(server, ada);

  expect((await listChanges(ben, threadId, position)).items).toMatchObject([
    { text: 'one', senderId: null, sender: null },
    { text: 'two', senderId: null, sender: null },
  ]);
});

test("the cursor moves past a blocked sender's messages", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await blockUser(ada, ben);
  const position = await listChanges(ada, threadId);

  await sendMessage(ben, threadId, 'hidden');

  expect(await listChanges(ada, threadId, position)).toMatchObject({ items: [], syncCursor: 1 });
});

test('a client that is far behind receives the newest page', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const position = await listChanges(ben, threadId);
  await seedMessages(server, ada, threadId, createNumberedTexts(201));

  const changes = await listChanges(ben, threadId, position);

  expect(changes).toMatchObject({ syncCursor: 201, snapshot: { hasOlder: true } });
  expect(changes.items).toHaveLength(50);
});
