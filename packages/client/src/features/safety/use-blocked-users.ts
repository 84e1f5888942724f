import type { UseQueryResult } from '@tanstack/react-query';
import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';
import { useWaitingPayloads } from '../../core/outbox/hooks.ts';
import { useApiQuery } from '../../core/query/hooks.ts';
import { setBlockCommand } from './commands.ts';

/** `/ws/me` reports each change to the list, so it is not fetched again on every focus. */
export function useBlocksQuery(): UseQueryResult<ResponseOf<'listBlocks'>> {
  return useApiQuery('listBlocks', {}, { staleTime: Infinity });
}

/** The users whom the reader has blocked, including those whose block is waiting to be sent. */
export function useBlockedUsers(): BlockedUser[] {
  const savedUsers = useBlocksQuery().data?.items;
  const waitingBlocks = useWaitingPayloads(setBlockCommand, (payload) => payload.isBlocked);
  return useMemo(() => {
    const waitingUsers = waitingBlocks.map((block) => block.user);
    return unionBy(waitingUsers, savedUsers ?? [], (user) => user.id);
  }, [savedUsers, waitingBlocks]);
}
