import { expect, test } from '../support/browser.ts';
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
