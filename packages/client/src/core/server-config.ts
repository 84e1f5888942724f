import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ResponseOf } from '@turnout/domain/api/contract.ts';
import { getQueryKey } from './query/cache.ts';
import { useAuth } from './session/context.ts';

/** Fetched once for each launch. Unlike `useApiQuery`, it also works while signed out. */
export function useServerConfig(): UseQueryResult<ResponseOf<'getConfig'>> {
  const { publicApi } = useAuth();
  return useQuery({
    queryKey: getQueryKey('getConfig', {}),
    queryFn: () => publicApi.getConfig(),
    staleTime: Infinity,
  });
}
