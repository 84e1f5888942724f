import { useNavigation } from '@react-navigation/native';
import type { CommunityView } from '@turnout/domain/communities/community.ts';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { Section } from '../../ui/layout/section.tsx';
import { QueryPreview } from '../../ui/query/query-preview.tsx';
import { EventCard } from '../events/event-card.tsx';

export function UpcomingEventsSection({ community }: { community: CommunityView }): ReactElement {
  const navigation = useNavigation();
  const communityId = community.id;
  const query = useApiList('listCommunityEvents', { params: { id: communityId } });
  const createAction = {
    label: 'New event',
    onPress: () => navigation.navigate('NewEvent', { communityId }),
  };

  return (
    <Section title="Upcoming events" action={community.role === 'host' ? createAction : undefined}>
      <QueryPreview
        query={query}
        items={query.data?.pages[0]?.items ?? []}
        renderItem={(event) => <EventCard key={event.id} event={event} showsCommunity={false} />}
        emptyMessage="Nothing is planned yet."
        showAllAction={{
          label: 'See all events',
          onPress: () => navigation.navigate('CommunityEvents', { communityId }),
        }}
      />
    </Section>
  );
}
