import type { QueryClient } from '@tanstack/react-query';

/**
 * Updates an entity in every cached response that embeds it, at any depth. One call thus covers the
 * feed, every list and the detail screen, including the ones that later features add.
 */
export function updateCachedEntities<Entity extends object>(
  queryClient: QueryClient,
  isMatch: (value: object) => value is Entity,
  updateEntity: (entity: Entity) => Entity,
): void {
  /** Returns `value` itself when nothing inside it matches. */
  function updateValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (isMatch(value)) return updateEntity(value);
    const entries: [string, unknown][] = Object.entries(value);
    const children = entries.map(([, child]) => updateValue(child));
    if (entries.every(([, child], index) => child === children[index])) return value;
    if (Array.isArray(value)) return children;
    return Object.fromEntries(entries.map(([key], index) => [key, children[index]]));
  }

  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const updatedData = updateValue(state.data);
    if (updatedData === state.data) continue;
    queryClient.setQueryData(queryKey, updatedData, { updatedAt: state.dataUpdatedAt });
    // A request in flight may predate the change, and `setQueryData` clears an invalidation.
    if (state.fetchStatus === 'fetching' || state.isInvalidated) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}
