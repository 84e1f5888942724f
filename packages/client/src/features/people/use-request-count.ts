import { useApiList } from '../../core/query/hooks.ts';

/** The number of connection requests that await the user's answer. */
export function useRequestCount(): number {
  return useApiList('listConnectionRequests', {}).data?.pages[0]?.receivedCount ?? 0;
}
