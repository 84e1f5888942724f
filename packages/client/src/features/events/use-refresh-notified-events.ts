import { findEventId } from '@turnout/domain/links/screen-paths.ts';
import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniq } from 'es-toolkit/array/uniq';
import { useEffect, useRef } from 'react';
import { useSession } from '../../core/session/context.ts';
import { useNotifications } from '../notifications/queries.ts';
import { refreshEvents } from './cache.ts';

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
