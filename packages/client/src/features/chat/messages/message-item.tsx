import { memo, type ReactElement } from 'react';
import { useSession } from '../../../core/session/context.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { Bubble, BubbleRow } from '../../../ui/layout/bubble.tsx';
import { Stack } from '../../../ui/layout/stack.tsx';
import { Banner } from '../../../ui/status/banner.tsx';
import { Text } from '../../../ui/text.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { Photo } from '../../photos/photo.tsx';
import { EntryStatus } from '../../sync/entry-status.tsx';
import { ProfileLink } from '../../users/profile-link.tsx';
import { DELETED_MESSAGE_TEXT, formatClockTime, formatDay, getSenderName } from '../labels.ts';
import { SenderAvatar } from '../sender-avatar.tsx';
import type { MessageRow, ShownMessage } from './message-rows.ts';

interface MessageItemProps extends MessageRow {
  /** False in a direct thread, where the side shows who wrote. */
  showsSenders: boolean;
  onOpenMenu: (message: ShownMessage) => void;
}

export const MessageItem = memo(function MessageItem(props: MessageItemProps): ReactElement {
  const { message, startsDay, startsGroup } = props;
  return (
    <Stack gap="md" style={{ paddingTop: startsGroup ? space.md : space.xs }}>
      {startsDay && <DaySeparator instant={message.sentAt} />}
      {message.kind === 'system' ? <Banner message={message.text} /> : <UserMessage {...props} />}
    </Stack>
  );
});

function DaySeparator({ instant }: { instant: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="captionStrong" color="muted" align="center">
      {formatDay(instant, useNow())}
    </Text>
  );
}

function UserMessage({
  message,
  startsGroup,
  endsGroup,
  showsSenders,
  onOpenMenu,
}: MessageItemProps): ReactElement {
  const isOwn = message.senderId === useSession().userId;
  const showsSender = showsSenders && !isOwn;
  const senderAvatar = message.sender ? (
    <ProfileLink user={message.sender} />
  ) : (
    <SenderAvatar user={null} size="small" />
  );
  const avatar = startsGroup ? senderAvatar : null;
  return (
    <BubbleRow isOwn={isOwn} avatar={showsSender ? avatar : undefined}>
      {showsSender && startsGroup && (
        <Text variant="captionStrong" color="muted" numberOfLines={1}>
          {getSenderName(message)}
        </Text>
      )}
      {message.isDeleted && <Bubble text={DELETED_MESSAGE_TEXT} variant="deleted" />}
      {message.photoUrl !== null && (
        <Photo
          photoUrl={message.photoUrl}
          label={isOwn ? 'Your photo' : `Photo from ${getSenderName(message)}`}
          variant="message"
          onOpenMenu={() => onOpenMenu(message)}
        />
      )}
      {message.text !== '' && (
        <Bubble
          text={message.text}
          variant={isOwn ? 'own' : 'other'}
          onOpenMenu={() => onOpenMenu(message)}
        />
      )}
      <MessageStatus message={message} showsTime={endsGroup} />
    </BubbleRow>
  );
}

function MessageStatus({
  message: { sendEntry, deleteEntry, sentAt },
  showsTime,
}: {
  message: ShownMessage;
  showsTime: boolean;
}): ReactElement | null {
  if (sendEntry) return <EntryStatus entry={sendEntry} waitingLabel="sending" />;
  if (deleteEntry) return <EntryStatus entry={deleteEntry} waitingLabel="deleting" />;
  if (!showsTime) return null;
  return (
    <Text variant="caption" color="muted">
      {formatClockTime(sentAt)}
    </Text>
  );
}
