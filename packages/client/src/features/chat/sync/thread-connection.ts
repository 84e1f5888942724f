import type { Message } from '@turnout/domain/chat/message.ts';
import type { SendFrame, ServerFrame } from '@turnout/domain/realtime/frames.ts';
import { getThreadSocketPath } from '@turnout/domain/realtime/protocol.ts';
import { computeBackoffMs } from '../../../core/backoff.ts';
import { openSocket } from '../../../core/realtime/socket.ts';
import type { SessionServices } from '../../../core/session/services.ts';
import type { ThreadStore } from './thread-store.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

/** The socket of an open thread. It keeps the thread's store up to date until it is closed. */
export interface ThreadConnection {
  /** Resolves with null unless the socket confirms the message, which may still have been stored. */
  sendMessage: (frame: SendFrame & { id: string }) => Promise<Message | null>;
  close: () => void;
}

export function connectThread(
  session: SessionServices,
  threadId: string,
  threadStore: ThreadStore,
): ThreadConnection {
  const waitersByMessageId = new Map<string, (message: Message | null) => void>();
  const stopRetrying = retryFailedFetches(threadStore);
  const socket = openSocket(session, getThreadSocketPath(threadId), {
    onFrame: handleFrame,
    // HTTP tells why the socket ended, and delivers messages on a network that blocks sockets.
    onDisconnect: () => {
      releaseWaiters();
      void threadStore.fetchChanges();
    },
  });
  // Messages show sooner than the socket's handshake allows. Its `ready` frame fetches again.
  void threadStore.fetchChanges();

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') void threadStore.fetchChanges();
    if (frame.type === 'error' && frame.id) waitersByMessageId.get(frame.id)?.(null);
    if (frame.type === 'msg') {
      threadStore.receiveFrame(frame.message);
      waitersByMessageId.get(frame.message.id)?.(frame.message);
    }
  }

  function releaseWaiters(): void {
    for (const resolveWaiter of waitersByMessageId.values()) resolveWaiter(null);
  }

  return {
    sendMessage: async (frame) => {
      if (!socket.sendFrame(frame)) return null;
      const timer = setTimeout(socket.reconnect, ACKNOWLEDGEMENT_TIMEOUT_MS);
      const message = await new Promise<Message | null>((resolve) =>
        waitersByMessageId.set(frame.id, resolve),
      );
      clearTimeout(timer);
      waitersByMessageId.delete(frame.id);
      return message;
    },
    close: () => {
      socket.close();
      stopRetrying();
      releaseWaiters();
    },
  };
}

/** Returns a function that stops the retries. */
function retryFailedFetches({ store, fetchChanges }: ThreadStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  const unsubscribe = store.subscribe(({ error }, previousState) => {
    if (error === previousState.error) return;
    clearTimeout(timer);
    if (error) timer = setTimeout(() => void fetchChanges(), computeBackoffMs(failureCount));
    failureCount = error ? failureCount + 1 : 0;
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
