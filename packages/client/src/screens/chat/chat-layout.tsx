import type { LegendListRef } from '@legendapp/list/react-native';
import { isAccessError, isOfflineError } from '@turnout/domain/api/errors.ts';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import { useSession } from '../../core/session/context.ts';
import type { ChatReference } from '../../features/chat/chat-reference.ts';
import { Composer } from '../../features/chat/composer.tsx';
import { MessageList } from '../../features/chat/messages/message-list.tsx';
import { useMessageRows } from '../../features/chat/messages/use-message-rows.ts';
import { ThreadHeader } from '../../features/chat/thread-header.tsx';
import { savePeerName } from '../../features/chat/unlisted-chats.ts';
import { useMarkThreadRead } from '../../features/chat/unread.ts';
import type { ThreadLogQuery } from '../../features/chat/use-thread.ts';
import { requestNotificationPermissionOnce } from '../../features/notifications/permission.ts';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { QueryFailure, StaleBanner } from '../../ui/query/query-failure.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';

interface ChatLayoutProps {
  chat: ChatReference;
  thread: ThreadView | undefined;
  query: ThreadLogQuery;
  /** Shown until `thread` has loaded. */
  fallbackTitle?: string;
}

export function ChatLayout({ chat, thread, query, fallbackTitle }: ChatLayoutProps): ReactElement {
  const session = useSession();
  const listRef = useRef<LegendListRef>(null);
  const { data: log, error } = query;
  const rows = useMessageRows(chat, log.messages);
  useMarkThreadRead(chat.threadId, log);

  function handleQueued(): void {
    void listRef.current?.scrollToEnd({ animated: false });
    if (!chat.peerId) return;
    const peerName = thread?.title ?? fallbackTitle;
    if (peerName) savePeerName(session, chat.peerId, peerName);
    // The reply to a direct message arrives as a notification.
    requestNotificationPermissionOnce(session).catch(console.warn);
  }

  const footer =
    thread?.canWrite === false ? (
      <Text variant="detail" color="muted" align="center">
        You can&apos;t send messages in this chat any more
      </Text>
    ) : (
      <Composer chat={chat} onQueued={handleQueued} />
    );

  return (
    <Screen
      layout="fixed"
      header={<ThreadHeader thread={thread} fallbackTitle={fallbackTitle} />}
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
          chat={chat}
          rows={rows}
          hasOlder={log.hasOlder}
          showsSenders={thread?.kind !== 'direct'}
        />
      ) : (
        <Stack flex padding="lg" style={{ overflow: 'hidden' }}>
          <Placeholder chat={chat} query={query} />
        </Stack>
      )}
    </Screen>
  );
}

function Placeholder({ chat, query }: Pick<ChatLayoutProps, 'chat' | 'query'>): ReactElement {
  if (query.data.syncCursor !== undefined) {
    return <EmptyState icon={MessageCircle} message="No messages yet" hint="Say hello." />;
  }
  if (chat.threadId === null && query.error && isOfflineError(query.error)) {
    return (
      <EmptyState
        icon={MessageCircle}
        message="Write your message"
        hint="It will be sent when you're back online."
      />
    );
  }
  return query.error ? <QueryFailure query={query} error={query.error} /> : <RowsSkeleton />;
}
