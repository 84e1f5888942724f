import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { createBatcher } from '../core/batcher.ts';
import type { Services } from '../core/services.ts';
import { isAnyOf } from '../db/expressions.ts';
import { createSocketIndex } from './socket-index.ts';
import type { AuthenticatedSocket } from './socket.ts';
import { scheduleSweeps } from './sweep.ts';

/** Returns a function that registers a socket, which is then closed when its session ends. */
export function createSessionWatcher(
  { bus, db, logger }: Services,
  signal: AbortSignal,
): (socket: AuthenticatedSocket) => void {
  const index = createSocketIndex();

  const isSessionLive = createBatcher<string, boolean>(async (_key, sessionIds) => {
    const rows = await db
      .selectFrom('sessions')
      .select('id')
      .where(isAnyOf('id', sessionIds))
      .execute();
    const liveIds = new Set(rows.map((row) => row.id));
    return sessionIds.map((sessionId) => liveIds.has(sessionId));
  });

  async function checkSession({ sessionId, webSocket }: AuthenticatedSocket): Promise<void> {
    if (await isSessionLive('sessions', sessionId)) return;
    webSocket.close(CLOSE_CODES.unauthenticated, 'The session has ended');
  }

  /** A failed check is repeated by the next sweep. */
  function checkSessions(sockets: AuthenticatedSocket[]): void {
    Promise.all(sockets.map(checkSession)).catch((error: unknown) => {
      logger.warn({ err: error }, 'Session check failed');
    });
  }

  bus.subscribe('user-access', (userIds) => checkSessions(index.listSockets(userIds)));
  scheduleSweeps(bus, signal, () => checkSessions(index.listSockets()));

  return (socket) => {
    index.addSocket(socket);
    socket.webSocket.on('close', () => index.removeSocket(socket));
    // The session may have ended between its authentication and this registration.
    checkSessions([socket]);
  };
}
