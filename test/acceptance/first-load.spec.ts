import { expect, test } from '../support/browser.ts';
import { createPublishedEvent } from '../support/events.ts';
import { createUser } from '../support/users.ts';

const DEFERRED_CHUNK_URL = /\/deferred-chunk-\w+\.js$/;
const MAP_CHUNK_URL = /\/map-view-\w+\.js$/;
const MAX_FIRST_LOAD_BYTES = 500_000;

/** Unlike `page.route`, this leaves the other requests and the HTTP cache as they are. */
async function blockChunk(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.setBlockedURLs', { urls: ['*/deferred-chunk-*'] });
}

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

test('an event can be joined from the feed with under 500 kB downloaded', async ({
  server,
  openApp,
}) => {
  await createPublishedEvent(await createUser(server));
  const page = await openApp({
    user: await createUser(server),
    extraHTTPHeaders: { 'accept-encoding': 'gzip' },
    beforeLoad: blockChunk,
  });

  await page.getByRole('button', { name: /^Join/ }).click();
  await expect(page.getByText('Going', { exact: true }).first()).toBeVisible();

  const byteCount = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0),
  );
  expect(byteCount).toBeLessThan(MAX_FIRST_LOAD_BYTES);
});

test('sign-in refuses a malformed address without the deferred chunk', async ({ openApp }) => {
  const page = await openApp({ beforeLoad: blockChunk });

  await page.getByRole('textbox', { name: 'E-mail' }).fill('asha@example');
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(page.getByText('Enter an e-mail address, such as name@example.com')).toBeVisible();
});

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

test('the map can be tried again after its code failed to download', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await createUser(server),
    path: '/explore',
    beforeLoad: (newPage) => newPage.route(MAP_CHUNK_URL, (route) => route.abort(), { times: 1 }),
  });
  await expect(page.getByText('Map unavailable')).toBeVisible();
  const chunkResponse = page.waitForResponse(MAP_CHUNK_URL);

  await page.getByRole('button', { name: 'Retry' }).click();

  expect((await chunkResponse).ok()).toBe(true);
});
