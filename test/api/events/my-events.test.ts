import { afterAll, expect, test } from 'vitest';
import { createDraftEvent, createPublishedEvent, joinInOrder } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser, createUsers } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);

async function listEventIds(user, list) {
  const { items } = await user.api.listMyEvents({ query: { list } });
  return items.map((event) => event.id);
}

test('a draft series is listed once, as its first date', async () => {
  const host = await createUser(server);
  const { id } = await createDraftEvent(host, { recurrence: { everyWeeks: 1, count: 5 } });

  expect(await listEventIds(host, 'drafts')).toEqual([id]);
});

test('the going list omits hosted, waitlisted and cancelled events', async () => {
  const [host, user] = await createUsers(server, 2);
  const joinedEvent = await createPublishedEvent(host);
  const cancelledEvent = await createPublishedEvent(host);
  await createPublishedEvent(user);
  await joinInOrder(await createPublishedEvent(host, { capacity: 1 }), [host, user]);
  await joinInOrder(joinedEvent, [user]);
  await joinInOrder(cancelledEvent, [user]);
  await host.api.cancelEvent({ params: { id: cancelledEvent.id }, body: {} });

  expect(await listEventIds(user, 'going')).toEqual([joinedEvent.id]);
});
