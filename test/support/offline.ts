/** Waits for the deferred screens to download first, since a browser cannot open them offline before that. */
export async function goOffline(page) {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/deferred-chunk-')),
  );
  await page.context().setOffline(true);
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
