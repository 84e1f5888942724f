import type { Activity } from '@turnout/domain/interests/activity.ts';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { CommunityCard } from '../../features/communities/community-card.tsx';
import { ActivityChip, DistanceChip } from '../../features/filters/chips.tsx';
import { ChipRow } from '../../ui/controls/chip-row.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

export function CommunitiesScreen({ navigation }: ScreenProps<'Communities'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [activity, setActivity] = useState<Activity | null>(null);
  const [distanceKm, setDistanceKm] = useState<number | null>(null);
  const filters = {
    q: searchText.trim() || undefined,
    activity: activity ?? undefined,
    distanceKm: distanceKm ?? undefined,
  };
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  const query = useApiList(
    'listCommunities',
    { query: filters },
    { usesPosition: true, isTransient: isFiltered, keepsPreviousData: true },
  );
  const createAction = {
    label: 'Start a community',
    onPress: () => navigation.navigate('NewCommunity'),
  };

  function clearFilters(): void {
    setSearchText('');
    setActivity(null);
    setDistanceKm(null);
  }

  const header = (
    <ScreenHeader title="Communities" actions={<IconButton {...createAction} icon={Plus} />}>
      <SearchField label="Search communities" value={searchText} onChange={setSearchText} />
      <ChipRow label="Filters" layout="scroll">
        <ActivityChip value={activity} onChange={setActivity} />
        <DistanceChip
          defaultLabel={filters.q ? 'Anywhere' : 'Nearby'}
          value={distanceKm}
          onChange={setDistanceKm}
        />
      </ChipRow>
    </ScreenHeader>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      message="No communities match"
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState icon={UsersRound} message="No communities nearby yet" action={createAction} />
  );

  return (
    <Screen layout="fixed" header={header}>
      <QueryList
        query={query}
        getKey={(community) => community.id}
        renderItem={(community) => <CommunityCard community={community} />}
        skeleton={<CardsSkeleton />}
        empty={emptyState}
      />
    </Screen>
  );
}
