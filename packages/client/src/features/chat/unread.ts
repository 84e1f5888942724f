import { focusManager } from '@tanstack/react-query';
import type { UnreadThread } from '@turnout/domain/chat/thread.ts';
import { useEffect, useSyncExternalStore } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useIsScreenFocused } from '../../platform/screen-focus.ts';
import { useSession } from '../../core/session/context.ts';
import { isCoveredBy, markThreadReadCommand } from './commands.ts';
import type { ThreadLog } from './sync/thread-log.ts';
import { getThreadSync } from './sync/thread-sync.ts';

/** Returns a predicate for the threads that a read marker in the outbox covers. */
export function useIsReadOnDevice(): (thread: UnreadThread) => boolean {
  const entries = useOutboxEntries(markThreadReadCommand);
  return (thread) => entries.some((entry) => isCoveredBy(thread, entry.payload));
}

export function useUnreadThreadCount(): number {
  const threads = useApiQuery('listUnreadThreads', {}).data?.items ?? [];
  const isReadOnDevice = useIsReadOnDevice();
  return threads.filter((thread) => !isReadOnDevice(thread)).length;
}

/** Queues a read marker whenever the thread is on screen with new messages from others. */
export function useMarkThreadRead(
  threadId: string | null,
  { messages, readSeq, syncCursor = 0 }: ThreadLog,
): void {
  const session = useSession();
  const isScreenFocused = useIsScreenFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const hasUnread = messages.some(
    ({ seq, senderId }) => seq > readSeq && seq <= syncCursor && senderId !== session.userId,
  );
  const throughSeq = hasUnread && isScreenFocused && isAppActive ? syncCursor : null;

  useEffect(() => {
    if (threadId === null || throughSeq === null) return;
    const { setReadSeq } = getThreadSync(session, threadId);
    session.outbox
      .enqueue(markThreadReadCommand, { threadId, throughSeq })
      .then(() => setReadSeq(throughSeq), console.warn);
  }, [session, threadId, throughSeq]);
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
