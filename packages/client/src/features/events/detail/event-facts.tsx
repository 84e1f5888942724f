import { useNavigation } from '@react-navigation/native';
import {
  appendTimeZone,
  formatStartDate,
  formatTimeRange,
} from '@turnout/domain/events/event-time.ts';
import { getEventPlace, type EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../../ui/graphics/icon-tile.tsx';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { ListRow } from '../../../ui/layout/list-row.tsx';
import { RowGroup } from '../../../ui/layout/row-group.tsx';
import { AddToCalendarButton } from '../../calendars/add-to-calendar-button.tsx';
import { DirectionsRow } from '../../places/directions-row.tsx';
import { UserAvatar } from '../../users/user-avatar.tsx';

/** When and where the event is, and who hosts it. */
export function EventFacts({ event }: { event: EventView }): ReactElement {
  const now = useNow();
  return (
    <RowGroup>
      <TimeRow
        dateText={formatStartDate(event, now)}
        timeText={appendTimeZone(formatTimeRange(event, now), event)}
        actions={!getClosedReason(event, now) && <AddToCalendarButton eventId={event.id} />}
      />
      <DirectionsRow place={getEventPlace(event)} />
      {event.host && <HostRow host={event.host} />}
      {event.communityId && event.communityName && (
        <CommunityRow communityId={event.communityId} name={event.communityName} />
      )}
    </RowGroup>
  );
}

export function TimeRow({
  dateText,
  timeText,
  actions,
}: {
  dateText: string;
  timeText: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={CalendarDays} />}
      title={dateText}
      subtitle={timeText}
      actions={actions}
    />
  );
}

function HostRow({ host }: { host: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<UserAvatar user={host} />}
      title={host.displayName}
      subtitle="Host"
      onPress={() => navigation.navigate('Person', { userId: host.id })}
    />
  );
}

function CommunityRow({ communityId, name }: { communityId: string; name: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={UsersRound} />}
      title={name}
      subtitle="Community"
      onPress={() => navigation.navigate('CommunityDetail', { communityId })}
    />
  );
}
