import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useEvent } from '../../features/events/use-event.ts';
import { UserAvatar } from '../../features/users/user-avatar.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { Tag } from '../../ui/status/tag.tsx';

export function AttendeesScreen({ route, navigation }: ScreenProps<'Attendees'>): ReactElement {
  const { eventId } = route.params;
  const event = getVisibleData(useEvent(eventId));
  const query = useApiList('listAttendees', { params: { id: eventId } });
  const emptyMessage = event?.goingCount
    ? "This event's attendees aren't shown to you"
    : 'No one has joined yet';

  return (
    <Screen layout="fixed" header={<ScreenHeader title="Attendees" subtitle={event?.title} />}>
      <QueryList
        query={query}
        variant="rows"
        getKey={(user) => user.id}
        renderItem={(user) => (
          <ListRow
            leading={<UserAvatar user={user} />}
            title={user.displayName}
            tag={user.id === event?.hostId && <Tag label="Host" tone="accent" />}
            onPress={() => navigation.navigate('Person', { userId: user.id })}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={<EmptyState icon={Users} message={emptyMessage} />}
      />
    </Screen>
  );
}
