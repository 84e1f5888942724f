import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { EventView } from '@turnout/domain/events/event.ts';
import type { Guest, Registrant } from '@turnout/domain/hosting/register.ts';
import { useEffect, useMemo } from 'react';
import type { OutboxEntry } from '../../core/outbox/entry.ts';
import { useOutboxEntries, useWaitingPayloads } from '../../core/outbox/hooks.ts';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList } from '../../core/query/hooks.ts';
import { useScannerComponent } from '../../ui/graphics/scanner.tsx';
import { flattenPages } from '../../ui/query/flatten-pages.ts';
import { getVisibleData } from '../../ui/query/query-state.ts';
import {
  setCheckInCommand,
  setRemovalCommand,
  withdrawInvitationCommand,
  type RegistrantPayload,
} from './commands.ts';
import { setGuestCommand } from './door/commands.ts';
import { applyUnsentCheckIns, applyUnsentGuests, sortRegistrants } from './register.ts';

export interface Register {
  query: UseInfiniteQueryResult<ListData<'listRegistrants'>>;
  event: EventView | undefined;
  /** In display order, with unsent check-ins applied. */
  registrants: Registrant[];
  /** With unsent changes applied. */
  guests: Guest[];
}

/** Loads an event's whole register, which the query cache then keeps on the device. */
export function useRegister(eventId: string, { enabled = true } = {}): Register {
  const isOfEvent = (payload: { eventId: string }): boolean => payload.eventId === eventId;
  const checkIns = useWaitingPayloads(setCheckInCommand, isOfEvent);
  const guestChanges = useWaitingPayloads(setGuestCommand, isOfEvent);
  // A queue of check-ins is followed by one download of the register, instead of one for each.
  const isSending = checkIns.length > 0;
  const query = useApiList(
    'listRegistrants',
    { params: { id: eventId } },
    { enabled: enabled && !isSending },
  );

  // The door needs the scanner's code offline as well.
  useScannerComponent({ enabled });

  const { fetchNextPage } = query;
  const shouldFetchNextPage = enabled && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  const pages = getVisibleData(query)?.pages;
  const savedRegistrants = useMemo(
    () => sortRegistrants(flattenPages(pages ?? [], (registrant) => registrant.id)),
    [pages],
  );
  return {
    query,
    event: pages?.[0]?.event,
    registrants: applyUnsentCheckIns(savedRegistrants, checkIns),
    guests: applyUnsentGuests(pages?.[0]?.guests ?? [], guestChanges),
  };
}

/** The host's unsent changes to one person's registration. */
export function useRegistrantEntries({ eventId, userId }: RegistrantPayload): OutboxEntry[] {
  const isMatch = (payload: RegistrantPayload): boolean =>
    payload.eventId === eventId && payload.userId === userId;
  return [
    ...useOutboxEntries(setCheckInCommand, isMatch),
    ...useOutboxEntries(setRemovalCommand, isMatch),
    ...useOutboxEntries(withdrawInvitationCommand, isMatch),
  ];
}
