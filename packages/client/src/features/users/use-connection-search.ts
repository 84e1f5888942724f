import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ListData } from '../../core/query/cache.ts';
import { useApiList } from '../../core/query/hooks.ts';

/** An empty `q` lists every connection. Only that list is stored on the device. */
export function useConnectionSearch(
  q: string,
): UseInfiniteQueryResult<ListData<'listConnections'>> {
  return useApiList('listConnections', q ? { query: { q } } : {}, {
    isTransient: q !== '',
    keepsPreviousData: true,
  });
}
