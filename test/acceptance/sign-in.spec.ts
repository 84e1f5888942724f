import { submitEmailAndCode } from '../support/account-screens.ts';
import { expect, test } from '../support/browser.ts';
import { goOffline, waitForStorageWrites } from '../support/offline.ts';
import {
  createFakeSmsSender,
  parseSecrets,
  requestSecrets,
  signInByCode,
  STRONG_PASSWORD,
} from '../support/sign-in.ts';
import { createUser } from '../support/users.ts';

test('a wrong password can be corrected on the same screen', async ({ server, openApp }) => {
  const { email } = await createUser(server);
  await signInByCode(server, email, STRONG_PASSWORD);
  const page = await openApp();
  const passwordField = page.getByRole('textbox', { name: 'Password' });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await passwordField.fill('a wrong guess');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await passwordField.fill(STRONG_PASSWORD);
  await passwordField.press('Enter');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a forgotten password is reset by code', async ({ server, openApp }) => {
  const { id, email } = await createUser(server);
  const page = await openApp();

  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await submitEmailAndCode(page, server, email);
  await page.getByRole('textbox', { name: 'New password' }).fill(STRONG_PASSWORD);
  await page.getByRole('button', { name: 'Save password and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  const { user } = await server.anonymousApi.signIn({ body: { email, password: STRONG_PASSWORD } });
  expect(user.id).toBe(id);
});

test('a link signs in even after a mail scanner has opened it', async ({ server, openApp }) => {
  const { email } = await createUser(server);
  const { linkUrl } = await requestSecrets(server, email);
  const scannerPage = await openApp({ path: linkUrl });
  await expect(scannerPage.getByRole('button', { name: 'Sign in on this device' })).toBeVisible();

  const page = await openApp({ path: linkUrl });
  await page.getByRole('button', { name: 'Sign in on this device' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('an expired session returns to sign-in with the failure message', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(server), path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await waitForStorageWrites(page);
  await page.goto('about:blank');

  await server.advanceClock({ days: 61 });
  await page.goto('/');

  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
});

test('asking for a code while offline says that it needs a connection', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('asha@example.com');

  await goOffline(page);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(page.getByRole('alert')).toContainText('You need a connection');
});

test.describe('with an SMS sender', () => {
  const sms = createFakeSmsSender();
  test.use({ serverOptions: { sms } });

  test('a number in national format signs up with a resent code', async ({ openApp }) => {
    const page = await openApp();

    await page.getByRole('button', { name: 'Use phone number' }).click();
    await page.getByRole('textbox', { name: 'Phone number' }).fill('07700 900123');
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(page.getByText('Code sent')).toBeVisible();
    await page.getByRole('textbox', { name: 'Code' }).fill(parseSecrets(sms.messages[1].text).code);

    await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  });
});
