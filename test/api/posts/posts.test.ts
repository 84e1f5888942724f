import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  buildFixes,
  createManualActivity,
  createRecordedActivity,
} from '../../support/activities.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { listAllItems } from '../../support/paging.ts';
import { connectUsers } from '../../support/people.ts';
import { downloadPhoto, uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { setRateLimitUsage } from '../../support/rate-limits.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const THREE_KM_ROUTE = buildFixes([
  [0, 0],
  [3000, 0],
]);

const server = await startTestServer();
afterAll(server.close);
const [author, connection, member, stranger] = await createUsers(server, 4);
const community = await createCommunity(author);
const communityId = community.id;
await joinCommunity(community, [member]);
await connectUsers(author, connection);

function getPost(reader, { id }) {
  return reader.api.getPost({ params: { id } });
}

async function listReaderNames(post) {
  const readersByName = { author, connection, member, stranger };
  const results = await Promise.allSettled(
    Object.values(readersByName).map((reader) => getPost(reader, post)),
  );
  return Object.keys(readersByName).filter((_name, index) => results[index].status === 'fulfilled');
}

async function listPostIds(reader, query) {
  const posts = await listAllItems(reader.api.listPosts, { query });
  return posts.map(({ id }) => id);
}

test.each([
  ['public', ['author', 'connection', 'member', 'stranger']],
  ['connections', ['author', 'connection']],
  ['community', ['author', 'member']],
])('a post for the %s audience is readable by %j', async (audience, expectedNames) => {
  const post = await createPost(author, { audience, communityId });

  expect(await listReaderNames(post)).toEqual(expectedNames);
});

test("leaving a community ends access to its members' posts", async () => {
  const user = await createUser(server);
  await joinCommunity(community, [user]);
  const post = await createPost(author, { audience: 'community', communityId });

  await user.api.leaveCommunity({ params: { id: communityId } });

  await expect(getPost(user, post)).rejects.toMatchObject({ code: 'not-found' });
});

test.each([
  ['text', { text: '  ' }],
  ['text', { text: 'x'.repeat(2001) }],
  ['communityId', { audience: 'community' }],
  ['communityId', { kind: 'update' }],
  ['audience', { kind: 'update', audience: 'connections', communityId }],
])('a post with an invalid %s is refused by name', async (field, fields) => {
  await expect(createPost(author, fields)).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
});

test('only a member can post in a community', async () => {
  await expect(createPost(stranger, { communityId })).rejects.toMatchObject({ code: 'forbidden' });
});

