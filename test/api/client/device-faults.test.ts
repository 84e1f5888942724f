import { randomUUID } from 'node:crypto';
import { sendMessageCommand } from '@turnout/client/features/chat/commands.ts';
import { setRegistrationCommand } from '@turnout/client/features/events/commands.ts';
import { createPostCommand } from '@turnout/client/features/posts/commands.ts';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createEventChat, createNumberedTexts, listAllTexts } from '../../support/chat.ts';
import { createDevice } from '../../support/device.ts';
import { createPost } from '../../support/posts.ts';
import { startTestServer } from '../../support/test-server.ts';
import { addSession } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

let host, ada, ben, event, device;

beforeEach(async () => {
  ({ host, ada, ben, event } = await createEventChat(server));
  device = createDevice(server, [sendMessageCommand, setRegistrationCommand, createPostCommand]);
  await device.signIn(ada);
});

afterEach(() => device.auth.close());

const enqueueCommand = (command, payload) => device.session.outbox.enqueue(command, payload);
const enqueueMessage = (text) =>
  enqueueCommand(sendMessageCommand, { threadId: event.threadId, messageId: randomUUID(), text });
const enqueuePost = (id = randomUUID()) =>
  enqueueCommand(createPostCommand, { text: 'Hello', audience: 'public', preview: { id } });
const listSentTexts = () => listAllTexts(host, event.threadId);
const listPosts = async () => (await host.api.listPosts({ query: { authorId: ada.id } })).items;

function damageStoredValue(keyPart, damage) {
  const key = device.storedValues.keys().find((storedKey) => storedKey.includes(keyPart));
  device.storedValues.set(key, damage(device.storedValues.get(key)));
}

describe('after a session expires with 200 unsent messages', () => {
  const texts = createNumberedTexts(200);

  beforeEach(async () => {
    device.setOffline(true);
    for (const text of texts) await enqueueMessage(text);
    device.session.queryClient.setQueryData(['private'], 'Only for Ada');
    await ada.api.signOut();
    device.setOffline(false);
    await expect.poll(() => device.auth.store.getState().status).toBe('signed-out');
  });

  test('a second account gets neither the queue nor the cache', async () => {
    await device.signIn(ben);
    await enqueueMessage('From Ben');

    await expect.poll(() => device.entries).toEqual([]);
    expect(await listSentTexts()).toEqual(['From Ben']);
    expect(device.session.queryClient.getQueryData(['private'])).toBeUndefined();
  });

  test('their author sends them all, although a second account has signed in and out', async () => {
    await device.signIn(ben);
    await device.auth.signOut();

    await device.signIn(await addSession(server, ada));

    await expect.poll(() => device.entries.length).toBe(0);
    expect(await listSentTexts()).toEqual(texts);
  });
});

test.each([
  ['is cut off', (json) => json.slice(0, 40)],
  ['is not an entry', () => '7'],
  ['has lost its payload', (json) => JSON.stringify({ ...JSON.parse(json), payload: null })],
])('a stored entry that %s is reported, and the next one is sent', async (_description, damage) => {
  device.setOffline(true);
  await enqueueMessage('Damaged');
  await enqueueMessage('Intact');
  damageStoredValue(device.entries[0].id, damage);

  await device.restart();
  device.setOffline(false);

  await expect
    .poll(() => device.entries)
    .toMatchObject([{ refusal: expect.stringContaining('damaged') }]);
  expect(await listSentTexts()).toEqual(['Intact']);
});

test("a damaged copy of the user's record is fetched again", async () => {
  device.auth.close();
  damageStoredValue('signed-in-user', () => '{');

  await device.restart();

  expect(device.session.userId).toBe(ada.id);
});

test('with the storage full, a user can sign in and stays signed in', async () => {
  device.faults.isStorageFull = true;

  await device.signIn(ben);
  await device.restart();

  expect(device.session.userId).toBe(ben.id);
});

test('with the storage full, what was queued earlier is sent', async () => {
  device.setOffline(true);
  await enqueueMessage('Queued');
  device.faults.isStorageFull = true;

  await device.restart();
  device.setOffline(false);

  await expect.poll(() => device.entries).toEqual([]);
  expect(await listSentTexts()).toEqual(['Queued']);
});

test('a Leave that arrives after the Join that replaced it changes nothing', async () => {
  const delayedRequests = [];
  device.platform.network.fetch = (url, init) => {
    if (init.method !== 'DELETE') return fetch(url, init);
    delayedRequests.push([url, init]);
    return Promise.reject(new TypeError('Network request failed'));
  };
  await device.restart();
  await enqueueCommand(setRegistrationCommand, { eventId: event.id, isJoined: false });
  await enqueueCommand(setRegistrationCommand, { eventId: event.id, isJoined: true });
  await expect.poll(() => device.entries).toEqual([]);

  const response = await fetch(...delayedRequests[0]);

  expect(await response.json()).toMatchObject({ status: 'going' });
});

test('a post whose response was lost, and which was then deleted, is not shown as refused', async () => {
  device.faults.shouldDropResponse = () => true;
  const id = randomUUID();
  await enqueuePost(id);
  await expect.poll(listPosts).toHaveLength(1);
  await ada.api.deletePost({ params: { id } });

  device.faults.shouldDropResponse = () => false;

  await expect.poll(() => device.entries).toEqual([]);
  expect(await listPosts()).toEqual([]);
});

describe('when a queue of posts runs into the rate limit', () => {
  beforeEach(async () => {
    await createPost(ada);
    await server.db
      .updateTable('rateLimitCounters')
      .set({ usedCount: 119 })
      .where('limitName', '=', 'posts')
      .where('key', '=', ada.id)
      .execute();
    await Promise.all([enqueuePost(), enqueuePost(), enqueuePost()]);
  });

  test('the excess stays with the reason, and holds up nothing else', async () => {
    await enqueueMessage('Unrelated');

    const refusedEntry = { refusal: expect.stringContaining('120 in 1 hour') };
    await expect.poll(() => device.entries).toMatchObject([refusedEntry, refusedEntry]);
    expect(await listSentTexts()).toEqual(['Unrelated']);
  });

  test('Retry sends the excess in the next hour', async () => {
    await expect.poll(() => device.entries.filter(({ refusal }) => refusal)).toHaveLength(2);
    await server.advanceClock({ hours: 1 });

    await Promise.all(device.entries.map(device.session.outbox.retryEntry));

    await expect.poll(listPosts).toHaveLength(4);
  });
});
