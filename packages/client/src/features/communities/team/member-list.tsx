import type { CommunityView, Member } from '@turnout/domain/communities/community.ts';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiList } from '../../../core/query/hooks.ts';
import { MenuButton } from '../../../ui/overlay/action-menu.tsx';
import { QueryList } from '../../../ui/query/query-list.tsx';
import { EmptyState } from '../../../ui/status/empty-state.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { useMemberActions } from './member-actions.ts';
import { TeamRow } from './team-row.tsx';

export function MemberList({
  community,
  searchText,
}: {
  community: CommunityView;
  searchText: string;
}): ReactElement {
  const q = searchText.trim();
  const params = { id: community.id };
  const query = useApiList('listCommunityMembers', q ? { params, query: { q } } : { params }, {
    isTransient: q !== '',
    keepsPreviousData: true,
  });
  return (
    <QueryList
      query={query}
      variant="rows"
      getKey={(member) => member.id}
      renderItem={(member) => <MemberRow community={community} member={member} />}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon={Users}
          message={q ? 'No member has that name' : "This community's members aren't shown to you"}
        />
      }
    />
  );
}

function MemberRow({
  community,
  member,
}: {
  community: CommunityView;
  member: Member;
}): ReactElement {
  const actions = useMemberActions(community, member);
  const hostLabel = member.id === community.ownerId ? 'Owner' : 'Co-host';
  return (
    <TeamRow
      communityId={community.id}
      user={member}
      subtitle={member.role === 'host' ? hostLabel : undefined}
    >
      {actions.length > 0 && (
        <MenuButton label={`Options for ${member.displayName}`} actions={actions} />
      )}
    </TeamRow>
  );
}
