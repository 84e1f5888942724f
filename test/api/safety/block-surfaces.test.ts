import { isAccessError } from '@turnout/domain/api/errors.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sendMessage } from '../../support/chat.ts';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent, joinInOrder } from '../../support/events.ts';
import {
  addConnection,
  blockUser,
  connectUsers,
  getPerson,
  removeConnection,
} from '../../support/people.ts';
import { downloadPhoto, uploadPhoto } from '../../support/photos.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUsers } from '../../support/users.ts';

const LEEDS_BBOX = '-1.7,53.7,-1.4,53.9';

/** Each response names `peer` until there is a block. */
const LISTS = {
  connections: ({ api }) => api.listConnections(),
  notifications: ({ api }) => api.listNotifications(),
  'the feed': ({ api }) => api.listFeed(),
  'events on the map': ({ api }) => api.listEventsInBounds({ query: { bbox: LEEDS_BBOX } }),
  communities: ({ api }) => api.listCommunities(),
  "an event's avatars": ({ api, event }) => api.getEvent({ params: { id: event.id } }),
  attendees: ({ api, event }) => api.listAttendees({ params: { id: event.id } }),
  "a community's avatars": ({ api, community }) =>
    api.getCommunity({ params: { id: community.id } }),
  members: ({ api, community }) => api.listCommunityMembers({ params: { id: community.id } }),
  "a community's posts": ({ api, community }) =>
    api.listPosts({ query: { communityId: community.id } }),
  "an author's posts": ({ api, peer }) => api.listPosts({ query: { authorId: peer.id } }),
  'the chat list': ({ api }) => api.listThreads(),
  "an event's chat": ({ api, event }) => api.listMessages({ params: { id: event.threadId } }),
  "a community's chat": ({ api, community }) =>
    api.listMessageChanges({ params: { id: community.threadId } }),
};

/** Each succeeds until there is a block. */
const REQUESTS = {
  'opening their profile': ({ user, peer }) => getPerson(user, peer),
  'reading their counters': ({ api, peer }) => api.getPersonStats({ params: { userId: peer.id } }),
  'reading their plans': ({ api, peer }) => api.listPersonEvents({ params: { userId: peer.id } }),
  'downloading their photo': ({ user, photoUrl }) => downloadPhoto(user, photoUrl),
  'opening their post': ({ api, post }) => api.getPost({ params: { id: post.id } }),
  'asking to connect': ({ user, peer }) => addConnection(user, peer),
  'opening a direct chat': ({ api, peer }) => api.openDirectThread({ params: { userId: peer.id } }),
  'writing to the direct chat': ({ user, directThread }) =>
    sendMessage(user, directThread.id, 'Hello'),
  'joining their event': async ({ api, peerEvent }) => {
    await api.joinEvent({ params: { id: peerEvent.id } });
    await api.leaveEvent({ params: { id: peerEvent.id } });
  },
};

const server = await startTestServer();
afterAll(server.close);

/** Two connected users, who also share a third user's event and community. */
async function createFixture() {
  const [user, peer, host] = await createUsers(server, 3);
  await connectUsers(user, peer);
  const community = await createCommunity(host);
  const event = await createPublishedEvent(host);
  await joinCommunity(community, [user, peer]);
  await joinInOrder(event, [user, peer]);

  const photoUrl = await uploadPhoto(peer);
  await peer.api.updateMe({ body: { photoUrl } });
  await createCommunity(peer);
  const peerEvent = await createPublishedEvent(peer);
  const post = await createPost(peer, { communityId: community.id });
  const directThread = await peer.api.openDirectThread({ params: { userId: user.id } });
  for (const threadId of [event.threadId, community.threadId, directThread.id]) {
    await sendMessage(peer, threadId, 'Hello');
  }
  return { api: user.api, user, peer, community, event, photoUrl, peerEvent, post, directThread };
}

/** The names of the lists and requests through which the user reaches `peer`. */
async function listOpenSurfaces(fixture) {
  const names = [];
  for (const [name, loadList] of Object.entries(LISTS)) {
    if (JSON.stringify(await loadList(fixture)).includes(fixture.peer.id)) names.push(name);
  }
  for (const [name, sendRequest] of Object.entries(REQUESTS)) {
    try {
      await sendRequest(fixture);
      names.push(name);
    } catch (error) {
      if (!isAccessError(error)) throw error;
    }
  }
  return names;
}

describe.each([
  ['the blocker', (user, peer) => blockUser(user, peer)],
  ['the blocked user', (user, peer) => blockUser(peer, user)],
])('for %s, a block', (_role, applyBlock) => {
  let surfacesBefore;
  let surfacesAfter;
  beforeAll(async () => {
    const fixture = await createFixture();
    surfacesBefore = await listOpenSurfaces(fixture);
    await applyBlock(fixture.user, fixture.peer);
    surfacesAfter = await listOpenSurfaces(fixture);
  });

  test.each([...Object.keys(LISTS), ...Object.keys(REQUESTS)])('applies to %s', (name) => {
    expect(surfacesBefore).toContain(name);
    expect(surfacesAfter).not.toContain(name);
  });

  test('applies to suggestions', async () => {
    const [user, peer] = await createUsers(server, 2);
    expect(JSON.stringify(await user.api.listPeople())).toContain(peer.id);

    await applyBlock(user, peer);

    expect(JSON.stringify(await user.api.listPeople())).not.toContain(peer.id);
  });

  test('hides an invitation that was sent before it', async () => {
    const [user, peer] = await createUsers(server, 2);
    await connectUsers(user, peer);
    const params = { id: (await createPublishedEvent(peer, { visibility: 'invite' })).id };
    await peer.api.inviteConnections({ params, body: { userIds: [user.id] } });

    await applyBlock(user, peer);

    await expect(user.api.getEvent({ params })).rejects.toMatchObject({ code: 'not-found' });
    expect((await user.api.listNotifications()).items).toEqual([]);
  });

  test('lets a queued withdrawal succeed', async () => {
    const [user, peer] = await createUsers(server, 2);
    await addConnection(user, peer);

    await applyBlock(user, peer);

    expect(await removeConnection(user, peer)).toEqual({ status: 'none' });
  });
});
