import { afterAll, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { createClub } from '../../support/clubs.ts';
import { blockUser } from '../../support/people.ts';
import { createComment, createPost } from '../../support/posts.ts';
import { openThreadSocket } from '../../support/sockets.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(server.close);

async function listMessageTexts(reader, threadId) {
  const { items } = await reader.api.listMessages({ params: { id: threadId } });
  return items.map((message) => message.text);
}

describe('a host whom a member has blocked', () => {
  async function createBlockedHost() {
    const { owner, cohost: host, members, community } = await createClub(server);
    await blockUser(members[0], host);
    return { owner, host, member: members[0], community };
  }

  test("reads the member's messages in the community's chat", async () => {
    const { host, member, community } = await createBlockedHost();
    await sendMessage(member, community.threadId, 'Spam');
    expect(await listMessageTexts(host, community.threadId)).toEqual(['Spam']);
  });

  test('receives them on an open socket', async () => {
    const { host, member, community } = await createBlockedHost();
    const socket = await openThreadSocket(server.url, community.threadId, host);
    await sendMessage(member, community.threadId, 'Spam');
    await expect.poll(socket.listTexts).toEqual(['Spam']);
  });

  test("deletes the member's post in the community", async () => {
    const { host, member, community } = await createBlockedHost();
    const params = await createPost(member, { communityId: community.id });
    await host.api.deletePost({ params });
    await expect(member.api.getPost({ params })).rejects.toMatchObject({ code: 'not-found' });
  });

  test("may delete the member's comment in the community", async () => {
    const { owner, host, member, community } = await createBlockedHost();
    const post = await createPost(owner, { communityId: community.id });
    await createComment(member, post);
    expect((await host.api.listComments({ params: post })).items).toMatchObject([
      { canDelete: true },
    ]);
  });

  test("cannot comment on the member's post", async () => {
    const { host, member, community } = await createBlockedHost();
    const post = await createPost(member, { communityId: community.id });
    await expect(createComment(host, post)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("cannot see the member's post outside the community", async () => {
    const { host, member } = await createBlockedHost();
    const params = await createPost(member);
    await expect(host.api.getPost({ params })).rejects.toMatchObject({ code: 'not-found' });
  });
});

test("a host's own block hides a member's messages", async () => {
  const { cohost, members, community } = await createClub(server);
  await blockUser(cohost, members[0]);
  await sendMessage(members[0], community.threadId, 'Spam');
  expect(await listMessageTexts(cohost, community.threadId)).toEqual([]);
});
