import { expect, test } from '../support/browser.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('deleting an account', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: '/settings/delete-account' });
  const sendButton = page.getByRole('button', { name: 'Send me a code' });
  await expect(sendButton).toBeVisible();
  await captureScreen(page, 'delete-account');

  await sendButton.click();
  await page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeVisible();
  await captureScreen(page, 'delete-account-confirmation');
});
