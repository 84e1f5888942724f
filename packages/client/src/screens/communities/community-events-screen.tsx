import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useCommunity } from '../../features/communities/queries.ts';
import { EventCard } from '../../features/events/event-card.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

export function CommunityEventsScreen({ route }: ScreenProps<'CommunityEvents'>): ReactElement {
  const { communityId } = route.params;
  const community = getVisibleData(useCommunity(communityId));
  const query = useApiList('listCommunityEvents', { params: { id: communityId } });

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title="Upcoming events" subtitle={community?.name} />}
    >
      <QueryList
        query={query}
        getKey={(event) => event.id}
        renderItem={(event) => <EventCard event={event} showsCommunity={false} />}
        skeleton={<CardsSkeleton />}
        empty={<EmptyState icon={CalendarDays} message="Nothing is planned yet" />}
      />
    </Screen>
  );
}
