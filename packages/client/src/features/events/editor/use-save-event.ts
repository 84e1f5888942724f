import type { EventFields, SeriesScope } from '@turnout/domain/events/event-input.ts';
import { union } from 'es-toolkit/array/union';
import { useRef, useState } from 'react';
import { discardEdits, getChangedFields, listBlockedEdits } from '../../../core/outbox/edits.ts';
import { useOutbox, useOutboxEntries } from '../../../core/outbox/hooks.ts';
import type { SubmitOutcome } from '../../../core/outbox/outcome-waiters.ts';
import { useToast } from '../../../ui/overlay/toast.tsx';
import {
  createEventCommand,
  inviteCommand,
  publishEventCommand,
  updateEventCommand,
} from '../commands.ts';
import { useUnsentEdits } from '../unsent-edits.ts';

type SaveEvent = (
  fields: EventFields,
  options: { scope: SeriesScope; shouldPublish: boolean; inviteeIds: string[] },
) => Promise<SubmitOutcome>;

/**
 * Returns a function that creates the event while `savedFields` is null, and edits it after that.
 * A second attempt after a refused Publish therefore edits the draft that the first one created.
 */
export function useSaveEvent(eventId: string, savedFields: EventFields | null): SaveEvent {
  const outbox = useOutbox();
  const showToast = useToast();
  const unsentEdits = useUnsentEdits(eventId);
  const unsentInvitations = useOutboxEntries(
    inviteCommand,
    (payload) => payload.eventId === eventId,
  );
  // Replacing a refused Create discards the invitations behind it, so they are queued again.
  const [blockedInviteeIds] = useState(() =>
    savedFields ? [] : unsentInvitations.flatMap(({ payload }) => payload.userIds),
  );
  const savedFieldsRef = useRef(savedFields);

  async function submitFields(fields: EventFields, scope: SeriesScope): Promise<SubmitOutcome> {
    if (!savedFieldsRef.current) return outbox.submit(createEventCommand, { eventId, fields });
    const changes = getChangedFields(savedFieldsRef.current, fields);
    return outbox.submit(updateEventCommand, { eventId, title: fields.title, changes, scope });
  }

  return async (fields, { scope, shouldPublish, inviteeIds }) => {
    // The form holds the input of a refused entry, so this save replaces that entry.
    await discardEdits(outbox, listBlockedEdits(unsentEdits));
    const outcome = await submitFields(fields, scope);
    savedFieldsRef.current = fields;
    const payload = { eventId, title: fields.title };
    const userIds = union(inviteeIds, blockedInviteeIds);
    if (userIds.length > 0) {
      await outbox.enqueue(inviteCommand, { ...payload, userIds, scope });
    }
    if (!shouldPublish) return outcome;

    if (outcome === 'queued') {
      await outbox.enqueue(publishEventCommand, payload);
      return 'queued';
    }
    return outbox.submit(publishEventCommand, payload).catch((error: unknown) => {
      showToast('Saved as a draft, but not published', 'error');
      throw error;
    });
  };
}
