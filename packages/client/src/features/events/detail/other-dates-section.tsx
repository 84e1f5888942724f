import { StackActions, useNavigation } from '@react-navigation/native';
import {
  appendTimeZone,
  formatStartDate,
  formatTimeRange,
} from '@turnout/domain/events/event-time.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { hasEnded } from '@turnout/domain/events/lifecycle.ts';
import { getSignUpPhase } from '@turnout/domain/events/sign-up.ts';
import { useState, type ReactElement } from 'react';
import { isWaitingEntry } from '../../../core/outbox/entry.ts';
import { useApiQuery } from '../../../core/query/hooks.ts';
import { useNow } from '../../../ui/hooks/use-now.ts';
import { ListRow } from '../../../ui/layout/list-row.tsx';
import { RowGroup } from '../../../ui/layout/row-group.tsx';
import { Section } from '../../../ui/layout/section.tsx';
import { QueryView } from '../../../ui/query/query-view.tsx';
import { RowsSkeleton } from '../../../ui/status/skeleton.tsx';
import { Tag } from '../../../ui/status/tag.tsx';
import { formatSpotsLeft, getStatusTag } from '../labels.ts';
import { useRegistrationEntry } from '../use-registration-entry.ts';
import { JoinDatesButton } from './join-dates-button.tsx';

const COLLAPSED_DATE_COUNT = 3;

/** The other dates of the event's series that have not ended. */
export function OtherDatesSection({ eventId }: { eventId: string }): ReactElement | null {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useApiQuery('listEventDates', { params: { id: eventId } });
  const dates =
    query.data?.items.filter((date) => date.id !== eventId && !hasEnded(date, now)) ?? [];
  if (query.data && dates.length === 0) return null;

  const shownDates = isExpanded ? dates : dates.slice(0, COLLAPSED_DATE_COUNT);
  const showAllAction = { label: `Show all ${dates.length}`, onPress: () => setIsExpanded(true) };
  return (
    <Section
      title="Other dates"
      action={shownDates.length < dates.length ? showAllAction : undefined}
    >
      <QueryView query={query} skeleton={<RowsSkeleton count={COLLAPSED_DATE_COUNT} />}>
        {() => (
          <RowGroup>
            {shownDates.map((date) => (
              <DateRow key={date.id} date={date} now={now} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {query.data && <JoinDatesButton dates={query.data.items} />}
    </Section>
  );
}

function DateRow({ date, now }: { date: EventView; now: Date }): ReactElement {
  const navigation = useNavigation();
  const entry = useRegistrationEntry(date.id);
  const unsentTag = entry && { label: isWaitingEntry(entry) ? 'Waiting to send' : 'Not sent' };
  // "Hosting" would be the same on every row, so a host sees how full each date is instead.
  const statusTag = getStatusTag({ ...date, isHost: false }, now);
  const title = formatStartDate(date, now);
  const subtitle = appendTimeZone(formatTimeRange(date, now), date);
  // A draft series is edited as a whole, from its first date.
  if (date.status === 'draft') return <ListRow title={title} subtitle={subtitle} />;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      tag={<Tag {...(unsentTag ?? statusTag ?? { label: formatShortAvailability(date, now) })} />}
      onPress={() => navigation.dispatch(StackActions.push('EventDetail', { eventId: date.id }))}
    />
  );
}

function formatShortAvailability(date: EventView, now: Date): string {
  const { name } = getSignUpPhase(date, now);
  if (name === 'open') return formatSpotsLeft(date);
  return name === 'upcoming' ? 'Not open yet' : 'Draw open';
}
