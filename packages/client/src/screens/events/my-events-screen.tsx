import type { MyEventsList } from '@turnout/domain/events/endpoints.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { createEventCommand } from '../../features/events/commands.ts';
import { EventCard } from '../../features/events/event-card.tsx';
import { EVENT_LIST_OPTIONS } from '../../features/events/labels.ts';
import { UnsentEventCard } from '../../features/events/unsent-event-card.tsx';
import type { Action } from '../../ui/controls/action.ts';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

type ListName = Exclude<MyEventsList, 'going'>;

const EMPTY_STATES = {
  upcoming: { icon: CalendarDays, message: 'You have nothing coming up' },
  past: { icon: CalendarCheck, message: 'You have no past events yet' },
  drafts: { icon: FilePen, message: 'You have no drafts' },
};

export function MyEventsScreen({ navigation }: ScreenProps<'MyEvents'>): ReactElement {
  const [list, setList] = useState<ListName>('upcoming');
  const query = useApiList('listMyEvents', { query: { list } });
  const unsentEntries = useOutboxEntries(createEventCommand);
  const hasUnsentEvents = unsentEntries.length > 0;
  const createAction: Action = {
    label: 'Host an event',
    onPress: () => navigation.navigate('NewEvent'),
  };
  const findAction: Action = {
    label: 'Find an event',
    onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
  };

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader title="My events" actions={<IconButton {...createAction} icon={Plus} />}>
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
        header={
          hasUnsentEvents &&
          unsentEntries.map((entry) => <UnsentEventCard key={entry.id} entry={entry} />)
        }
        getKey={(event) => event.id}
        renderItem={(event) => <EventCard event={event} />}
        skeleton={<CardsSkeleton />}
        empty={
          hasUnsentEvents ? (
            <></>
          ) : (
            <EmptyState
              {...EMPTY_STATES[list]}
              action={list === 'drafts' ? createAction : findAction}
            />
          )
        }
      />
    </Screen>
  );
}
