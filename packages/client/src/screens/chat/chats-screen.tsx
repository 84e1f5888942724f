import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, type ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { ThreadRow, UnlistedChatRow } from '../../features/chat/thread-row.tsx';
import { usePrependUnlistedChats, type ChatListItem } from '../../features/chat/unlisted-chats.ts';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useApiList('listThreads', {});
  const now = useNow();
  const prependUnlistedChats = usePrependUnlistedChats();
  const renderItem = useCallback(
    (item: ChatListItem) =>
      item.kind === 'unlisted' ? (
        <UnlistedChatRow chat={item} />
      ) : (
        <ThreadRow thread={item} now={now} />
      ),
    [now],
  );
  return (
    <Screen layout="fixed" header={<ScreenHeader title="Chats" variant="large" />}>
      <QueryList<ChatListItem>
        query={query}
        variant="rows"
        getKey={(item) => (item.kind === 'unlisted' ? item.peerId : item.id)}
        renderItem={renderItem}
        transformItems={prependUnlistedChats}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={MessageCircle}
            message="No chats yet"
            hint="Every event and community that you join has one."
            action={{
              label: 'Find an event',
              onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
            }}
          />
        }
      />
    </Screen>
  );
}
