import { createCoalescer } from '../../core/coalescer.ts';
import { createSystemContext } from '../../core/context.ts';
import type { Services } from '../../core/services.ts';
import { subscribeToRelayedMessages } from '../../realtime/message-relay.ts';
import { createSocketIndex } from '../../realtime/socket-index.ts';
import { scheduleSweeps } from '../../realtime/sweep.ts';
import { deliverRelayedMessage, refreshRoom, type Room, type RoomSocket } from './room.ts';

const RETRY_DELAY_MS = 1_000;

interface Rooms {
  addSocket: (socket: RoomSocket) => void;
  removeSocket: (socket: RoomSocket) => void;
}

/** Holds this process's rooms, and refreshes each one when the bus reports a change to it. */
export function createRooms(services: Services, signal: AbortSignal): Rooms {
  const { bus, logger } = services;
  const roomsByThreadId = new Map<string, Room>();
  const index = createSocketIndex<RoomSocket>();

  const requestRefresh = createCoalescer(async (threadId) => {
    const room = roomsByThreadId.get(threadId);
    if (!room) return;
    await refreshRoom(createSystemContext(services), room).catch((error: unknown) => {
      logger.warn({ err: error }, 'Room refresh failed');
      setTimeout(() => void checkRoom(threadId), RETRY_DELAY_MS).unref();
    });
  });

  async function checkRoom(threadId: string): Promise<void> {
    const room = roomsByThreadId.get(threadId);
    if (!room) return;
    room.uncheckedSockets = new Set(room.sockets);
    await requestRefresh(threadId);
  }

  function checkSocket(socket: RoomSocket): void {
    roomsByThreadId.get(socket.threadId)?.uncheckedSockets.add(socket);
    void requestRefresh(socket.threadId);
  }

  /** One room at a time, so that a sweep uses one pooled connection. */
  async function checkEveryRoom(): Promise<void> {
    for (const threadId of [...roomsByThreadId.keys()]) await checkRoom(threadId);
  }

  subscribeToRelayedMessages(bus, (message) => {
    const room = roomsByThreadId.get(message.threadId);
    if (room && !deliverRelayedMessage(room, message)) void requestRefresh(room.threadId);
  });
  bus.subscribe('thread-messages', (threadIds) => {
    for (const threadId of threadIds) void requestRefresh(threadId);
  });
  bus.subscribe('thread-access', (threadIds) => {
    for (const threadId of threadIds) void checkRoom(threadId);
  });
  bus.subscribe('user-access', (userIds) => index.listSockets(userIds).forEach(checkSocket));
  scheduleSweeps(bus, signal, () => void checkEveryRoom());

  return {
    addSocket: (socket) => {
      const { threadId } = socket;
      const room: Room = roomsByThreadId.get(threadId) ?? {
        threadId,
        sockets: new Set(),
        uncheckedSockets: new Set(),
        isRefreshing: false,
      };
      roomsByThreadId.set(threadId, room);
      room.sockets.add(socket);
      index.addSocket(socket);
      checkSocket(socket);
    },
    removeSocket: (socket) => {
      const room = roomsByThreadId.get(socket.threadId);
      room?.sockets.delete(socket);
      if (room?.sockets.size === 0) roomsByThreadId.delete(socket.threadId);
      index.removeSocket(socket);
    },
  };
}
