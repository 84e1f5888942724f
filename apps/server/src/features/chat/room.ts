import type { Message } from '@turnout/domain/chat/message.ts';
import { CLOSE_CODES } from '@turnout/domain/realtime/protocol.ts';
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { canReadThread, selectHiddenSenderIds } from '../../access/threads.ts';
import type { SystemContext } from '../../core/context.ts';
import { defineStatement, type Placeholders } from '../../db/statement.ts';
import {
  encodeFrame,
  sendEncodedFrames,
  sendFrame,
  type AuthenticatedSocket,
} from '../../realtime/socket.ts';
import { selectMessages } from './message-view.ts';

const DELIVERY_BATCH_SIZE = 500;

export interface RoomSocket extends AuthenticatedSocket {
  threadId: string;
  /** Undefined until the user's right to read is confirmed. The socket receives nothing before. */
  blockedIds?: string[];
}

/** One process's open sockets to one thread. */
export interface Room {
  threadId: string;
  sockets: Set<RoomSocket>;
  /** The sockets whose rights must be checked before the next delivery. */
  uncheckedSockets: Set<RoomSocket>;
  /** The last `changedSeq` that was delivered. Undefined until a socket has been admitted. */
  cursor?: number;
  isRefreshing: boolean;
}

/** Brings `room` up to date with the tables. Calls for one room must not overlap. */
export async function refreshRoom(ctx: SystemContext, room: Room): Promise<void> {
  room.isRefreshing = true;
  try {
    let hasMore = true;
    while (hasMore) {
      await checkSockets(ctx, room);
      hasMore = await deliverChanges(ctx, room);
    }
  } catch (error) {
    // The failed query may have been a check of rights.
    room.uncheckedSockets = new Set(room.sockets);
    throw error;
  } finally {
    room.isRefreshing = false;
  }
}

/** Returns false, and delivers nothing, if `room` needs a refresh first. */
export function deliverRelayedMessage(room: Room, message: Message): boolean {
  const isIdle = !room.isRefreshing && room.uncheckedSockets.size === 0;
  if (!isIdle || room.cursor !== message.changedSeq - 1) return false;
  broadcastMessages(room, [message]);
  return true;
}

export function closeAsForbidden({ webSocket }: AuthenticatedSocket): void {
  webSocket.close(CLOSE_CODES.forbidden, 'The thread is not available');
}

/** Closes the sockets of non-members. Sends `ready` to a new one, and to one whose blocks changed. */
async function checkSockets(ctx: SystemContext, room: Room): Promise<void> {
  const sockets = [...room.uncheckedSockets];
  if (sockets.length === 0) return;
  room.uncheckedSockets.clear();

  const readerId = sql.ref<string>('reader.id');
  const { rows } = await sql<{ id: string; lastSeq: number; blockedIds: string[] }>`
    select reader.id, threads.last_seq, ${selectHiddenSenderIds(readerId, room.threadId)} as blocked_ids
    from threads, unnest(${sockets.map((socket) => socket.userId)}::uuid[]) as reader (id)
    where threads.id = ${room.threadId} and ${canReadThread(readerId, room.threadId)}
  `.execute(ctx.db);
  room.cursor ??= rows[0]?.lastSeq;

  const blockedIdsByReaderId = new Map(rows.map((row) => [row.id, row.blockedIds]));
  for (const socket of sockets) {
    const blockedIds = blockedIdsByReaderId.get(socket.userId);
    if (!blockedIds) closeAsForbidden(socket);
    else if (!isEqual(blockedIds, socket.blockedIds)) sendFrame(socket, { type: 'ready' });
    socket.blockedIds = blockedIds;
  }
}

const selectChanges = defineStatement(
  (db, { threadId, cursor }: Placeholders<{ threadId: string; cursor: number }>) =>
    selectMessages({ db })
      .where('threadId', '=', threadId)
      .where('changedSeq', '>', cursor)
      .orderBy('changedSeq')
      .limit(sql.lit(DELIVERY_BATCH_SIZE)),
);

/** Sends the next changes after the room's cursor. Returns whether more may be waiting. */
async function deliverChanges(ctx: SystemContext, room: Room): Promise<boolean> {
  if (room.cursor === undefined) return false;
  const messages = await selectChanges(ctx.db, { threadId: room.threadId, cursor: room.cursor });
  if (messages.length === 0) return false;
  // A right may have been lost while the query ran.
  await checkSockets(ctx, room);
  broadcastMessages(room, messages);
  return messages.length === DELIVERY_BATCH_SIZE;
}

function broadcastMessages(room: Room, messages: Message[]): void {
  room.cursor = messages.at(-1)?.changedSeq;
  const frames = messages.map((message) => encodeFrame({ type: 'msg', message }));
  const filterFrames = (blockedIds: (string | null | undefined)[]): Buffer[] =>
    frames.filter((_frame, index) => !blockedIds.includes(messages[index]?.senderId));
  for (const socket of room.sockets) {
    const { blockedIds } = socket;
    if (blockedIds)
      sendEncodedFrames(socket, blockedIds.length > 0 ? filterFrames(blockedIds) : frames);
  }
}
