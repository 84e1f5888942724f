import type { QueryClient } from '@tanstack/react-query';
import type { EventView } from '@turnout/domain/events/event.ts';
import { invalidateEndpoints, setCachedResponse } from '../../core/query/cache.ts';
import { updateCachedEntities } from '../../core/query/update-entities.ts';
import type { SessionServices } from '../../core/session/services.ts';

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

/** Cards are updated in place, because fetching the feed again could reorder it under a finger. */
export async function refreshEvents(
  { api, queryClient }: SessionServices,
  eventIds: string[],
): Promise<void> {
  void invalidateEndpoints(queryClient, [
    'getEvent',
    'listAttendees',
    'listEventDates',
    'listMyEvents',
  ]);
  // An event that fails to load is fetched when its screen is next focused.
  await Promise.allSettled(
    eventIds.map(async (id) => {
      const event = await api.getEvent({ params: { id } });
      updateCachedEvent(queryClient, id, () => event);
    }),
  );
}
