import { findEventId } from '@turnout/domain/notifications/notification.ts';
import { compact, differenceBy, uniq } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { invalidateEndpoints } from '../../core/query/cache.ts';
import { useSession } from '../../core/session/context.ts';
import type { SessionServices } from '../../core/session/services.ts';
import { useNotifications } from '../notifications/queries.ts';
import { updateCachedEvent } from './cache.ts';

/** Refreshes an event wherever it is shown when a notification about it arrives. */
export function useRefreshNotifiedEvents(): void {
  const session = useSession();
  const notifications = useNotifications().data?.pages[0]?.items;
  const previousRef = useRef(notifications);

  useEffect(() => {
    if (!notifications) return;
    const arrivals = differenceBy(
      notifications,
      previousRef.current ?? notifications,
      ({ id }) => id,
    );
    previousRef.current = notifications;
    const eventIds = uniq(compact(arrivals.map(({ path }) => findEventId(path))));
    if (eventIds.length > 0) void refreshEvents(session, eventIds);
  }, [session, notifications]);
}

/** Cards are updated in place, because fetching the feed again could reorder it under a finger. */
async function refreshEvents(
  { api, queryClient }: SessionServices,
  eventIds: string[],
): Promise<void> {
  void invalidateEndpoints(queryClient, ['getEvent', 'listAttendees', 'listMyEvents']);
  // An event that fails to load is fetched when its screen is next focused.
  await Promise.allSettled(
    eventIds.map(async (id) => {
      const event = await api.getEvent({ params: { id } });
      updateCachedEvent(queryClient, id, () => event);
    }),
  );
}
