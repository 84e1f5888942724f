import { afterAll, expect, test } from 'vitest';
import {
  createEventChat,
  createNumberedTexts,
  getUnreadCount,
  listAllTexts,
  markThreadRead,
  seedMessages,
  sendMessage,
} from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { deleteAccount } from '../../support/deletion.ts';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { blockUser } from '../../support/people.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

const NOT_FOUND = { code: 'not-found', message: "This chat isn't available" };

async function listTitles(user) {
  return (await user.api.listThreads()).items.map((thread) => thread.title);
}

test("someone on the waitlist cannot use the event's chat", async () => {
  const { ben, threadId } = await createEventChat(server, { capacity: 1 });
  const params = { id: threadId };

  await expect(ben.api.getThread({ params })).rejects.toMatchObject(NOT_FOUND);
  await expect(ben.api.listMessages({ params })).rejects.toMatchObject(NOT_FOUND);
  await expect(ben.api.listMessageChanges({ params })).rejects.toMatchObject(NOT_FOUND);
  await expect(sendMessage(ben, threadId, 'hi')).rejects.toMatchObject(NOT_FOUND);
});

test('the chat passes with the spot from the person who leaves to the one promoted', async () => {
  const { ada, ben, event } = await createEventChat(server, { capacity: 1 });

  await ada.api.leaveEvent({ params: { id: event.id } });

  expect(await listTitles(ada)).toEqual([]);
  expect(await listTitles(ben)).toEqual(['Park run']);
});

test('a host who also joins has the chat once', async () => {
  const { host, event } = await createEventChat(server);

  await joinInOrder(event, [host]);

  expect((await host.api.listThreads()).items).toMatchObject([{ kind: 'event', refId: event.id }]);
});

test("a community's chat is for its members only", async () => {
  const [first, second, stranger] = await createUsers(server, 3);
  const { id, threadId } = await createCommunity(first, { name: 'Hyde Park Harriers' });
  await joinCommunity({ id }, [second]);

  await sendMessage(first, threadId, 'Welcome');

  expect((await second.api.listThreads()).items).toMatchObject([
    { kind: 'community', title: 'Hyde Park Harriers', lastMessage: { text: 'Welcome' } },
  ]);
  await expect(listAllTexts(stranger, threadId)).rejects.toMatchObject(NOT_FOUND);
});

test('drafts and the later dates of a series add no empty chats to the list', async () => {
  const host = await createUser(server);
  await createDraftEvent(host, { title: 'Draft run' });
  await createPublishedEvent(host, {
    title: 'Weekly run',
    recurrence: { everyWeeks: 1, count: 5 },
  });

  expect(await listTitles(host)).toEqual(['Weekly run']);
});

test('a message moves its thread to the top of the list', async () => {
  const user = await createUser(server);
  const olderCommunity = await createCommunity(user, { name: 'Older' });
  await createCommunity(user, { name: 'Newer' });

  await sendMessage(user, olderCommunity.threadId, 'hi');

  expect(await listTitles(user)).toEqual(['Older', 'Newer']);
});

test('paging returns each thread once', async () => {
  const user = await createUser(server);
  const communities = await Promise.all(Array.from({ length: 25 }, () => createCommunity(user)));

  const firstPage = await user.api.listThreads();
  const lastPage = await user.api.listThreads({ query: { cursor: firstPage.nextCursor } });

  const listedIds = [...firstPage.items, ...lastPage.items].map((thread) => thread.id);
  expect(listedIds.sort()).toEqual(communities.map(({ threadId }) => threadId).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test("the unread count omits my own and a blocked sender's messages", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  await blockUser(ada, host);

  for (const sender of [ada, ben, host]) await sendMessage(sender, threadId, 'hi');

  expect(await getUnreadCount(ada, threadId)).toBe(1);
});

test("the unread count keeps a deleted user's messages", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ben, threadId, createNumberedTexts(2));

  await deleteAccount(server, ben);

  expect(await getUnreadCount(ada, threadId)).toBe(2);
});

test('a read marker at the sync cursor leaves nothing unread', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ben, threadId, createNumberedTexts(2));
  const { syncCursor } = await ada.api.listMessageChanges({ params: { id: threadId } });

  await markThreadRead(ada, threadId, syncCursor);

  expect(await getUnreadCount(ada, threadId)).toBe(0);
});

test("the preview skips a blocked sender's message", async () => {
  const { host, ada, ben, threadId } = await createEventChat(server);
  await blockUser(ada, ben);
  await sendMessage(host, threadId, 'visible');
  await sendMessage(ben, threadId, 'hidden');

  expect((await ada.api.listThreads()).items).toMatchObject([{ lastMessage: { text: 'visible' } }]);
});

test('the unread count stops at 100', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ben, threadId, createNumberedTexts(150));

  expect(await getUnreadCount(ada, threadId)).toBe(100);
});

test('a late read marker does not make messages unread again', async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await seedMessages(server, ben, threadId, createNumberedTexts(3));

  await markThreadRead(ada, threadId, 2);
  await markThreadRead(ada, threadId, 1);

  expect(await getUnreadCount(ada, threadId)).toBe(1);
});

test('a read marker cannot cover messages that are not sent yet', async () => {
  const { ada, ben, threadId } = await createEventChat(server);

  await markThreadRead(ada, threadId, 1000);
  await sendMessage(ben, threadId, 'new');

  expect((await ada.api.listUnreadThreads()).items).toEqual([{ id: threadId, lastSeq: 1 }]);
});

test("an event's chat stays open after the event", async () => {
  const { ada, ben, threadId } = await createEventChat(server);
  await server.db
    .updateTable('events')
    .set({ status: 'completed' })
    .where('threadId', '=', threadId)
    .execute();

  await sendMessage(ada, threadId, 'Thanks all');

  expect(await listAllTexts(ben, threadId)).toEqual(['Thanks all']);
});
