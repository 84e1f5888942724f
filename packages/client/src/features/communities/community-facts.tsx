import { useNavigation } from '@react-navigation/native';
import { getCommunityPlace, type CommunityView } from '@turnout/domain/communities/community.ts';
import { formatPeopleCount, formatQuantity } from '@turnout/domain/units/count.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { DirectionsRow } from '../places/directions-row.tsx';

/** Where the community meets, and who is in it. */
export function CommunityFacts({ community }: { community: CommunityView }): ReactElement {
  const navigation = useNavigation();
  const hostNames = community.members
    .filter((member) => member.role === 'host')
    .map((host) => host.displayName);

  return (
    <RowGroup>
      <DirectionsRow place={getCommunityPlace(community)} />
      <ListRow
        leading={<IconTile icon={Users} />}
        title={formatQuantity(community.memberCount, 'member')}
        subtitle={hostNames.length > 0 ? `Hosted by ${hostNames.join(', ')}` : undefined}
        onPress={() => navigation.navigate('CommunityMembers', { communityId: community.id })}
      />
      {community.requestCount > 0 && (
        <ListRow
          leading={<IconTile icon={UserPlus} tone="accent" />}
          title={`${formatPeopleCount(community.requestCount)} asked to join`}
          onPress={() =>
            navigation.navigate('CommunityMembers', {
              communityId: community.id,
              list: 'requested',
            })
          }
        />
      )}
    </RowGroup>
  );
}
