import { MIN_EVENT_SEARCH_LENGTH } from '@turnout/domain/explore/endpoints.ts';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import { EventCard } from '../../features/events/event-card.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

export function EventSearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const header = (
    <ScreenHeader title="Search">
      <SearchField label="Event name" autoFocus value={typedText} onChange={setTypedText} />
    </ScreenHeader>
  );
  return (
    <Screen layout="fixed" header={header}>
      {searchText.length >= MIN_EVENT_SEARCH_LENGTH ? (
        <SearchResults searchText={searchText} />
      ) : (
        <EmptyState
          icon={Search}
          message="Find an event by its name"
          hint="Nearby ones come first."
        />
      )}
    </Screen>
  );
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const query = useApiList(
    'searchEvents',
    { query: { q: searchText } },
    { usesPosition: true, isTransient: true, keepsPreviousData: true },
  );
  return (
    <QueryList
      query={query}
      getKey={(event) => event.id}
      renderItem={(event) => <EventCard event={event} />}
      skeleton={<CardsSkeleton />}
      empty={
        <EmptyState icon={SearchX} message="No upcoming events match" hint="Try fewer words." />
      }
    />
  );
}
