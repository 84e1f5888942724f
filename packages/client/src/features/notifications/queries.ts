import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList } from '../../core/query/hooks.ts';

const POLL_INTERVAL_MS = 15_000;

export function useNotifications(): UseInfiniteQueryResult<ListData<'listNotifications'>> {
  return useApiList('listNotifications', {}, { refetchInterval: POLL_INTERVAL_MS });
}
