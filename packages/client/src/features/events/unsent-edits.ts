import type { EventFields } from '@turnout/domain/events/event-input.ts';
import { isEntryOf, type OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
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
