import type { PeopleFilters } from '@turnout/domain/people/person.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { Action } from '../../ui/controls/action.ts';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';
import { useConnectionSearch } from '../users/use-connection-search.ts';
import { PersonRow } from './person-row.tsx';

interface SuggestionListProps {
  filters: PeopleFilters;
  onClearFilters: () => void;
}

export function SuggestionList({ filters, onClearFilters }: SuggestionListProps): ReactElement {
  const isFiltered = Object.values(filters).some(Boolean);
  const query = useApiList('listPeople', isFiltered ? { query: filters } : {}, {
    usesPosition: true,
    isTransient: isFiltered,
    keepsPreviousData: true,
  });
  return (
    <QueryList
      query={query}
      variant="rows"
      getKey={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} reason={person.reason} />}
      skeleton={<RowsSkeleton />}
      empty={
        isFiltered ? (
          <EmptyState
            icon={SearchX}
            message="No one around you matches"
            action={{ label: 'Clear filters', onPress: onClearFilters }}
          />
        ) : (
          <EmptyState
            icon={Users}
            message="No one to suggest yet"
            hint="People from your area, your events and your communities will appear here."
          />
        )
      }
    />
  );
}

interface ConnectionListProps {
  searchText: string;
  findAction: Action;
}

export function ConnectionList({ searchText, findAction }: ConnectionListProps): ReactElement {
  const q = searchText.trim();
  const query = useConnectionSearch(q);
  return (
    <QueryList
      query={query}
      variant="rows"
      getKey={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      skeleton={<RowsSkeleton />}
      empty={
        q ? (
          <EmptyState icon={SearchX} message="None of your connections has that name" />
        ) : (
          <EmptyState icon={Users} message="You have no connections yet" action={findAction} />
        )
      }
    />
  );
}

export function RequestList({ findAction }: { findAction: Action }): ReactElement {
  return (
    <QueryList
      query={useApiList('listConnectionRequests', {})}
      variant="rows"
      getKey={(person) => person.id}
      renderItem={(person) => <PersonRow person={person} />}
      skeleton={<RowsSkeleton count={3} />}
      empty={<EmptyState icon={UserPlus} message="No requests are waiting" action={findAction} />}
    />
  );
}
