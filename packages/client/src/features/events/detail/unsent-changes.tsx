import type { ReactElement } from 'react';
import type { OutboxEntry } from '../../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { UnsentEntriesCard } from '../../sync/unsent-entries-card.tsx';
import { cancelEventCommand, extendSeriesCommand, inviteCommand } from '../commands.ts';
import { useUnsentEdits } from '../unsent-edits.ts';

/** The host's waiting and refused changes to one event. */
export function UnsentChanges({ eventId }: { eventId: string }): ReactElement {
  const entries: OutboxEntry[] = [
    ...useUnsentEdits(eventId),
    ...useOutboxEntries(extendSeriesCommand, (payload) => payload.eventId === eventId),
    ...useOutboxEntries(cancelEventCommand, (payload) => payload.eventId === eventId),
    ...useOutboxEntries(inviteCommand, (payload) => payload.eventId === eventId),
  ];
  return <UnsentEntriesCard entries={entries} />;
}
