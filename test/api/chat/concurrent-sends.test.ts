import { randomUUID } from 'node:crypto';
import { createMessageSender } from '@turnout/server/features/chat/send.ts';
import { afterAll, expect, test } from 'vitest';
import {
  createDirectChat,
  createEventChat,
  listAllMessages,
  listAllTexts,
  sendMessage,
} from '../../support/chat.ts';
import { createCommunity } from '../../support/communities.ts';
import { countBlockedQueries } from '../../support/database-locks.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

async function lockThread(threadId) {
  const lockHolder = await server.db.startTransaction().execute();
  await lockHolder
    .selectFrom('threads')
    .select('id')
    .where('id', '=', threadId)
    .forUpdate()
    .execute();
  return lockHolder;
}

/** Sends each request as another process would, and makes all of them wait for the thread's lock. */
async function sendBehindLock(threadId, requests) {
  const lockHolder = await lockThread(threadId);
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

test("a sender who waits for one thread's lock can write to another thread", async () => {
  const { ada, threadId } = await createEventChat(server);
  const community = await createCommunity(ada);
  const lockHolder = await lockThread(threadId);
  const waitingSend = sendMessage(ada, threadId, 'waiting');
  await expect.poll(() => countBlockedQueries(server)).toBe(1);

  const message = await sendMessage(ada, community.threadId, 'meanwhile');
  await lockHolder.commit().execute();
  await waitingSend;

  expect(message).toMatchObject({ text: 'meanwhile' });
});

test('a message to a thread that does not exist is refused', async () => {
  const { ada } = await createEventChat(server);
  const request = { id: randomUUID(), senderId: ada.id, text: 'here' };

  await expect(createMessageSender(server.services)(randomUUID(), request)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a message to a thread that is deleted while it waits is refused', async () => {
  const { ada, threadId } = await createDirectChat(server);
  const deletion = await server.db.startTransaction().execute();
  await deletion.deleteFrom('threads').where('id', '=', threadId).execute();

  const outcome = sendMessage(ada, threadId, 'here').catch((error) => error);
  await expect.poll(() => countBlockedQueries(server)).toBe(1);
  await deletion.commit().execute();

  expect(await outcome).toMatchObject({ code: 'not-found' });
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
