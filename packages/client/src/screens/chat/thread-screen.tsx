import type { LegendListRef } from '@legendapp/list/react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { Composer } from '../../features/chat/composer.tsx';
import { MessageList } from '../../features/chat/message-list.tsx';
import { ThreadHeader } from '../../features/chat/thread-header.tsx';
import { useMarkThreadRead } from '../../features/chat/unread.ts';
import { useMessageRows } from '../../features/chat/use-message-rows.ts';
import { useThread, useThreadLog, type ThreadLogQuery } from '../../features/chat/use-thread.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFailure, StaleBanner } from '../../ui/query/query-failure.tsx';
import { isAccessError } from '../../ui/query/query-state.ts';
import { Screen } from '../../ui/screen.tsx';
import { RowsSkeleton } from '../../ui/skeleton.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  return <Thread key={route.params.threadId} threadId={route.params.threadId} />;
}

export function Thread({ threadId }: { threadId: string }): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  const thread = useThread(threadId);
  const query = useThreadLog(threadId);
  const { data: log, error } = query;
  const rows = useMessageRows(threadId, log.messages);
  useMarkThreadRead(threadId, log);

  const footer =
    thread?.canWrite === false ? (
      <Text variant="detail" color="muted" align="center">
        You can’t send messages in this chat any more
      </Text>
    ) : (
      <Composer
        threadId={threadId}
        onQueued={() => void listRef.current?.scrollToEnd({ animated: false })}
      />
    );

  return (
    <Screen
      layout="fixed"
      header={<ThreadHeader thread={thread} />}
      footer={!isAccessError(error) && footer}
    >
      {error && rows.length > 0 && (
        <StaleBanner
          query={query}
          error={error}
          style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}
        />
      )}
      {rows.length > 0 ? (
        <MessageList
          ref={listRef}
          threadId={threadId}
          rows={rows}
          hasOlder={log.hasOlder}
          showsSenders={thread?.kind !== 'direct'}
        />
      ) : (
        <Stack flex padding="lg" style={{ overflow: 'hidden' }}>
          <Placeholder query={query} />
        </Stack>
      )}
    </Screen>
  );
}

function Placeholder({ query }: { query: ThreadLogQuery }): ReactElement {
  if (query.data.syncCursor !== undefined) {
    return <EmptyState icon={MessageCircle} message="No messages yet" hint="Say hello." />;
  }
  return query.error ? <QueryFailure query={query} error={query.error} /> : <RowsSkeleton />;
}
