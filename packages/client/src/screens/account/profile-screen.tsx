import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserSearch from 'lucide-react-native/icons/user-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import { useMe } from '../../core/session/me.ts';
import {
  AchievementsSection,
  ProfileCounters,
} from '../../features/achievements/profile-stats.tsx';
import { PostsSection } from '../../features/posts/posts-section.tsx';
import {
  GoalsSection,
  InterestsSection,
  ProfileHeader,
} from '../../features/profile/profile-summary.tsx';
import { IconButton } from '../../ui/controls/icon-button.tsx';
import { IconTile } from '../../ui/graphics/icon-tile.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';

const MENU_ITEMS = [
  { screen: 'MyEvents', title: 'My events', icon: CalendarDays },
  { screen: 'MyCommunities', title: 'My communities', icon: UsersRound },
  { screen: 'People', title: 'People', icon: UserSearch },
  { screen: 'Progress', title: 'Progress', icon: ChartLine },
  { screen: 'Card', title: 'Card and offers', icon: QrCode },
  { screen: 'HostDashboard', title: 'Host Dashboard', icon: Megaphone },
] as const;

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { data: stats } = useApiQuery('getMyStats', {});
  return (
    <Screen
      header={
        <ScreenHeader
          title="Profile"
          variant="large"
          actions={
            <>
              <IconButton
                icon={UserPen}
                label="Edit profile"
                onPress={() => navigation.navigate('EditProfile')}
              />
              <IconButton
                icon={Settings}
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <ProfileHeader me={me} />
      <ProfileCounters counters={stats?.counters} />
      <RowGroup>
        {MENU_ITEMS.map(({ screen, title, icon }) => (
          <ListRow
            key={screen}
            leading={<IconTile icon={icon} tone="accent" />}
            title={title}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
      <AchievementsSection
        achievements={stats?.achievements ?? []}
        action={{
          label: 'Milestones',
          onPress: () => navigation.navigate('Progress', { tab: 'milestones' }),
        }}
      />
      <InterestsSection interests={me.interests} />
      <GoalsSection goals={me.goals} />
      <PostsSection filter={{ authorId: me.id }} canPost />
    </Screen>
  );
}
