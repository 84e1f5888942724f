import { standingSchema } from '@turnout/domain/communities/community.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useCommunity } from '../../features/communities/queries.ts';
import { MemberList } from '../../features/communities/team/member-list.tsx';
import { NonMemberList } from '../../features/communities/team/non-member-list.tsx';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { SearchField } from '../../ui/fields/search-field.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../ui/status/skeleton.tsx';

const LIST_OPTIONS = [
  { value: 'members', label: 'Members' },
  { value: 'requested', label: 'Requests' },
  { value: 'banned', label: 'Banned' },
] as const;

export function CommunityMembersScreen({
  route,
  navigation,
}: ScreenProps<'CommunityMembers'>): ReactElement {
  const { communityId, list } = route.params;
  const query = useCommunity(communityId);
  const community = getVisibleData(query);
  const [searchText, setSearchText] = useState('');
  const isHost = community?.role === 'host';
  const standing = isHost ? standingSchema.safeParse(list).data : undefined;

  const header = (
    <ScreenHeader title="Members" subtitle={community?.name}>
      {isHost && (
        <SegmentedControl
          label="Show"
          options={LIST_OPTIONS}
          value={standing ?? 'members'}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      )}
      {!standing && (
        <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
      )}
    </ScreenHeader>
  );

  if (!community) {
    return (
      <Screen header={header}>
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={header}>
      {standing ? (
        <NonMemberList key={standing} communityId={communityId} standing={standing} />
      ) : (
        <MemberList community={community} searchText={searchText} />
      )}
    </Screen>
  );
}
