import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Route } from './route.ts';

/** Leaves the jobs time to stop before the process's shutdown timeout. */
const DRAIN_TIMEOUT_MS = 15_000;

/**
 * Makes `app.close()` wait for these routes' handlers. Fastify waits only for open connections,
 * and a handler keeps running after its client has disconnected.
 */
export function drainOnClose(app: FastifyInstance, routes: Route[]): Route[] {
  const runningHandlers = new Set<Promise<unknown>>();
  drainConnectionsOnClose(app);
  app.addHook('onClose', async () => {
    await Promise.allSettled(runningHandlers);
  });

  return routes.map((route) => ({
    ...route,
    handle: (ctx, input) => {
      const result = Promise.resolve(route.handle(ctx, input));
      runningHandlers.add(result);
      return result.finally(() => runningHandlers.delete(result));
    },
  }));
}

/** Node closes only the connections that are between two requests, and waits for the rest. */
function drainConnectionsOnClose(app: FastifyInstance): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', (done) => {
    // Closes each busy connection after its response.
    server.keepAliveTimeout = 1;
    // Browsers and proxies open connections before they have a request to send.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    // A client can stall in the middle of an upload or a download.
    setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
}
