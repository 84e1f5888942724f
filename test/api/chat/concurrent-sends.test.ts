import { randomUUID } from 'node:crypto';
import { createMessageSender } from '@turnout/server/features/chat/send.ts';
import { afterAll, expect, test } from 'vitest';
import { createEventChat, listAllMessages, listAllTexts, sendMessage } from '../../support/chat.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

/** Sends each request as another process would, and makes all of them wait for the thread's lock. */
async function sendBehindLock(threadId, requests) {
  const lockHolder = await server.db.startTransaction().execute();
  await lockHolder
    .selectFrom('threads')
    .select('id')
    .where('id', '=', threadId)
    .forUpdate()
    .execute();
  const outcomes = Promise.all(
    requests.map((request) => createMessageSender(server.services)(threadId, request)),
  );
  await expect.poll(() => countBlockedQueries(server)).toBe(requests.length);
  await lockHolder.commit().execute();
  return outcomes;
}

test("messages that waited for the thread's lock take consecutive numbers", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);

  await sendBehindLock(
    threadId,
    [host, ada, ben].map(({ id }) => ({ id: randomUUID(), senderId: id, text: 'here' })),
  );

  expect((await listAllMessages(host, threadId)).map(({ seq }) => seq)).toEqual([1, 2, 3]);
});

test('a message that two processes send at once is stored by one and a repeat for the other', async () => {
  const { ada, threadId } = await createEventChat(server);
  const request = { id: randomUUID(), senderId: ada.id, text: 'here' };

  const outcomes = await sendBehindLock(threadId, [request, request]);

  expect(outcomes.toSorted()).toEqual(['repeated', 'stored']);
});

test('a number that a simultaneous repeat leaves unused delays no later message', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  const socket = await openThreadSocket(server.url, threadId, ben);
  const request = { id: randomUUID(), senderId: ada.id, text: 'first' };
  await sendBehindLock(threadId, [request, request]);

  await sendMessage(ada, threadId, 'second');

  await expect.poll(socket.listTexts).toEqual(['first', 'second']);
});

test('a message to a thread that does not exist is refused', async () => {
  const { ada } = await createEventChat(server);
  const request = { id: randomUUID(), senderId: ada.id, text: 'here' };

  await expect(createMessageSender(server.services)(randomUUID(), request)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("a sender who is deleted in the middle of a batch fails no other sender's message", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  const sendInBatch = createMessageSender(server.services);
  const deletion = await server.db.startTransaction().execute();
  await deletion.deleteFrom('users').where('id', '=', ben.id).execute();

  // The first message runs alone, and the other three share the next batch.
  const outcomes = Promise.allSettled(
    [host, ada, ben, host].map(({ id, displayName }) =>
      sendInBatch(threadId, { id: randomUUID(), senderId: id, text: displayName }),
    ),
  );
  await expect.poll(() => countBlockedQueries(server)).toBe(1);
  await deletion.commit().execute();
  await outcomes;

  expect(await listAllTexts(host, threadId)).toEqual(['Hana', 'Ada', 'Hana']);
});

test('a repeated message in a batch leaves no gap in the numbers', async () => {
  const { ada, threadId } = await createEventChat(server);
  const sendInBatch = createMessageSender(server.services);
  const repeatedId = randomUUID();

  // The first message runs alone, and the other two share the next batch.
  await Promise.all(
    [repeatedId, repeatedId, randomUUID()].map((id) =>
      sendInBatch(threadId, { id, senderId: ada.id, text: 'here' }),
    ),
  );

  expect((await listAllMessages(ada, threadId)).map(({ seq }) => seq)).toEqual([1, 2]);
});
