import { useNavigation } from '@react-navigation/native';
import type { EventMatch, EventMatchFilter } from '@turnout/domain/activity-links/event-match.ts';
import { getStartTime } from '@turnout/domain/events/event-time.ts';
import { formatLocalDate } from '@turnout/domain/time/local-time.ts';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { isWaitingEntry } from '../../core/outbox/entry.ts';
import { useOutbox, useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ActivityIcon } from '../../ui/graphics/activity-icon.tsx';
import { useAction } from '../../ui/hooks/use-action.ts';
import { Card } from '../../ui/layout/card.tsx';
import { Row, Stack } from '../../ui/layout/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { EntryStatus } from '../sync/entry-status.tsx';
import { setActivityLinkCommand } from './commands.ts';

/** A card for each recording that is linked to an event or can be. Draws nothing with none. */
export function EventMatches({ filter }: { filter: EventMatchFilter }): ReactElement {
  const { data } = useApiQuery('listEventMatches', { query: filter });
  return (
    <>
      {data?.items.map((match) => (
        <EventMatchCard key={`${match.activityId}:${match.event.id}`} match={match} />
      ))}
    </>
  );
}

function EventMatchCard({ match }: { match: EventMatch }): ReactElement {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { activityId, event, countsTowardPace } = match;
  const entry = useOutboxEntries(
    setActivityLinkCommand,
    (payload) => payload.activityId === activityId && payload.eventId === event.id,
  ).at(-1);
  const isLinked = isWaitingEntry(entry) ? entry.payload.isLinked : match.isLinked;
  const ids = { activityId, eventId: event.id };
  const toggleAction = useAction(() =>
    outbox.enqueue(setActivityLinkCommand, { ...ids, title: event.title, isLinked: !isLinked }),
  );

  return (
    <Card>
      <Row gap="md">
        <ActivityIcon activity={event.activity} size="small" />
        <Stack flex>
          <Text variant="detail" color="muted">
            {isLinked ? 'Linked recording' : 'Matching recording'} ·{' '}
            {formatLocalDate(getStartTime(event))}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
        </Stack>
      </Row>
      <Text variant="detail" color="muted">
        A link asks the host to check you in. They never see your route or your figures.
        {countsTowardPace && " Your pace counts, unnamed, toward the group's usual pace."}
      </Text>
      {isLinked ? (
        <Row wrap justify="space-between">
          <Button
            label="Share it"
            variant="tinted"
            size="compact"
            onPress={() => navigation.navigate('PostComposer', ids)}
          />
          <Button {...toggleAction} label="Unlink" variant="plain" size="compact" />
        </Row>
      ) : (
        <Button {...toggleAction} label="Link to this event" icon={Link} variant="tinted" />
      )}
      {entry && <EntryStatus entry={entry} />}
    </Card>
  );
}
