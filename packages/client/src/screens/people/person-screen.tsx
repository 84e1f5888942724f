import type { PersonProfile } from '@turnout/domain/people/person.ts';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../core/query/hooks.ts';
import type { ScreenProps } from '../../core/routes.ts';
import { useSession } from '../../core/session/context.ts';
import {
  AchievementsSection,
  ProfileCounters,
} from '../../features/achievements/profile-stats.tsx';
import { ConnectionFooter } from '../../features/people/connection-footer.tsx';
import { PersonHeader } from '../../features/people/person-header.tsx';
import { PersonMenu } from '../../features/people/person-menu.tsx';
import { PlannedEvents } from '../../features/people/planned-events.tsx';
import { PostsSection } from '../../features/posts/posts-section.tsx';
import { GoalsSection, InterestsSection } from '../../features/profile/profile-summary.tsx';
import { BlockedUserRow } from '../../features/safety/blocked-user-row.tsx';
import { useBlockedUsers } from '../../features/safety/use-blocked-users.ts';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { userId } = route.params;
  const isMe = userId === useSession().userId;
  const query = useApiQuery('getPerson', { params: { userId } });
  const blockedUser = useBlockedUsers().find((user) => user.id === userId);
  if (blockedUser) {
    return (
      <Screen header={<ScreenHeader title="Profile" />}>
        <Banner icon={Ban} message="You blocked this person, so their profile is hidden." />
        <RowGroup>
          <BlockedUserRow user={blockedUser} />
        </RowGroup>
      </Screen>
    );
  }

  const peer = isMe ? undefined : getVisibleData(query);
  return (
    <Screen
      header={<ScreenHeader title="Profile" actions={peer && <PersonMenu person={peer} />} />}
      footer={peer && <ConnectionFooter person={peer} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(person) => <ProfileBody person={person} isMe={isMe} />}
      </QueryView>
    </Screen>
  );
}

function ProfileBody({ person, isMe }: { person: PersonProfile; isMe: boolean }): ReactElement {
  const stats = useApiQuery('getPersonStats', { params: { userId: person.id } }).data;
  return (
    <>
      <PersonHeader person={person} isMe={isMe} />
      {stats && <ProfileCounters counters={stats.counters} />}
      {person.connectionStatus === 'connected' && <PlannedEvents userId={person.id} />}
      <InterestsSection interests={person.interests} />
      <GoalsSection goals={person.goals} />
      {stats && <AchievementsSection achievements={stats.achievements} />}
      <PostsSection filter={{ authorId: person.id }} />
    </>
  );
}
