import type { UseQueryResult } from '@tanstack/react-query';
import type { EventView } from '@turnout/domain/events/event.ts';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { createEventCommand } from './commands.ts';

/** Makes no request while the event's creation is in the outbox, since it would find nothing. */
export function useEvent(eventId: string): UseQueryResult<EventView> {
  const entries = useOutboxEntries(createEventCommand, (payload) => payload.eventId === eventId);
  return useApiQuery('getEvent', { params: { id: eventId } }, { enabled: entries.length === 0 });
}
