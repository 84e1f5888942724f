import type { MessageContent } from '@turnout/domain/chat/message.ts';
import type { SessionServices } from '../../../core/session/services.ts';
import { createSessionScoped } from '../../../core/session/session-scoped.ts';
import { connectThread, type ThreadConnection } from './thread-connection.ts';
import { createThreadStore, type ThreadStore } from './thread-store.ts';

/** One thread on this device, shared by its screens and the outbox. */
export interface ThreadSync extends ThreadStore {
  /** Keeps the thread live until the returned function is called. */
  open: () => () => void;
  /** Uses the socket when it is open, and otherwise HTTP, which also gives the reason for a refusal. */
  sendMessage: (messageId: string, content: MessageContent) => Promise<void>;
}

const getSyncsByThreadId = createSessionScoped(() => new Map<string, ThreadSync>());

export function getThreadSync(session: SessionServices, threadId: string): ThreadSync {
  const syncsByThreadId = getSyncsByThreadId(session);
  const sync = syncsByThreadId.get(threadId) ?? createThreadSync(session, threadId);
  syncsByThreadId.set(threadId, sync);
  return sync;
}

function createThreadSync(session: SessionServices, threadId: string): ThreadSync {
  const threadStore = createThreadStore(session, threadId);
  let connection: ThreadConnection | undefined;
  let openCount = 0;
  session.signal.addEventListener('abort', closeConnection);

  function closeConnection(): void {
    connection?.close();
    connection = undefined;
  }

  function releaseThread(): void {
    openCount -= 1;
    if (openCount > 0) return;
    closeConnection();
    threadStore.dropOlderMessages();
  }

  return {
    ...threadStore,
    open: () => {
      openCount += 1;
      // A failure from an earlier visit no longer holds: the user may have just joined again.
      closeConnection();
      threadStore.store.setState({ error: null });
      connection = connectThread(session, threadId, threadStore);
      return releaseThread;
    },
    sendMessage: async (messageId, content) => {
      const message =
        (await connection?.sendMessage({ ...content, type: 'msg', id: messageId })) ??
        (await session.api.sendMessage({ params: { id: threadId, messageId }, body: content }));
      threadStore.storeMessage(message);
    },
  };
}
