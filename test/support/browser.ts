import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { trackDeferredChunk } from './offline.ts';
import { startTestServer } from './test-server.ts';

const WEB_ROOT = path.resolve(import.meta.dirname, '../../apps/web/dist');
const TOKEN_STORAGE_KEY = 'turnout.session-token';
/** The browser logs each refused or failed request as a console error. */
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;
const MAP_WORKER_MESSAGE = /^Error: Worker failed to load/;

export { expect };

export const test = baseTest.extend({
  /** Passed to `startTestServer`. Set it with `test.use({ serverOptions })`. */
  serverOptions: [{}, { option: true }],

  /** A server with an empty database, serving the production browser build. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webRoot: WEB_ROOT, ...serverOptions });
    await use(server);
    await server.close();
  },

  /**
   * `openApp({ user, path, beforeLoad, ...contextOptions })` opens the app in a browser context of
   * its own, signed in as `user` if given. The test fails if a page throws or logs an error.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const errorMessages = [];
    let canMapWorkerFail = false;

    await use(async ({ user, path = '/', beforeLoad, ...contextOptions } = {}) => {
      // What a test's setup earned is not celebrated over the screen under test.
      if (user)
        await server.db
          .updateTable('achievements')
          .set({ isCelebrated: true })
          .where('userId', '=', user.id)
          .execute();
      const localStorage = user ? [{ name: TOKEN_STORAGE_KEY, value: user.token }] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('requestfailed', (request) => {
        // Going offline while a map is starting also interrupts the request for its worker.
        canMapWorkerFail ||=
          request.url().includes('maplibre-gl-worker') ||
          request.failure().errorText === 'net::ERR_INTERNET_DISCONNECTED';
      });
      const page = await context.newPage();
      trackDeferredChunk(page);
      page.on('pageerror', (error) => errorMessages.push(error.stack || error.message));
      page.on('console', (message) => {
        const isAppError =
          message.type() === 'error' && !BROWSER_NETWORK_MESSAGE.test(message.text());
        if (isAppError) errorMessages.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const isExpected = (message) => canMapWorkerFail && MAP_WORKER_MESSAGE.test(message);
    expect(errorMessages.filter((message) => !isExpected(message))).toEqual([]);
  },
});
