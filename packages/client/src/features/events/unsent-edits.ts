import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { dropWhile } from 'es-toolkit/array/dropWhile';
import { isEntryOf, isWaitingEntry, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import type { Outbox } from '../../core/outbox/outbox.ts';
import {
  createEventCommand,
  deleteDraftCommand,
  publishEventCommand,
  updateEventCommand,
} from './commands.ts';

/** The waiting and refused entries that create, edit, publish or delete an event, oldest first. */
export function useUnsentEdits(eventId: string): OutboxEntry[] {
  const isMatch = (payload: { eventId: string }): boolean => payload.eventId === eventId;
  return [
    ...useOutboxEntries(createEventCommand, isMatch),
    ...useOutboxEntries(updateEventCommand, isMatch),
    ...useOutboxEntries(publishEventCommand, isMatch),
    ...useOutboxEntries(deleteDraftCommand, isMatch),
  ].sort((a, b) => a.sequence - b.sequence);
}

/** Returns `savedFields` as they will be after `entries`. Null stands for no event. */
export function applyUnsentEdits(
  savedFields: EventFields | null,
  entries: OutboxEntry[],
): EventFields | null {
  let fields = savedFields;
  for (const entry of entries) {
    if (isEntryOf(entry, createEventCommand)) fields ??= entry.payload.fields;
    if (isEntryOf(entry, updateEventCommand)) fields &&= { ...fields, ...entry.payload.changes };
  }
  return fields;
}

/** The first refused entry, and the later ones that it holds up. */
export function listBlockedEdits<Entry extends OutboxEntry>(entries: Entry[]): Entry[] {
  return dropWhile(entries, isWaitingEntry);
}

export async function discardEdits(outbox: Outbox, entries: OutboxEntry[]): Promise<void> {
  // Newest first: discarding an entry lets the one behind it be sent.
  for (const entry of [...entries].reverse()) await outbox.discardEntry(entry);
}
