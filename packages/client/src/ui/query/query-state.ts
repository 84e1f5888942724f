import { isAccessError } from '@turnout/domain/api/errors.ts';

/** The part of a TanStack Query result that decides which state a screen shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns the data that may be drawn. Use it for a header or footer outside `QueryView`. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}
