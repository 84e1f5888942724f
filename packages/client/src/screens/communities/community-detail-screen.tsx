import type { CommunityView } from '@turnout/domain/communities/community.ts';
import { getMainActivity } from '@turnout/domain/interests/activity.ts';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import {
  createCommunityCommand,
  updateCommunityCommand,
} from '../../features/communities/commands.ts';
import { CommunityFacts } from '../../features/communities/community-facts.tsx';
import { CommunityFooter } from '../../features/communities/community-footer.tsx';
import { CommunityHero } from '../../features/communities/community-hero.tsx';
import { CommunityMenu } from '../../features/communities/community-menu.tsx';
import { useCommunity, useCommunityEntries } from '../../features/communities/queries.ts';
import { UpcomingEventsSection } from '../../features/communities/upcoming-events-section.tsx';
import { useCover } from '../../features/covers/use-cover.ts';
import { CommunityShareButton } from '../../features/links/share-buttons.tsx';
import { PostsSection } from '../../features/posts/posts-section.tsx';
import { UnsentEntriesCard } from '../../features/sync/unsent-entries-card.tsx';
import { AboutSection } from '../../ui/layout/about-section.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function CommunityDetailScreen({ route }: ScreenProps<'CommunityDetail'>): ReactElement {
  const { communityId } = route.params;
  const query = useCommunity(communityId);
  const community = getVisibleData(query);
  const cover = useCover({ kind: 'community', id: communityId }, community?.photoUrl);
  const [creationEntry] = useCommunityEntries(createCommunityCommand, communityId);
  const fields = community ?? creationEntry?.payload.fields;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Community"
          activity={fields && getMainActivity(fields)}
          actions={
            community && (
              <>
                <CommunityShareButton community={community} />
                <CommunityMenu community={community} hostActions={cover.actions} />
                {cover.sourceMenu}
              </>
            )
          }
        />
      }
      hero={fields && <CommunityHero community={fields} photoUrl={cover.photoUrl} />}
      footer={community && <CommunityFooter community={community} />}
    >
      <UnsentEntriesCard entries={cover.unsentEntries} />
      {creationEntry ? (
        <Stack gap="md">
          <Banner icon={Smartphone} message="Saved on this device. No one else can see it yet." />
          <UnsentEntriesCard entries={[creationEntry]} />
        </Stack>
      ) : (
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(loadedCommunity) => <CommunityBody community={loadedCommunity} />}
        </QueryView>
      )}
    </Screen>
  );
}

function CommunityBody({ community }: { community: CommunityView }): ReactElement {
  const { id: communityId, role } = community;
  const editEntries = useCommunityEntries(updateCommunityCommand, communityId);
  return (
    <>
      <Stack gap="md">
        <UnsentEntriesCard entries={editEntries} />
        <CommunityFacts community={community} />
      </Stack>
      <AboutSection description={community.description} />
      <UpcomingEventsSection community={community} />
      <PostsSection filter={{ communityId, kind: 'update' }} canPost={role === 'host'} />
      <PostsSection filter={{ communityId, kind: 'moment' }} canPost={role !== null} />
      {role === null && (
        <Banner message="Join to get this community's events and updates in your feed, and to open its chat." />
      )}
    </>
  );
}
