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
  function updateValue(value: unknown): unknown {
    if (!isObject(value)) return value;
    return isMatch(value) ? updateEntity(value) : mapChildren(value, updateValue);
  }
  updateQueries(queryClient, updateValue);
}

/** Removes the matching items from every array of every cached response, at any depth. */
export function removeCachedItems(
  queryClient: QueryClient,
  isMatch: (item: object) => boolean,
): void {
  const isKept = (item: unknown): boolean => !isObject(item) || !isMatch(item);
  function updateValue(value: unknown): unknown {
    if (!isObject(value)) return value;
    const hasMatch = Array.isArray(value) && !value.every(isKept);
    return mapChildren(hasMatch ? value.filter(isKept) : value, updateValue);
  }
  updateQueries(queryClient, updateValue);
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Returns `parent` itself when no child changes. */
function mapChildren(parent: object, updateChild: (child: unknown) => unknown): object {
  const entries: [string, unknown][] = Object.entries(parent);
  const children = entries.map(([, child]) => updateChild(child));
  if (entries.every(([, child], index) => child === children[index])) return parent;
  if (Array.isArray(parent)) return children;
  return Object.fromEntries(entries.map(([key], index) => [key, children[index]]));
}

function updateQueries(queryClient: QueryClient, updateValue: (data: unknown) => unknown): void {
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
