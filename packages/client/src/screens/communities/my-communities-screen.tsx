import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useApiList } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { CommunityCard, UnsentCommunityCards } from '../../features/communities/community-card.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { QueryList } from '../../ui/query/query-list.tsx';
import { EmptyState } from '../../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../../ui/status/skeleton.tsx';

export function MyCommunitiesScreen({ navigation }: ScreenProps<'MyCommunities'>): ReactElement {
  const query = useApiList('listMyCommunities', {});
  const findAction = {
    label: 'Find communities',
    onPress: () => navigation.navigate('Communities'),
  };
  const headerActions = (
    <>
      <IconButton {...findAction} icon={Search} />
      <IconButton
        icon={Plus}
        label="Start a community"
        onPress={() => navigation.navigate('NewCommunity')}
      />
    </>
  );

  return (
    <Screen layout="fixed" header={<ScreenHeader title="My communities" actions={headerActions} />}>
      <QueryList
        query={query}
        header={<UnsentCommunityCards />}
        getKey={(community) => community.id}
        renderItem={(community) => <CommunityCard community={community} />}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon={UsersRound}
            message="Communities you join show here"
            action={findAction}
          />
        }
      />
    </Screen>
  );
}
