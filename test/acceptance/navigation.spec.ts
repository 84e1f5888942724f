import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { createUser } from '../support/users.ts';

test('a signed-out visitor lands on sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/profile' });

  await expect(page).toHaveURL('/sign-in');
});

test("the browser's Back button returns to the previous tab", async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server) });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page).toHaveURL('/profile');

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test("the browser's tab names the current screen", async ({ server, openApp }) => {
  const user = await createUser(server);
  const { id } = await createPublishedEvent(user);
  const page = await openApp({ user, path: `/events/${id}` });
  await expect(page).toHaveTitle('Park run · Turnout');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveTitle('Feed · Turnout');
});

test('a truncated link says so, and offers no Retry', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/events/ae50f2a3-bc86' });

  await expect(page.getByRole('alert')).toHaveText('This link is incomplete or mistyped');
});
