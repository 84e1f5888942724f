import type { UseQueryResult } from '@tanstack/react-query';
import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';
import { useOutboxEntries } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { setBlockCommand } from './commands.ts';

/** `/ws/me` reports each change to the list, so it is not fetched again on every focus. */
export function useBlocksQuery(): UseQueryResult<ResponseOf<'listBlocks'>> {
  return useApiQuery('listBlocks', {}, { staleTime: Infinity });
}

/** The users whom the reader has blocked, including those whose block is waiting to be sent. */
export function useBlockedUsers(): BlockedUser[] {
  const savedUsers = useBlocksQuery().data?.items;
  const entries = useOutboxEntries(setBlockCommand, (payload) => payload.isBlocked);
  return useMemo(() => {
    const waitingEntries = entries.filter((entry) => entry.refusal === null);
    const waitingUsers = waitingEntries.map((entry) => entry.payload.user);
    return unionBy(waitingUsers, savedUsers ?? [], (user) => user.id);
  }, [savedUsers, entries]);
}
