import { getEventPlace, type EventView } from '@turnout/domain/events/event.ts';
import { canChangeRegistration, hasStarted } from '@turnout/domain/events/lifecycle.ts';
import { ACTIVITY_LABELS } from '@turnout/domain/interests/activity.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { EventMatches } from '../../features/activity-links/event-matches.tsx';
import { EventChatActions } from '../../features/chat/event-chat-actions.tsx';
import { useCover } from '../../features/covers/use-cover.ts';
import { AttendanceCard } from '../../features/events/detail/attendance-card.tsx';
import { EventFacts } from '../../features/events/detail/event-facts.tsx';
import { EventFooter } from '../../features/events/detail/event-footer.tsx';
import { EventHero } from '../../features/events/detail/event-hero.tsx';
import { EventMenu } from '../../features/events/detail/event-menu.tsx';
import { EventNotice } from '../../features/events/detail/event-notice.tsx';
import { OtherDatesSection } from '../../features/events/detail/other-dates-section.tsx';
import { UnsentChanges } from '../../features/events/detail/unsent-changes.tsx';
import { UnsentEvent } from '../../features/events/detail/unsent-event.tsx';
import { applyUnsentEdits, useUnsentEdits } from '../../features/events/unsent-edits.ts';
import { useEvent } from '../../features/events/use-event.ts';
import { useRegistrationEntry } from '../../features/events/use-registration-entry.ts';
import { HostActions } from '../../features/hosting/host-actions.tsx';
import { EventShareButton } from '../../features/links/share-buttons.tsx';
import { PaceCard } from '../../features/pace/pace-card.tsx';
import { MapPreview } from '../../features/places/map-preview.tsx';
import { PostsSection } from '../../features/posts/posts-section.tsx';
import { EntryStatus } from '../../features/sync/entry-status.tsx';
import { UnsentEntriesCard } from '../../features/sync/unsent-entries-card.tsx';
import { useNow } from '../../ui/hooks/use-now.ts';
import { AboutSection } from '../../ui/layout/about-section.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { getVisibleData } from '../../ui/query/query-state.ts';
import { QueryView } from '../../ui/query/query-view.tsx';
import { DetailSkeleton } from '../../ui/status/skeleton.tsx';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const now = useNow();
  const query = useEvent(eventId);
  const event = getVisibleData(query);
  const cover = useCover({ kind: 'event', id: eventId }, event?.photoUrl);
  const registrationEntry = useRegistrationEntry(eventId);
  const unsentFields = applyUnsentEdits(null, useUnsentEdits(eventId));
  if (!event && unsentFields) return <UnsentEvent eventId={eventId} fields={unsentFields} />;

  const hasActions = event && (event.status === 'draft' || canChangeRegistration(event, now));
  return (
    <Screen
      header={
        <ScreenHeader
          title={event ? ACTIVITY_LABELS[event.activity] : 'Event'}
          documentTitle={event?.title}
          activity={event?.activity}
          actions={
            event && (
              <>
                <EventShareButton event={event} />
                <EventMenu event={event} hostActions={cover.actions} />
                {cover.sourceMenu}
              </>
            )
          }
        />
      }
      hero={event && <EventHero event={event} photoUrl={cover.photoUrl} />}
      footer={
        hasActions ? (
          <EventFooter event={event} />
        ) : (
          registrationEntry && <EntryStatus entry={registrationEntry} />
        )
      }
    >
      <UnsentEntriesCard entries={cover.unsentEntries} />
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(loadedEvent) => <EventBody event={loadedEvent} />}
      </QueryView>
    </Screen>
  );
}

function EventBody({ event }: { event: EventView }): ReactElement {
  const now = useNow();
  return (
    <>
      <Stack gap="md">
        <EventNotice event={event} />
        <UnsentChanges eventId={event.id} />
        {event.isHost && <HostActions event={event} />}
        {hasStarted(event, now) && event.registration.status === 'going' && (
          <EventMatches filter={{ eventId: event.id }} />
        )}
        <EventFacts event={event} />
        <EventChatActions event={event} />
        <PaceCard event={event} />
        <AttendanceCard event={event} />
      </Stack>
      <AboutSection description={event.description} />
      <Section title="Location">
        <MapPreview place={getEventPlace(event)} />
      </Section>
      {event.seriesId !== null && <OtherDatesSection eventId={event.id} />}
      {event.status !== 'draft' && (
        <PostsSection
          filter={{ eventId: event.id }}
          canPost={event.isHost || event.registration.status === 'going'}
        />
      )}
    </>
  );
}
