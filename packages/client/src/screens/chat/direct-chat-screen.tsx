import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useListedThread, useThreadLog } from '../../features/chat/use-thread.ts';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { ChatLayout } from './chat-layout.tsx';

/** Takes messages before the server has created the thread, so a chat can be started offline. */
export function DirectChatScreen({ route }: ScreenProps<'DirectChat'>): ReactElement {
  const { userId, displayName } = route.params;
  const threadQuery = useApiQuery('openDirectThread', { params: { userId } });
  const listedThread = useListedThread(({ peer }) => peer?.id === userId);
  const thread = getVisibleData(threadQuery) ?? listedThread;
  const threadId = thread?.id ?? null;
  const logQuery = useThreadLog(threadId);
  const { error, isFetching, refetch } = threadQuery;
  return (
    <ChatLayout
      key={userId}
      chat={{ threadId, peerId: userId }}
      thread={thread}
      query={thread ? logQuery : { ...logQuery, error, isFetching, refetch }}
      fallbackTitle={displayName}
    />
  );
}
