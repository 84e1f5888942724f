import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { ThreadRow } from '../../features/chat/thread-row.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RowsSkeleton } from '../../ui/skeleton.tsx';
import { useNow } from '../../ui/use-now.ts';

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useApiList('listThreads', {});
  const now = useNow();
  return (
    <Screen layout="fixed" header={<ScreenHeader title="Chats" variant="large" />}>
      <QueryList
        query={query}
        variant="rows"
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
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
