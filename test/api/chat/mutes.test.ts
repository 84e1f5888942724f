import { afterAll, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

/** A thread with one unread message, which `member` has muted. */
async function createMutedThread() {
  const [owner, member, otherMember] = await createUsers(server, 3);
  const community = await createCommunity(owner);
  await joinCommunity(community, [member, otherMember]);
  const params = { id: community.threadId };
  await member.api.setThreadMuted({ params, body: { isMuted: true } });
  await sendMessage(owner, community.threadId, 'Hello');
  return { member, otherMember, params };
}

test('a muted thread leaves the unread threads of that member only', async () => {
  const { member, otherMember, params } = await createMutedThread();

  expect((await member.api.listUnreadThreads()).items).toEqual([]);
  expect((await otherMember.api.listUnreadThreads()).items).toMatchObject([params]);
});

test('a muted thread still counts its unread messages', async () => {
  const { member, params } = await createMutedThread();

  expect(await member.api.getThread({ params })).toMatchObject({ isMuted: true, unreadCount: 1 });
});

test('unmuting makes the thread unread again', async () => {
  const { member, params } = await createMutedThread();

  await member.api.setThreadMuted({ params, body: { isMuted: false } });

  expect((await member.api.listUnreadThreads()).items).toMatchObject([params]);
});

test('an unmute that arrives after the mute that replaced it changes nothing', async () => {
  const { member, params } = await createMutedThread();
  const setMuted = (isMuted, idempotencyKey) =>
    member.api.setThreadMuted({ params, body: { isMuted } }, { idempotencyKey });
  await setMuted(true, 'mute-key,unmute-key');

  expect(await setMuted(false, 'unmute-key')).toMatchObject({ isMuted: true });
});
