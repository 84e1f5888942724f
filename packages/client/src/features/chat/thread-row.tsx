import { useNavigation } from '@react-navigation/native';
import type { ThreadView } from '@turnout/domain/chat/thread.ts';
import { formatAge } from '@turnout/domain/time/age.ts';
import BellOff from 'lucide-react-native/icons/bell-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useSession } from '../../core/session/context.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { Avatar } from '../../ui/graphics/avatar.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { CountBadge } from '../../ui/status/count-badge.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme/tokens.ts';
import { isSameChat, type ChatReference } from './chat-reference.ts';
import { sendMessageCommand } from './commands.ts';
import { useDraft } from './drafts.ts';
import { formatContent, formatPreview, formatThreadSubtitle } from './labels.ts';
import { useIsThreadMuted } from './mute.ts';
import { SenderAvatar } from './sender-avatar.tsx';
import type { UnlistedChat } from './unlisted-chats.ts';
import { useIsReadOnDevice } from './unread.ts';

export function ThreadRow({ thread, now }: { thread: ThreadView; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const isReadOnDevice = useIsReadOnDevice();
  const unsentPreview = useUnsentPreview({ threadId: thread.id, peerId: thread.peer?.id });
  const unreadCount = isReadOnDevice(thread) ? 0 : thread.unreadCount;
  const isMuted = useIsThreadMuted(thread);
  const isUnread = unreadCount > 0;

  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <Row gap="md" style={{ paddingVertical: space.md }}>
        <ThreadIcon thread={thread} />
        <Stack flex>
          <Row justify="space-between">
            <Text variant="bodyStrong" numberOfLines={1}>
              {thread.title}
            </Text>
            {thread.lastMessage && (
              <Text
                variant="caption"
                color={isUnread && !isMuted ? 'accent' : 'muted'}
                style={{ flexShrink: 0 }}
              >
                {formatAge(thread.lastMessage.sentAt, now)}
              </Text>
            )}
          </Row>
          {thread.event && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatThreadSubtitle(thread, now)}
            </Text>
          )}
          <Row justify="space-between">
            <Text variant="detail" color={isUnread ? 'text' : 'muted'} numberOfLines={1}>
              {unsentPreview && !isUnread ? unsentPreview : formatPreview(thread, userId)}
            </Text>
            {isMuted ? (
              <Stack style={{ flexShrink: 0 }}>
                <Tag icon={BellOff} label="Muted" />
              </Stack>
            ) : (
              <CountBadge count={unreadCount} />
            )}
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}

export function UnlistedChatRow({ chat: { peerId, title } }: { chat: UnlistedChat }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={useUnsentPreview({ threadId: null, peerId }) ?? undefined}
      leading={<Avatar name={title} size="medium" />}
      numberOfLines={1}
      hasChevron={false}
      onPress={() => navigation.navigate('DirectChat', { userId: peerId, displayName: title })}
    />
  );
}

/** Describes the thread's draft, or else its newest message in the outbox. */
function useUnsentPreview(chat: ChatReference): string | null {
  const [draft] = useDraft(chat);
  const entry = useOutboxEntries(sendMessageCommand, (payload) => isSameChat(payload, chat)).at(-1);
  if (draft.trim() !== '') return `Draft: ${formatContent(draft)}`;
  if (!entry) return null;
  return `${isWaitingEntry(entry) ? 'Sending' : 'Not sent'}: ${formatContent(entry.payload.text)}`;
}

function ThreadIcon({ thread }: { thread: ThreadView }): ReactElement {
  if (thread.event) return <ActivityIcon activity={thread.event.activity} />;
  if (thread.kind === 'direct') return <SenderAvatar user={thread.peer} size="medium" />;
  return <IconTile icon={Users} size="regular" tone="accent" />;
}
