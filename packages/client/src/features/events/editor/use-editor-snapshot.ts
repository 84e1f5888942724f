import type { EventFields } from '@turnout/domain/events/event-input.ts';
import type { EventView } from '@turnout/domain/events/event.ts';
import { difference } from 'es-toolkit/array/difference';
import { useState } from 'react';
import { listBlockedEdits } from '../../../core/outbox/edits.ts';
import { applyUnsentEdits, useUnsentEdits } from '../unsent-edits.ts';
import { toEventFields } from './event-fields.ts';
import { toFormValues, type EventFormValues } from './form-values.ts';

interface EditorSnapshot {
  /** Includes refused edits, so that the host can correct them instead of typing them again. */
  initialValues: EventFormValues;
  /** What the server will hold once the edits that are not blocked have been sent. */
  savedFields: EventFields | null;
}

/**
 * The state from which an edit starts, or null until there is one. It is then kept, so that nothing
 * that happens to the event or the outbox can unmount the form.
 */
export function useEditorSnapshot(
  eventId: string,
  event: EventView | undefined,
): EditorSnapshot | null {
  const [snapshot, setSnapshot] = useState<EditorSnapshot | null>(null);
  const entries = useUnsentEdits(eventId);
  const serverFields = event?.isHost ? toEventFields(event) : null;
  const latestFields = applyUnsentEdits(serverFields, entries);

  if (!snapshot && latestFields) {
    setSnapshot({
      initialValues: toFormValues(latestFields),
      savedFields: applyUnsentEdits(serverFields, difference(entries, listBlockedEdits(entries))),
    });
  }
  return snapshot;
}
