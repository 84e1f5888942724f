import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserSearch from 'lucide-react-native/icons/user-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { PostsSection } from '../../features/posts/posts-section.tsx';
import {
  GoalsSection,
  InterestsSection,
  ProfileHeader,
} from '../../features/profile/profile-summary.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';

const MENU_ITEMS = [
  { screen: 'Card', title: 'Card and offers', icon: QrCode },
  { screen: 'MyEvents', title: 'My events', icon: CalendarDays },
  { screen: 'MyCommunities', title: 'My communities', icon: UsersRound },
  { screen: 'People', title: 'People', icon: UserSearch },
  { screen: 'Notifications', title: 'Notifications', icon: Bell },
  { screen: 'EditProfile', title: 'Edit profile', icon: UserPen },
  { screen: 'Settings', title: 'Settings', icon: Settings },
] as const;

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Screen header={<ScreenHeader title="Profile" variant="large" />}>
      <ProfileHeader me={me} />
      <RowGroup>
        {MENU_ITEMS.map(({ screen, title, icon }) => (
          <ListRow
            key={screen}
            leading={<IconTile icon={icon} />}
            title={title}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
      <InterestsSection interests={me.interests} />
      <GoalsSection goals={me.goals} />
      <PostsSection filter={{ authorId: me.id }} canPost />
    </Screen>
  );
}
