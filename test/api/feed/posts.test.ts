import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { connectUsers } from '../../support/people.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function listFeedTexts(user, query) {
  const items = await listAllItems(user.api.listFeed, { query });
  return items.map(({ post }) => post.text);
}

test.each([
  { eventCount: 7, postCount: 1, expectedKinds: 'eeepeeee' },
  { eventCount: 4, postCount: 3, expectedKinds: 'eeepepp' },
  { eventCount: 22, postCount: 25, expectedKinds: `${'eeep'.repeat(7)}e${'p'.repeat(18)}` },
])(
  '$eventCount events and $postCount posts interleave three to one',
  async ({ eventCount, postCount, expectedKinds }) => {
    const user = await createUser(server);
    // Invite-only events stay out of the other tests' feeds.
    await Promise.all(
      Array.from({ length: eventCount }, () =>
        createPublishedEvent(user, { visibility: 'invite' }),
      ),
    );
    await Promise.all(Array.from({ length: postCount }, () => createPost(user)));

    const items = await listAllItems(user.api.listFeed);

    expect(items.map(({ kind }) => kind[0]).join('')).toBe(expectedKinds);
  },
);

test('the posts of more connections than fit a page arrive newest first', async () => {
  const [user, ...connections] = await createUsers(server, 24);
  await Promise.all(connections.map((connection) => connectUsers(connection, user)));
  const expectedTexts = [];
  for (const [index, author] of [...connections, ...connections.slice(0, 10)].entries()) {
    server.clock.advanceBy(1);
    expectedTexts.unshift((await createPost(author, { text: `Post ${index}` })).text);
  }

  expect(await listFeedTexts(user)).toEqual(expectedTexts);
});

test('posts that each come from both a connection and a community all arrive', async () => {
  const [user, ...hosts] = await createUsers(server, 24);
  const expectedTexts = [];
  for (const [index, host] of hosts.entries()) {
    const community = await createCommunity(host);
    await Promise.all([connectUsers(host, user), joinCommunity(community, [user])]);
    server.clock.advanceBy(1);
    const post = await createPost(host, { text: `Post ${index}`, communityId: community.id });
    expectedTexts.unshift(post.text);
  }

  expect(await listFeedTexts(user)).toEqual(expectedTexts);
});

test("a community's update reaches its members", async () => {
  const [host, member] = await createUsers(server, 2);
  const community = await createCommunity(host);
  await joinCommunity(community, [member]);

  await createPost(host, {
    text: 'New route',
    kind: 'update',
    audience: 'community',
    communityId: community.id,
  });

  expect(await listFeedTexts(member)).toEqual(['New route']);
});

test('my post in my community appears once', async () => {
  const host = await createUser(server);
  const community = await createCommunity(host);

  await createPost(host, { text: 'Once', communityId: community.id });

  expect(await listFeedTexts(host)).toEqual(['Once']);
});

test("a stranger's public post stays out of the feed", async () => {
  const [user, stranger] = await createUsers(server, 2);

  await createPost(stranger);

  expect(await listFeedTexts(user)).toEqual([]);
});

test('a filtered feed has no posts', async () => {
  const user = await createUser(server);

  await createPost(user);

  expect(await listFeedTexts(user, { activity: 'run' })).toEqual([]);
});
