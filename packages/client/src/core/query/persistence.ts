import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { isAccessError } from '@turnout/domain/api/errors.ts';
import type { KeyValueStorage } from '../../platform/storage.ts';
import { clearStorage, readAllJson } from '../scoped-storage.ts';

/** Increment when a response changes so that a screen cannot draw its older form. */
const CACHE_VERSION = 2;
const MAX_QUERY_COUNT = 200;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Fills the cache from storage. A cache that cannot be read is dropped: the server has it all. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const storedQueries = await readAllJson<StoredQuery>(storage).catch(() => null);
  if (!storedQueries?.every(({ version }) => version === CACHE_VERSION)) {
    await clearStorage(storage).catch(console.warn);
    return;
  }
  for (const { queryKey, data, updatedAt } of storedQueries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // Staleness must not depend on `updatedAt`, since the device's clock can move.
  await queryClient.invalidateQueries();
}

/** Writes each query under its own key as it changes. Returns an unsubscribe function. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStorage): () => void {
  const cache = queryClient.getQueryCache();
  return cache.subscribe((event) => {
    const query = event.query as Query;
    if (query.meta?.isTransient) return;
    const action = event.type === 'updated' ? event.action : undefined;
    const isAccessLost = action?.type === 'error' && isAccessError(action.error);

    if (action?.type === 'success') {
      storage.setItem(query.queryHash, JSON.stringify(toStoredQuery(query))).catch(console.warn);
      for (const evictedQuery of listQueriesToEvict(cache.getAll())) cache.remove(evictedQuery);
    } else if (event.type === 'removed' || isAccessLost) {
      storage.removeItem(query.queryHash).catch(console.warn);
    }
  });
}

function toStoredQuery({ queryKey, state }: Query): StoredQuery {
  const data = isPagedData(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  return { version: CACHE_VERSION, queryKey, data, updatedAt: state.dataUpdatedAt };
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The oldest unobserved queries beyond the limit. Each endpoint keeps its newest query. */
function listQueriesToEvict(queries: Query[]): Query[] {
  const newestFirst = queries
    .filter((query) => !query.meta?.isTransient && query.state.data !== undefined)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const isNewestOfEndpoint = (query: Query): boolean =>
    newestFirst.find((other) => other.queryKey[0] === query.queryKey[0]) === query;
  return newestFirst
    .slice(MAX_QUERY_COUNT)
    .filter((query) => query.getObserversCount() === 0 && !isNewestOfEndpoint(query));
}
