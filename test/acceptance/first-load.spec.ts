import { expect, test } from '../support/browser.ts';
import { createUser } from '../support/users.ts';

const DEFERRED_CHUNK_URL = /\/deferred-chunk-\w+\.js$/;

/** The app also retries by itself, and that attempt must not be the one that succeeds. */
async function failChunkUntilFirstPress(page) {
  await page.addInitScript(() => {
    window.addEventListener('pointerdown', () => (window.hasBeenPressed = true));
  });
  await page.route(DEFERRED_CHUNK_URL, async (route) => {
    const hasBeenPressed = await page.evaluate(() => window.hasBeenPressed);
    await (hasBeenPressed ? route.continue() : route.abort());
  });
}

test('a screen opens offline for the first time', async ({ server, openApp }) => {
  let chunkResponse;
  const page = await openApp({
    user: await createUser(server),
    beforeLoad: (newPage) => {
      chunkResponse = newPage.waitForResponse(DEFERRED_CHUNK_URL);
    },
  });
  await (await chunkResponse).finished();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Host an event' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('a screen that failed to download can be tried again', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createUser(server),
    path: '/events/new',
    beforeLoad: failChunkUntilFirstPress,
  });
  await expect(page.getByText("This screen couldn't be loaded")).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});
