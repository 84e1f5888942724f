import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

/**
 * A query for code that is a separate download in a browser. Unlike `React.lazy`, a query can be
 * prefetched, and runs again after a failure.
 */
export function createLibraryQuery<Library>(
  name: string,
  loadLibrary: () => Promise<Library>,
): UseQueryOptions<Library, Error, Library, string[]> {
  return queryOptions({
    queryKey: ['library', name],
    queryFn: loadLibrary,
    staleTime: Infinity,
    meta: { isTransient: true },
  });
}
