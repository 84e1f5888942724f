import type { ReactElement } from 'react';
import { isRefusedEntry } from '../../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../../core/outbox/hooks.ts';
import { useIsOnline } from '../../../core/session/context.ts';
import { UnsentEntriesCard } from '../../sync/unsent-entries-card.tsx';
import { addWalkInCommand, setGuestCommand, setNoShowsCommand } from './commands.ts';

/** The walk-ins and no-shows that were refused, or that wait for a connection. */
export function UnsentDoorChanges({ eventId }: { eventId: string }): ReactElement {
  const isOnline = useIsOnline();
  const isOfEvent = (payload: { eventId: string }): boolean => payload.eventId === eventId;
  const entries = [
    ...useOutboxEntries(addWalkInCommand, isOfEvent),
    ...useOutboxEntries(setGuestCommand, isOfEvent),
    ...useOutboxEntries(setNoShowsCommand, isOfEvent),
  ];
  return (
    <UnsentEntriesCard entries={entries.filter((entry) => isRefusedEntry(entry) || !isOnline)} />
  );
}
