import fastifyWebsocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { createSystemContext } from '../core/context.ts';
import type { Services } from '../core/services.ts';
import { authenticateToken } from '../core/sessions.ts';
import { readFrames } from './frame-reader.ts';
import { startHeartbeat } from './heartbeat.ts';
import { createSessionWatcher } from './session-watcher.ts';
import type { Socket, SocketHandlers, SocketRoute } from './socket.ts';

const MAX_FRAME_BYTES = 16 * 1024;

/** `signal` is aborted when the server closes. */
type SocketRouteFactory = (services: Services, signal: AbortSignal) => SocketRoute[];

export async function registerSockets(
  app: FastifyInstance,
  services: Services,
  createRoutes: SocketRouteFactory,
): Promise<void> {
  const controller = new AbortController();
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // `ws` has already started to close the socket, with the code that matches the client's fault.
    errorHandler: (error) => services.logger.debug({ err: error }, 'Socket failed'),
    // A closing handshake with an unreachable phone would delay the shutdown by 30 s.
    preClose: (done) => {
      controller.abort();
      for (const webSocket of app.websocketServer.clients) webSocket.terminate();
      app.websocketServer.close(() => done());
    },
  });
  startHeartbeat(app.websocketServer.clients, controller.signal);
  const watchSession = createSessionWatcher(services, controller.signal);

  function acceptSocket(route: SocketRoute, socket: Socket, params: unknown): void {
    async function authenticateSocket(token: string): Promise<SocketHandlers | undefined> {
      const { userId, sessionId } = await authenticateToken(createSystemContext(services), token);
      if (socket.webSocket.readyState !== socket.webSocket.OPEN) return undefined;
      const authenticatedSocket = { ...socket, userId, sessionId };
      watchSession(authenticatedSocket);
      return route.onOpen(authenticatedSocket, params);
    }
    readFrames(socket, authenticateSocket, services.logger);
  }

  for (const route of createRoutes(services, controller.signal)) {
    app.get(route.path, { websocket: true }, (webSocket, request) =>
      acceptSocket(route, { webSocket, stream: request.socket }, request.params),
    );
  }
}
