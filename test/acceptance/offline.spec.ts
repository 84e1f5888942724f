import { expect, test } from '../support/browser.ts';
import { createEventChat, sendMessage } from '../support/chat.ts';
import { blockSockets, restartApp, waitForStorageWrites } from '../support/offline.ts';
import { getVisibleText } from '../support/page.ts';

test('screens that were seen open with the banner on a cold start while the server is unreachable', async ({
  server,
  openApp,
}) => {
  const { ada, ben, event, threadId } = await createEventChat(server);
  await sendMessage(ben, threadId, 'At the gate');
  const screens = [
    { path: '/my-events', text: event.title },
    { path: `/events/${event.id}`, text: event.description },
    { path: '/chats', text: /At the gate/ },
    { path: `/chats/${threadId}`, text: 'At the gate' },
  ];
  const page = await openApp({ user: ada });
  for (const { path, text } of screens) {
    await page.goto(path);
    await getVisibleText(page, text).waitFor();
    await waitForStorageWrites(page);
  }

  await page.route('**/api/**', (route) => route.abort());
  await blockSockets(page);

  for (const { path, text } of screens) {
    await page.goto(path);
    await expect(getVisibleText(page, text), path).toBeVisible();
    await expect(getVisibleText(page, /^You're offline/), path).toBeVisible();
  }
});

test('a request slower than 8 s leaves the cached data on screen with Retry', async ({
  server,
  openApp,
}) => {
  const { host, ada, event } = await createEventChat(server);
  const page = await openApp({ user: ada, path: `/events/${event.id}` });
  await getVisibleText(page, event.description).waitFor();
  await host.api.updateEvent({ params: { id: event.id }, body: { description: 'Two loops.' } });
  let isSlow = true;
  await page.route(`**/api/events/${event.id}`, (route) => isSlow || route.continue());

  await restartApp(page);

  await expect(getVisibleText(page, 'The server is slow to answer')).toBeVisible();
  await expect(getVisibleText(page, event.description)).toBeVisible();
  isSlow = false;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getVisibleText(page, 'Two loops.')).toBeVisible();
});
