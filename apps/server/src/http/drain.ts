import type { FastifyInstance } from 'fastify';
import type { Route } from './route.ts';

/**
 * Makes `app.close()` wait for these routes' handlers. Fastify waits only for open connections,
 * and a handler keeps running after its client has disconnected.
 */
export function drainOnClose(app: FastifyInstance, routes: Route[]): Route[] {
  const runningHandlers = new Set<Promise<unknown>>();
  app.addHook('preClose', (done) => {
    // Node closes only the connections that are idle now. The rest must close after their response.
    app.server.keepAliveTimeout = 1;
    done();
  });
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
