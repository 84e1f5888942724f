import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from './test-server.ts';

const WEB_ROOT = path.resolve(import.meta.dirname, '../../apps/web/dist');
const TOKEN_STORAGE_KEY = 'turnout.session-token';
/** Each refused or failed request is logged as a console error, including that for the map's worker. */
const BROWSER_NETWORK_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|Error: Worker failed to load)/;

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
      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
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
    expect(errorMessages).toEqual([]);
  },
});
