import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { EndpointName, InputOf, ResponseOf } from '@turnout/domain/api/contract.ts';
import type { Page } from '@turnout/domain/api/page.ts';

export type ListEndpointName = {
  [Name in EndpointName]: ResponseOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

export type ListData<Name extends ListEndpointName> = InfiniteData<ResponseOf<Name>>;

/** The cache key of `useApiQuery(name, input)`. */
export function getQueryKey<Name extends EndpointName>(name: Name, input: InputOf<Name>): QueryKey {
  return [name, input, 'single'];
}

/** The cache key of `useApiList(name, input)`. */
export function getListKey<Name extends ListEndpointName>(
  name: Name,
  input: InputOf<Name>,
): QueryKey {
  return [name, input, 'pages'];
}

/** Stores a write's response as the result of a query. An older request in flight is cancelled. */
export async function setCachedResponse<Name extends EndpointName>(
  queryClient: QueryClient,
  name: Name,
  input: InputOf<Name>,
  response: ResponseOf<Name>,
): Promise<void> {
  const queryKey = getQueryKey(name, input);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<unknown>(queryKey, response);
}

/**
 * Marks every query of these endpoints as stale. Resolves once those on the focused screen have
 * been fetched again; the others are fetched when their screen is next focused.
 */
export async function invalidateEndpoints(
  queryClient: QueryClient,
  names: EndpointName[],
): Promise<void> {
  await Promise.all(
    names.map(async (name) => {
      // Invalidation alone would reuse a first request that started before the change.
      await queryClient.cancelQueries({ queryKey: [name] });
      await queryClient.invalidateQueries({ queryKey: [name] });
    }),
  );
}
