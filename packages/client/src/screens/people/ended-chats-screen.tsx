import { useNavigation } from '@react-navigation/native';
import type { EndedChat } from '@turnout/domain/safety/endpoints.ts';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { formatClockTime, formatDay } from '../../features/chat/labels.ts';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryView } from '../../ui/query/query-view.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Text } from '../../ui/text.tsx';

export function EndedChatsScreen(): ReactElement {
  const query = useApiQuery('listEndedChats', {});
  return (
    <Screen header={<ScreenHeader title="Report hidden messages" />}>
      <Text variant="detail" color="muted">
        Messages disappear when either of you blocks or disconnects, but you can still report them.
        Moderators will see who sent them, and what they last wrote.
      </Text>
      <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map((chat) => (
                <EndedChatRow key={chat.lastMessageId} {...chat} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon={MessageCircleOff}
              message="No messages are hidden from you"
              hint="To report a message that you can still see, tap it."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function EndedChatRow({ lastMessageId, lastMessageAt, isGroup }: EndedChat): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <ListRow
      leading={<IconTile icon={MessageCircleOff} tone="neutral" />}
      title={`${formatDay(lastMessageAt, now)}, ${formatClockTime(lastMessageAt)}`}
      subtitle={isGroup ? 'Their last message in a group chat' : 'Their last message to you'}
      onPress={() =>
        navigation.navigate('Report', { subjectKind: 'message', subjectId: lastMessageId })
      }
    />
  );
}
