import { useLinkTo } from '@react-navigation/native';
import type {
  NotificationKind,
  NotificationView,
} from '@turnout/domain/notifications/notification.ts';
import { formatAge } from '@turnout/domain/time/age.ts';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Crown from 'lucide-react-native/icons/crown';
import Dices from 'lucide-react-native/icons/dices';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { getNow } from '../../platform/clock.ts';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Tag } from '../../ui/status/tag.tsx';
import { Text } from '../../ui/text.tsx';

const ICONS_BY_KIND: Record<NotificationKind, LucideIcon> = {
  'waitlist-promoted': TicketCheck,
  'event-changed': CalendarClock,
  'event-cancelled': CalendarX,
  'community-transferred': Crown,
  'community-closed': DoorClosed,
  'connection-requested': UserPlus,
  'connection-accepted': UserCheck,
  'event-reminder': AlarmClock,
  'event-invitation': MailOpen,
  'event-removal': UserX,
  'event-readmission': CalendarCheck,
  'event-drawn': Dices,
  'event-walk-in': CalendarCheck,
  'event-no-show': UserX,
  'membership-requested': UserPlus,
  'membership-approved': UsersRound,
  'membership-changed': UsersRound,
  'host-message': Megaphone,
  'direct-message': MessagesSquare,
  'post-cheered': PartyPopper,
  'post-commented': MessageCircle,
};

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: NotificationView;
  isNew: boolean;
}): ReactElement {
  const linkTo = useLinkTo();
  const { kind, title, body, path, createdAt } = notification;
  return (
    <ListRow
      title={title}
      subtitle={body}
      onPress={() => linkTo(path)}
      leading={<IconTile icon={ICONS_BY_KIND[kind]} tone={isNew ? 'accent' : 'neutral'} />}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color="muted">
            {formatAge(createdAt, getNow())}
          </Text>
          {isNew && <Tag label="New" tone="accent" />}
        </Stack>
      }
    />
  );
}
