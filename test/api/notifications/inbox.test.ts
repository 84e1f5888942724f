import { afterAll, expect, test } from 'vitest';
import { createPublishedEvent } from '../../support/events.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createUser } from '../../support/users.ts';

const server = await startTestServer();
afterAll(server.close);
const host = await createUser(server);

async function createUserWithCancellations(titles) {
  const user = await createUser(server);
  for (const title of titles) {
    const { id } = await createPublishedEvent(host, { title });
    await user.api.joinEvent({ params: { id } });
    await host.api.cancelEvent({ params: { id }, body: {} });
  }
  return user;
}

test('notifications are listed newest first', async () => {
  const { api } = await createUserWithCancellations(['First', 'Second']);

  expect(await api.listNotifications()).toMatchObject({
    items: [{ title: 'Cancelled: Second' }, { title: 'Cancelled: First' }],
    unreadCount: 2,
  });
});

test('marking as read leaves newer notifications unread', async () => {
  const { api } = await createUserWithCancellations(['First', 'Second', 'Third']);
  const { items } = await api.listNotifications();

  expect(await api.markNotificationsRead({ body: { throughId: items[1].id } })).toEqual({
    unreadCount: 1,
  });
});
