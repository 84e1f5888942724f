import type { ReactElement, ReactNode } from 'react';
import { QueryFailure, StaleBanner } from './query-failure.tsx';
import { getVisibleData, type QueryState } from './query-state.ts';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading, failed, stale or loaded state. The parent spaces what it returns. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  const { error } = query;
  const data = getVisibleData(query);
  if (data === undefined) return error ? <QueryFailure query={query} error={error} /> : skeleton;
  return (
    <>
      {error && <StaleBanner query={query} error={error} />}
      {children(data)}
    </>
  );
}
