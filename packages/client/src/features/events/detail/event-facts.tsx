import { useNavigation } from '@react-navigation/native';
import {
  appendTimeZone,
  formatStartDate,
  formatTimeRange,
} from '@turnout/domain/events/event-time.ts';
import { getEventPlace, type EventView } from '@turnout/domain/events/event.ts';
import { getClosedReason } from '@turnout/domain/events/lifecycle.ts';
import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { splitPlaceLabel } from '@turnout/domain/places/label.ts';
import type { Place } from '@turnout/domain/places/place.ts';
import type { UserSummary } from '@turnout/domain/users/user.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { IconButton } from '../../../ui/icon-button.tsx';
import { IconTile } from '../../../ui/icon-tile.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { RowGroup } from '../../../ui/row-group.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { useNow } from '../../../ui/use-now.ts';
import { AddToCalendarButton } from '../../calendars/add-to-calendar-button.tsx';
import { useDistanceText } from '../../places/use-distance-text.ts';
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
      <PlaceRow place={getEventPlace(event)} />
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

export function PlaceRow({ place }: { place: Place }): ReactElement {
  const { name, region } = splitPlaceLabel(place.label);
  const distanceText = useDistanceText(place);
  const directions = useAction(() => Linking.openURL(getDirectionsUrl(place)));
  return (
    <ListRow
      leading={<IconTile icon={MapPin} />}
      title={name}
      subtitle={[distanceText, region].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={Navigation}
          label="Get directions"
          variant="tinted"
          onPress={directions.onPress}
        />
      }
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

/** Each URL opens that vendor's maps app when it is installed, and its website otherwise. */
function getDirectionsUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;
}
