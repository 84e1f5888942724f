import { setTimeout as sleep } from 'node:timers/promises';
import { selectThreadMembers } from '../../access/threads.ts';
import { createCoalescer } from '../../core/coalescer.ts';
import type { Services } from '../../core/services.ts';
import { subscribeToRelayedMessages } from '../../realtime/message-relay.ts';
import type { SocketIndex } from '../../realtime/socket-index.ts';
import { broadcastFrame, type AuthenticatedSocket } from '../../realtime/socket.ts';

// Each signal makes an app send a request, so one thread signals at most 400 sockets a second.
const SOCKETS_PER_STEP = 100;
const STEP_INTERVAL_MS = 250;

/** When a thread's messages change, tells those of its members who have `/ws/me` open here. */
export function relayUnreadSignals(
  { bus, db, logger }: Services,
  userSockets: SocketIndex<AuthenticatedSocket>,
): void {
  const signalMembers = createCoalescer(async (threadId) => {
    if (userSockets.isEmpty()) return;
    const members = await db
      .selectFrom(selectThreadMembers({ threadId }).as('members'))
      .select('userId')
      .execute();
    const sockets = userSockets.listSockets(members.map((member) => member.userId));
    // The wait also applies with no sockets, which limits how often a busy thread runs the query.
    do {
      broadcastFrame(sockets.splice(0, SOCKETS_PER_STEP), { type: 'changed', topic: 'threads' });
      await sleep(STEP_INTERVAL_MS, undefined, { ref: false });
    } while (sockets.length > 0);
  });

  function requestSignals(threadId: string): void {
    signalMembers(threadId).catch((error: unknown) => {
      logger.warn({ err: error }, 'Unread signal failed');
    });
  }

  bus.subscribe('thread-messages', (threadIds) => threadIds.forEach(requestSignals));
  subscribeToRelayedMessages(bus, (message) => requestSignals(message.threadId));
}
