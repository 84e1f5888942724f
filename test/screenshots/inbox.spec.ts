import { expect, test } from '../support/browser.ts';
import { createPublishedEvent, joinInOrder } from '../support/events.ts';
import { goOffline } from '../support/offline.ts';
import { addConnection } from '../support/people.ts';
import { createUsers } from '../support/users.ts';
import { captureScreen } from './capture.ts';

const LONG_TITLE =
  'The long Saturday morning social run all around both lakes, with coffee and buns';

test('the inbox', async ({ server, openApp }) => {
  const [user, host] = await createUsers(server, 2);
  const event = await createPublishedEvent(host, { title: LONG_TITLE, capacity: 1 });
  const params = { id: event.id };
  await joinInOrder(event, [host, user]);
  await host.api.leaveEvent({ params });
  await host.api.updateEvent({ params, body: { placeLabel: 'Lakeside Café' } });
  await addConnection(host, user);

  const page = await openApp({ user, path: '/notifications' });

  await expect(page.getByText(`You're in: ${LONG_TITLE}`)).toBeVisible();
  await captureScreen(page, 'inbox');
});

test('unsent changes', async ({ server, openApp }) => {
  const [user, host] = await createUsers(server, 2);
  await createPublishedEvent(host, { title: LONG_TITLE });
  const page = await openApp({ user });
  await goOffline(page);

  await page.getByRole('button', { name: /^Join/ }).click();
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByRole('heading', { name: 'Unsent changes' })).toBeVisible();
  await captureScreen(page, 'unsent-changes');
});
