import { USER_SOCKET_PATH } from '@turnout/domain/realtime/protocol.ts';
import { USER_TOPICS } from '@turnout/domain/realtime/topics.ts';
import type { Bus } from './bus.ts';
import type { SocketIndex } from './socket-index.ts';
import { broadcastFrame, sendFrame, type AuthenticatedSocket, type SocketRoute } from './socket.ts';

/** `/ws/me`, which passes on the signals of `signalUsers`. It keeps its sockets in `userSockets`. */
export function createUserSocketRoute(
  bus: Bus,
  userSockets: SocketIndex<AuthenticatedSocket>,
): SocketRoute {
  for (const topic of USER_TOPICS) {
    bus.subscribe(`user:${topic}`, (userIds) =>
      broadcastFrame(userSockets.listSockets(userIds), { type: 'changed', topic }),
    );
  }
  bus.subscribeToLoss(() => broadcastFrame(userSockets.listSockets(), { type: 'ready' }));

  return {
    path: USER_SOCKET_PATH,
    onOpen: (socket) => {
      userSockets.addSocket(socket);
      sendFrame(socket, { type: 'ready' });
      return { onClose: () => userSockets.removeSocket(socket) };
    },
  };
}
