import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useListedThread } from '../../features/chat/use-thread.ts';
import { QueryFailure } from '../../ui/query/query-failure.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RowsSkeleton } from '../../ui/skeleton.tsx';
import { Thread } from './thread-screen.tsx';

export function DirectChatScreen({ route }: ScreenProps<'DirectChat'>): ReactElement {
  const { userId } = route.params;
  const query = useApiQuery('openDirectThread', { params: { userId } });
  const listedThread = useListedThread(({ peer }) => peer?.id === userId);
  const thread = getVisibleData(query) ?? listedThread;
  if (thread) return <Thread key={thread.id} threadId={thread.id} />;
  return (
    <Screen header={<ScreenHeader title="Chat" />}>
      {query.error ? <QueryFailure query={query} error={query.error} /> : <RowsSkeleton />}
    </Screen>
  );
}
