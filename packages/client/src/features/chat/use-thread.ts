import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useApiList, useApiQuery } from '../../core/query/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { getVisibleData, type QueryState } from '../../ui/query/query-state.ts';
import { EMPTY_LOG, type ThreadLog } from './sync/thread-log.ts';
import type { ThreadState } from './sync/thread-store.ts';
import { getThreadSync } from './sync/thread-sync.ts';

export type ThreadLogQuery = QueryState<ThreadLog> & { data: ThreadLog };

const EMPTY_STORE = createStore<ThreadState>(() => ({
  log: EMPTY_LOG,
  error: null,
  isFetching: false,
}));

/** Keeps the thread live while the component is mounted. The log is empty while `threadId` is null. */
export function useThreadLog(threadId: string | null): ThreadLogQuery {
  const session = useSession();
  const sync = threadId === null ? null : getThreadSync(session, threadId);
  useEffect(() => sync?.open(), [sync]);
  const { log, error, isFetching } = useStore(sync?.store ?? EMPTY_STORE);
  return { data: log, error, isFetching, refetch: async () => sync?.fetchChanges() };
}

export function useThread(threadId: string): ThreadView | undefined {
  const query = useApiQuery('getThread', { params: { id: threadId } });
  const listedThread = useListedThread(({ id }) => id === threadId);
  return getVisibleData(query) ?? listedThread;
}

/** Searches the cached Chats list, so that a thread has its title before it loads, and offline. */
export function useListedThread(isMatch: (thread: ThreadView) => boolean): ThreadView | undefined {
  const pages = useApiList('listThreads', {}, { enabled: false }).data?.pages;
  return pages?.flatMap((page) => page.items).find(isMatch);
}
