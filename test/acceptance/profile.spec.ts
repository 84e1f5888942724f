import { expect, test } from '../support/browser.ts';
import { goOffline } from '../support/offline.ts';
import { readSecrets, STRONG_PASSWORD } from '../support/sign-in.ts';
import { createUser } from '../support/users.ts';

test('editing the name keeps a change made on another device', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/profile' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');

  await user.api.updateMe({ body: { goals: ['Unwind'] } });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
  expect(await user.api.getMe()).toMatchObject({ displayName: 'Asha Rao', goals: ['Unwind'] });
});

test('a first password is set from Settings with a code', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Set a password' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill(STRONG_PASSWORD);
  await page.getByRole('textbox', { name: 'Code' }).fill(readSecrets(server, user.email).code);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('signing out ends the session on the server', async ({ server, openApp }) => {
  const user = await createUser(server);
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Welcome to Turnout' })).toBeVisible();
  await expect.poll(() => user.api.getMe().catch(({ code }) => code)).toBe('unauthenticated');
});

test('signing out warns of unsent changes', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/settings' });
  const imperialOption = page.getByRole('radio', { name: 'Imperial' });
  await expect(imperialOption).toBeVisible();
  await goOffline(page);
  await imperialOption.click();
  await expect(imperialOption).toBeChecked();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('dialog')).toContainText("1 change hasn't been sent yet");
});

test('the goals field says who can see it', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/profile/edit' });

  await expect(page.getByText('Anyone on Turnout can see these')).toBeVisible();
});
