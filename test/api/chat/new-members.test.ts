import { afterAll, expect, test } from 'vitest';
import { createEventChat, getUnreadCount, sendMessage } from '../../support/chat.ts';
import { createClub, setRole } from '../../support/clubs.ts';
import { joinCommunity } from '../../support/communities.ts';
import { joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

test("a new member's unread count starts when they join the community", async () => {
  const { owner, community } = await createClub(server, 0);
  const newcomer = await createUser(server);
  await sendMessage(owner, community.threadId, 'before');

  await joinCommunity(community, [newcomer]);
  await sendMessage(owner, community.threadId, 'after');

  expect(await getUnreadCount(newcomer, community.threadId)).toBe(1);
});

test("an event's earlier messages are not unread for someone who joins it", async () => {
  const { host, event, threadId } = await createEventChat(server);
  const newcomer = await createUser(server);
  await sendMessage(host, threadId, 'before');

  await joinInOrder(event, [newcomer]);

  expect(await getUnreadCount(newcomer, threadId)).toBe(0);
});

test('messages from the time on the waitlist are not unread after a promotion', async () => {
  const { host, ada, ben, event, threadId } = await createEventChat(server, { capacity: 1 });
  await sendMessage(host, threadId, 'before');

  await ada.api.leaveEvent({ params: event });

  expect(await getUnreadCount(ben, threadId)).toBe(0);
});

test("a new co-host has nothing unread in the chats of the community's events", async () => {
  const { owner, community, members, publishEvent } = await createClub(server);
  await sendMessage(owner, (await publishEvent()).threadId, 'before');

  await setRole(owner, community, members[0], 'host');

  expect((await members[0].api.listUnreadThreads()).items).toEqual([]);
});

test('a host who joins their own event keeps their unread messages', async () => {
  const { host, ada, event, threadId } = await createEventChat(server);
  await sendMessage(ada, threadId, 'before');

  await joinInOrder(event, [host]);

  expect(await getUnreadCount(host, threadId)).toBe(1);
});
