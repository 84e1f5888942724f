import { randomUUID } from 'node:crypto';
import { test } from '../support/browser.ts';
import { createUser } from '../support/users.ts';
import { captureScreen } from './capture.ts';

test('a first load that is pending, then fails', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createUser(server),
    async beforeLoad(page) {
      await page.route('**/api/feed*', () => {});
    },
  });
  await page.getByRole('heading', { name: 'Near' }).waitFor();
  await captureScreen(page, 'state-loading');

  const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  await page.route('**/api/feed*', (route) => route.fulfill({ status: 500, json }));
  await page.reload();
  await page.getByText('Failed to load').waitFor();
  await captureScreen(page, 'state-failed');
});

test('something that does not exist', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server), path: `/events/${randomUUID()}` });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'state-not-found');
});
