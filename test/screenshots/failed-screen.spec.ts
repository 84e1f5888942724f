import { openBrokenScreen } from '../support/broken-screen.ts';
import { expect, test } from '../support/browser.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('a screen that throws', async ({ server, openApp }) => {
  const page = await openBrokenScreen(openApp, await createUser(server));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'failed-screen');
});
