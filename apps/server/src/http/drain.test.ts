import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import fastify from 'fastify';
import { afterEach, expect, test, vi } from 'vitest';
import { drainOnClose } from './drain.ts';

afterEach(() => vi.useRealTimers());

/** Its only route sends one chunk, and never ends the response. */
async function startApp() {
  // Fake timers would also fire Fastify's plugin timeout.
  const app = fastify({ pluginTimeout: 0 });
  drainOnClose(app, []);
  app.get('/', () => {
    const body = new PassThrough();
    body.write('first chunk');
    return body;
  });
  return { app, url: new URL(await app.listen({ host: '127.0.0.1', port: 0 })) };
}

test('a connection that has sent nothing is closed without waiting for the timeout', async () => {
  const { app, url } = await startApp();
  connect(Number(url.port), url.hostname);
  const [socket] = await once(app.server, 'connection');
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  await app.close();

  expect(socket.destroyed).toBe(true);
});

test('a stalled download is aborted after 15 s', async () => {
  const { app, url } = await startApp();
  const response = await fetch(url);
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  const closed = app.close();
  await vi.waitUntil(() => !app.server.listening);
  vi.advanceTimersByTime(15_000);

  await closed;
  await expect(response.text()).rejects.toThrow('terminated');
});
