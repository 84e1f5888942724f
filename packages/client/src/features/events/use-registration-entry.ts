import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { setRegistrationCommand } from './commands.ts';

/** The user's waiting or refused Join or Leave for this event. */
export function useRegistrationEntry(
  eventId: string,
): OutboxEntry<{ isJoined: boolean }> | undefined {
  return useOutboxEntries(setRegistrationCommand, (payload) => payload.eventId === eventId).at(-1);
}