test("only a host can post in a community's name", async () => {
  await expect(createPost(member, { communityId, kind: 'update' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("a community's updates are listed apart from its moments", async () => {
  const update = await createPost(author, { communityId, kind: 'update' });
  await createPost(member, { communityId });

  expect(await listPostIds(member, { communityId, kind: 'update' })).toEqual([update.id]);
});

test('a post is listed on its linked event', async () => {
  const { id: eventId } = await createPublishedEvent(stranger);
  const post = await createPost(author, { eventId });

  expect(await listPostIds(member, { eventId })).toEqual([post.id]);
});

test("an author's posts are paged newest first", async () => {
  const user = await createUser(server);
  const expectedIds = [];
  for (let index = 0; index < 22; index++) {
    server.clock.advanceBy(1);
    expectedIds.unshift((await createPost(user)).id);
  }

  expect(await listPostIds(stranger, { authorId: user.id })).toEqual(expectedIds);
});

test('a linked event that the reader may not see is absent', async () => {
  const event = await createPublishedEvent(author, { visibility: 'invite' });
  const post = await createPost(author, { eventId: event.id });

  expect(await getPost(stranger, post)).toEqual({ ...post, eventId: null, event: null });
});

test('an event that the author may not see cannot be linked', async () => {
  const event = await createPublishedEvent(stranger, { visibility: 'invite' });

  await expect(createPost(author, { eventId: event.id })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a linked activity shows its figures and no map by default', async () => {
  const { id, durationSec, distanceM } = await createRecordedActivity(author, THREE_KM_ROUTE);
  const post = await createPost(author, { activityId: id });

  const { activity } = await getPost(stranger, post);

  expect(activity).toEqual({ type: 'run', durationSec, distanceM, lines: [], isPartial: false });
});

test("with the map on, readers see the author's preview", async () => {
  const { id } = await createRecordedActivity(author, THREE_KM_ROUTE);
  const { withMap } = await author.api.previewSharedActivity({ params: { id } });
  const post = await createPost(author, { activityId: id, hasMap: true });

  expect((await getPost(stranger, post)).activity).toEqual(withMap);
});

test("another user's activity cannot be linked", async () => {
  const { id } = await createManualActivity(stranger);

  await expect(createPost(author, { activityId: id })).rejects.toMatchObject({ code: 'not-found' });
});

test('an activity is shared with no text or photo', async () => {
  const { id } = await createManualActivity(author);

  const post = await createPost(author, { text: '', activityId: id });

  expect(await getPost(stranger, post)).toMatchObject({ text: '', activityId: id });
});

test('a cheer for an activity with no text is announced as "Your activity"', async () => {
  const { id } = await createManualActivity(author);
  const post = await createPost(author, { text: '', activityId: id });

  await stranger.api.setCheer({ params: { id: post.id }, body: { hasCheered: true } });

  expect((await author.api.listNotifications()).items[0].body).toBe('Your activity');
});

test('deleting an activity deletes a post that holds nothing else', async () => {
  const { id } = await createManualActivity(author);
  const post = await createPost(author, { text: '', activityId: id });

  await author.api.deleteActivity({ params: { id } });

  await expect(getPost(author, post)).rejects.toMatchObject({ code: 'not-found' });
});

test("a stranger's request to delete an activity leaves its post", async () => {
  const { id } = await createManualActivity(author);
  const post = await createPost(author, { text: '', activityId: id });

  await stranger.api.deleteActivity({ params: { id } });

  expect(await getPost(author, post)).toEqual(post);
});

test('deleting a linked activity keeps a post that has text', async () => {
  const { id } = await createManualActivity(author);
  const post = await createPost(author, { activityId: id });

  await author.api.deleteActivity({ params: { id } });

  expect(await getPost(stranger, post)).toEqual({ ...post, activityId: null, activity: null });
});

test("a post's photo is readable by its audience only", async () => {
  const photoUrl = await uploadPhoto(author);

  await createPost(author, { text: undefined, photoUrl, audience: 'connections' });

  expect((await downloadPhoto(connection, photoUrl)).length).toBeGreaterThan(0);
  await expect(downloadPhoto(stranger, photoUrl)).rejects.toMatchObject({ code: 'not-found' });
});

test("another user's photo cannot be attached", async () => {
  const photoUrl = await uploadPhoto(stranger);

  await expect(createPost(author, { photoUrl })).rejects.toMatchObject({
    code: 'photo-not-uploaded',
  });
});

test('repeating a request returns the first post', async () => {
  const id = randomUUID();
  const post = await createPost(author, { text: 'First' }, id);

  expect(await createPost(author, { text: 'Second' }, id)).toEqual(post);
});

test('a post that its author deleted is readable by nobody', async () => {
  const post = await createPost(author);

  await author.api.deletePost({ params: { id: post.id } });

  expect(await listReaderNames(post)).toEqual([]);
});

test('only its author can delete a post', async () => {
  const { id } = await createPost(author);

  await expect(stranger.api.deletePost({ params: { id } })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('the 121st post of an hour is refused', async () => {
  const user = await createUser(server);
  await createPost(user);
  await setRateLimitUsage(server, user, 119);
  await createPost(user);

  await expect(createPost(user)).rejects.toMatchObject({
    code: 'rate-limited',
    message: 'Too many posts. The limit is 120 in 1 hour. Try again later.',
  });
});
