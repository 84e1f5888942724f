import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { ROLE_LABELS } from '../../features/communities/labels.ts';
import { useCommunity } from '../../features/communities/queries.ts';
import { UserAvatar } from '../../features/users/user-avatar.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RowsSkeleton } from '../../ui/skeleton.tsx';
import { Tag } from '../../ui/tag.tsx';

export function CommunityMembersScreen({
  route,
  navigation,
}: ScreenProps<'CommunityMembers'>): ReactElement {
  const { communityId } = route.params;
  const community = getVisibleData(useCommunity(communityId));
  const query = useApiList('listCommunityMembers', { params: { id: communityId } });

  return (
    <Screen layout="fixed" header={<ScreenHeader title="Members" subtitle={community?.name} />}>
      <QueryList
        query={query}
        variant="rows"
        getKey={(member) => member.id}
        renderItem={(member) => (
          <ListRow
            leading={<UserAvatar user={member} />}
            title={member.displayName}
            trailing={member.role === 'host' && <Tag label={ROLE_LABELS.host} tone="accent" />}
            onPress={() => navigation.navigate('Person', { userId: member.id })}
          />
        )}
        skeleton={<RowsSkeleton />}
        empty={<EmptyState icon={Users} message="This community's members aren't shown to you" />}
      />
    </Screen>
  );
}
