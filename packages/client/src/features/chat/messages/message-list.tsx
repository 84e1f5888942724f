import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../../core/session/context.ts';
import { Button } from '../../../ui/controls/button.tsx';
import { getListKeyboardProps } from '../../../ui/layout/list-keyboard-props.ts';
import { Stack } from '../../../ui/layout/stack.tsx';
import { Banner } from '../../../ui/status/banner.tsx';
import { sizes, space } from '../../../ui/theme/tokens.ts';
import type { ChatReference } from '../chat-reference.ts';
import { getThreadSync } from '../sync/thread-sync.ts';
import { MessageItem } from './message-item.tsx';
import { MessageMenu } from './message-menu.tsx';
import type { MessageRow, ShownMessage } from './message-rows.ts';

const ESTIMATED_ROW_HEIGHT = 72;

interface MessageListProps {
  chat: ChatReference;
  rows: MessageRow[];
  hasOlder: boolean;
  showsSenders: boolean;
  ref: Ref<LegendListRef>;
}

/** Starts at the newest message, follows new ones, and loads older ones above without moving. */
export function MessageList({
  chat,
  rows,
  hasOlder,
  showsSenders,
  ref,
}: MessageListProps): ReactElement {
  const session = useSession();
  const [menu, setMenu] = useState<{ message: ShownMessage; isOpen: boolean } | null>(null);
  const openMenu = useCallback((message: ShownMessage) => setMenu({ message, isOpen: true }), []);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      if (chat.threadId !== null) await getThreadSync(session, chat.threadId).fetchOlderMessages();
    },
  });

  function loadOlderMessages(): void {
    if (hasOlder && !isPending) mutate();
  }

  const olderAction = { isBusy: isPending, onPress: loadOlderMessages };
  const olderControl = error ? (
    <Banner tone="warning" message={error.message} action={{ ...olderAction, label: 'Retry' }} />
  ) : (
    <Button {...olderAction} label="Show earlier messages" variant="plain" />
  );

  return (
    <>
      <LegendList
        ref={ref}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item }) => (
          <MessageItem {...item} showsSenders={showsSenders} onOpenMenu={openMenu} />
        )}
        extraData={showsSenders}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={<Stack style={styles.header}>{hasOlder && olderControl}</Stack>}
        {...getListKeyboardProps('interactive')}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {menu && (
        <MessageMenu {...menu} chat={chat} onClose={() => setMenu({ ...menu, isOpen: false })} />
      )}
    </>
  );
}

function getRowKey({ message }: MessageRow): string {
  return message.id;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: space.lg, paddingRight: space.lg, paddingBottom: space.md },
  // Its height is the same in every state, so that the rows below it stay in place.
  header: { minHeight: sizes.row, justifyContent: 'flex-end' },
});
