import { loadFeedPage } from '@turnout/server/features/feed/page.ts';
import { uniqBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createCommunity, joinCommunity } from '../../support/communities.ts';
import { createPublishedEvent } from '../../support/events.ts';
import { blockUser, connectUsers } from '../../support/people.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

/** Users whose feeds all differ, each by another rule. */
async function createReaders() {
  const readers = await createUsers(server, 5);
  const [host, member, friend, blockedUser] = readers;
  const hiddenAttendee = await createUser(server, { isDiscoverable: false });
  const community = await createCommunity(host);
  await joinCommunity(community, [member]);
  await connectUsers(friend, hiddenAttendee);
  await blockUser(host, blockedUser);
  await createPublishedEvent(host, { communityId: community.id, visibility: 'members' });
  const event = await createPublishedEvent(host);
  await hiddenAttendee.api.joinEvent({ params: { id: event.id } });
  await createPost(hiddenAttendee, { audience: 'connections' });
  const origin = { lat: event.lat, lon: event.lon, source: 'home' };
  return [...readers, hiddenAttendee].map(({ id }) => ({ userId: id, origin }));
}

// Over HTTP, a test cannot choose which requests share a batch.
function loadFirstPage(reader) {
  return loadFeedPage({ db: server.db, now: server.clock.getNow(), ...reader }, {}, undefined);
}

test('a feed is the same whoever shares its batch', async () => {
  const readers = await createReaders();
  const expectedPages = new Map();
  for (const reader of readers) expectedPages.set(reader, await loadFirstPage(reader));
  const pairs = readers.flatMap((first) => readers.map((second) => [first, second]));

  expect(uniqBy([...expectedPages.values()], (page) => JSON.stringify(page))).toHaveLength(
    readers.length,
  );
  for (const pair of pairs) {
    expect(await Promise.all(pair.map(loadFirstPage))).toEqual(
      pair.map((reader) => expectedPages.get(reader)),
    );
  }
});
