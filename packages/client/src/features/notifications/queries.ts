import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList } from '../../core/query/hooks.ts';

export function useNotifications(): UseInfiniteQueryResult<ListData<'listNotifications'>> {
  return useApiList('listNotifications', {});
}
