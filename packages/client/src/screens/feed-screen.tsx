import { useNavigation } from '@react-navigation/native';
import type { FeedItem } from '@turnout/domain/feed/feed.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useState, type ReactElement } from 'react';
import { useApiList } from '../core/query/hooks.ts';
import { useMe } from '../core/session/me.ts';
import { EventCard } from '../features/events/event-card.tsx';
import { CreateButton } from '../features/feed/create-button.tsx';
import { FilterChips } from '../features/feed/filter-chips.tsx';
import { hasFilters, NO_FILTERS, toFeedFilters } from '../features/feed/filter-choices.ts';
import { NextEventCard, useNextEvent } from '../features/feed/next-event.tsx';
import { NotificationBell } from '../features/notifications/notification-bell.tsx';
import { PostCard } from '../features/posts/post-card.tsx';
import { applyChangesToFeed, useUnsentPostChanges } from '../features/posts/unsent-posts.ts';
import { useNow } from '../ui/hooks/use-now.ts';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';
import { QueryList } from '../ui/query/query-list.tsx';
import { Banner } from '../ui/status/banner.tsx';
import { EmptyState } from '../ui/status/empty-state.tsx';
import { CardsSkeleton } from '../ui/status/skeleton.tsx';

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [choices, setChoices] = useState(NO_FILTERS);
  const feed = useApiList(
    'listFeed',
    { query: toFeedFilters(choices, now) },
    { usesPosition: true },
  );
  // Onboarding requires an interest, and joining through a link skips that step.
  const isOnboardingUnfinished = useMe().interests.length === 0;
  const centerName = useCenterName();
  const nextEvent = useNextEvent(now);
  const postChanges = useUnsentPostChanges();
  const applyUnsentPosts = useCallback(
    (items: FeedItem[]) => applyChangesToFeed(postChanges, items),
    [postChanges],
  );
  const noEventsNotice = {
    icon: CalendarPlus,
    message: 'No events nearby yet — host one',
    action: { label: 'Host an event', onPress: () => navigation.navigate('NewEvent') },
  };
  // The feed starts with an event whenever it has one.
  const hasOnlyPosts = feed.data?.pages[0]?.items[0]?.kind === 'post';

  const header = (
    <ScreenHeader
      variant="large"
      title={`Near ${centerName ?? 'you'}`}
      documentTitle="Feed"
      actions={
        <>
          <NotificationBell />
          <CreateButton />
        </>
      }
    >
      <FilterChips choices={choices} onChange={setChoices} />
    </ScreenHeader>
  );

  const emptyState = hasFilters(choices) ? (
    <EmptyState
      icon={SearchX}
      message="No events match these filters"
      action={{ label: 'Clear filters', onPress: () => setChoices(NO_FILTERS) }}
    />
  ) : (
    <EmptyState {...noEventsNotice} />
  );

  const listHeader = (nextEvent ?? (hasOnlyPosts || isOnboardingUnfinished)) && (
    <>
      {isOnboardingUnfinished && (
        <Banner
          icon={Sparkles}
          message="Tell us what you enjoy, and we'll find more for you"
          action={{
            label: 'Finish set-up',
            onPress: () => navigation.navigate('FinishOnboarding'),
          }}
        />
      )}
      {nextEvent && <NextEventCard event={nextEvent} now={now} />}
      {hasOnlyPosts && <Banner {...noEventsNotice} />}
    </>
  );

  return (
    <Screen layout="fixed" header={header}>
      <QueryList
        // A new key returns the list to its top when the filters change.
        key={JSON.stringify(choices)}
        query={feed}
        getKey={getItemKey}
        renderItem={renderItem}
        transformItems={hasFilters(choices) ? undefined : applyUnsentPosts}
        header={listHeader}
        skeleton={<CardsSkeleton />}
        empty={emptyState}
      />
    </Screen>
  );
}

/** Reads the unfiltered feed, so that the title stays while a filtered one loads. */
function useCenterName(): string | null | undefined {
  return useApiList('listFeed', { query: {} }, { usesPosition: true }).data?.pages[0]?.centerName;
}

function getItemKey(item: FeedItem): string {
  return item.kind === 'event' ? `event:${item.event.id}` : `post:${item.post.id}`;
}

function renderItem(item: FeedItem): ReactElement {
  return item.kind === 'event' ? <EventCard event={item.event} /> : <PostCard post={item.post} />;
}
