import type { QueryClient } from '@tanstack/react-query';
import type { EventView } from '@turnout/domain/events/event.ts';
import { setCachedResponse } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';

/** Changes every cached copy of an event: in the feed, in lists and on its detail screen. */
export function updateCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  updateEvent: (event: EventView) => EventView,
): void {
  // A map pin has its event's id too, so the id alone does not identify an `EventView`.
  const isMatch = (value: object): value is EventView =>
    'id' in value && value.id === eventId && 'registration' in value;
  updateCachedEntities(queryClient, isMatch, updateEvent);
}

/** Stores the response to a host's change. */
export async function storeEvent(queryClient: QueryClient, event: EventView): Promise<void> {
  updateCachedEvent(queryClient, event.id, () => event);
  await setCachedResponse(queryClient, 'getEvent', { params: { id: event.id } }, event);
  // The change can move this event, or other dates of its series, into or out of any list.
  void queryClient.invalidateQueries();
}
