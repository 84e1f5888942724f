import type { HostedEventsList } from '@turnout/domain/hosting/register.ts';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { EVENT_LIST_OPTIONS } from '../../features/events/labels.ts';
import { HostedEventCard } from '../../features/hosting/hosted-event-card.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

const EMPTY_MESSAGES: Record<HostedEventsList, string> = {
  upcoming: "You aren't hosting anything soon",
  past: "You haven't hosted an event yet",
  drafts: 'You have no drafts',
};

export function HostDashboardScreen({ navigation }: ScreenProps<'HostDashboard'>): ReactElement {
  const [list, setList] = useState<HostedEventsList>('upcoming');
  const query = useApiList('listHostedEvents', { query: { list } });
  const createAction = { label: 'Host an event', onPress: () => navigation.navigate('NewEvent') };

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader title="Host Dashboard" actions={<IconButton {...createAction} icon={Plus} />}>
          <SegmentedControl
            label="Show"
            options={EVENT_LIST_OPTIONS}
            value={list}
            onChange={setList}
          />
        </ScreenHeader>
      }
    >
      <QueryList
        key={list}
        query={query}
        getKey={({ event }) => event.id}
        renderItem={(hostedEvent) => <HostedEventCard {...hostedEvent} />}
        skeleton={<CardsSkeleton />}
        empty={<EmptyState icon={Megaphone} message={EMPTY_MESSAGES[list]} action={createAction} />}
      />
    </Screen>
  );
}
