import { MAX_SEARCH_LENGTH, type PeopleFilters } from '@turnout/domain/people/person.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { PeopleFilterChips } from '../../features/people/filter-chips.tsx';
import { ConnectionList, SuggestionList } from '../../features/people/people-lists.tsx';
import { useRequestCount } from '../../features/people/use-request-count.ts';
import { Button } from '../../ui/controls/button.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';

const LIST_OPTIONS = [
  { value: 'suggested', label: 'Suggested' },
  { value: 'connections', label: 'Connections' },
] as const;

export function PeopleScreen({ route, navigation }: ScreenProps<'People'>): ReactElement {
  const list = route.params?.list === 'connections' ? 'connections' : 'suggested';
  const [filters, setFilters] = useState<PeopleFilters>({});
  const searchText = filters.q ?? '';
  const requestCount = useRequestCount();

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title="People"
          actions={
            <Button
              label={requestCount > 0 ? `Requests (${requestCount})` : 'Requests'}
              icon={UserPlus}
              variant="plain"
              size="compact"
              onPress={() => navigation.navigate('ConnectionRequests')}
            />
          }
        >
          <SegmentedControl
            label="Show"
            options={LIST_OPTIONS}
            value={list}
            onChange={(nextList) => navigation.setParams({ list: nextList })}
          />
          <SearchField
            label="Search by name"
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChange={(q) => setFilters({ ...filters, q })}
          />
          {list === 'suggested' && <PeopleFilterChips filters={filters} onChange={setFilters} />}
        </ScreenHeader>
      }
    >
      {list === 'suggested' ? (
        <SuggestionList filters={filters} onClearFilters={() => setFilters({})} />
      ) : (
        <ConnectionList
          searchText={searchText}
          findAction={{
            label: 'Find people',
            onPress: () => navigation.setParams({ list: 'suggested' }),
          }}
        />
      )}
    </Screen>
  );
}
