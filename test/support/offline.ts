import { expect } from '@playwright/test';

const pagesWithDeferredChunk = new WeakSet();

export function trackDeferredChunk(page) {
  page.on('requestfinished', (request) => {
    if (request.isNavigationRequest()) pagesWithDeferredChunk.delete(page);
    if (request.url().includes('/deferred-chunk-')) pagesWithDeferredChunk.add(page);
  });
}

/** Waits for the deferred screens to download first, since a browser cannot open them offline before that. */
export async function goOffline(page) {
  await expect.poll(() => pagesWithDeferredChunk.has(page)).toBe(true);
  await page.context().setOffline(true);
}

export function blockSockets(page) {
  return page.routeWebSocket(/\/ws\//, (socket) => socket.close());
}

/** Leaving a page aborts its unfinished writes. IndexedDB runs a read after every earlier write. */
export function waitForStorageWrites(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        await getResult(database.transaction(storeName).objectStore(storeName).count());
      }
      database.close();
    }
  });
}

export async function restartApp(page) {
  await waitForStorageWrites(page);
  await page.reload();
}
