import type { AuthenticatedSocket } from './socket.ts';

/** A set of open sockets, indexed by user. */
export interface SocketIndex<Socket> {
  addSocket: (socket: Socket) => void;
  removeSocket: (socket: Socket) => void;
  /** The sockets of `userIds`, by default of every user. */
  listSockets: (userIds?: readonly string[]) => Socket[];
  isEmpty: () => boolean;
}

export function createSocketIndex<Socket extends AuthenticatedSocket>(): SocketIndex<Socket> {
  const socketsByUserId = new Map<string, Set<Socket>>();
  return {
    addSocket: (socket) => {
      const sockets = socketsByUserId.get(socket.userId) ?? new Set();
      socketsByUserId.set(socket.userId, sockets.add(socket));
    },
    removeSocket: (socket) => {
      const sockets = socketsByUserId.get(socket.userId);
      sockets?.delete(socket);
      if (sockets?.size === 0) socketsByUserId.delete(socket.userId);
    },
    listSockets: (userIds = [...socketsByUserId.keys()]) =>
      userIds.flatMap((userId) => [...(socketsByUserId.get(userId) ?? [])]),
    isEmpty: () => socketsByUserId.size === 0,
  };
}
