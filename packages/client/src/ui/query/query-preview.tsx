import { isOfflineError } from '@turnout/domain/api/errors.ts';
import type { ReactElement } from 'react';
import type { Action } from '../controls/action.ts';
import { Button } from '../controls/button.tsx';
import { RowsSkeleton } from '../status/skeleton.tsx';
import { Text } from '../text.tsx';
import { StaleBanner } from './query-failure.tsx';
import type { QueryState } from './query-state.ts';

const PREVIEW_ITEM_COUNT = 3;

interface QueryPreviewProps<Item> {
  query: QueryState<unknown>;
  /** The query's first page, with any unsent changes applied. */
  items: readonly Item[];
  /** Returns an element that has a key. */
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
  /** Opens the whole list. It shows when `items` do not all fit. */
  showAllAction: Action;
}

/** The first few items of a list, for a `Section` of a scrolling screen. */
export function QueryPreview<Item>({
  query,
  items,
  renderItem,
  emptyMessage,
  showAllAction,
}: QueryPreviewProps<Item>): ReactElement {
  return (
    <>
      {query.error && <StaleBanner query={query} error={query.error} />}
      {items.length === 0 && <Placeholder query={query} emptyMessage={emptyMessage} />}
      {items.slice(0, PREVIEW_ITEM_COUNT).map(renderItem)}
      {items.length > PREVIEW_ITEM_COUNT && <Button {...showAllAction} variant="neutral" />}
    </>
  );
}

function Placeholder({
  query: { data, error },
  emptyMessage,
}: Pick<QueryPreviewProps<unknown>, 'query' | 'emptyMessage'>): ReactElement | null {
  if (data !== undefined) return <Text color="muted">{emptyMessage}</Text>;
  if (!error) return <RowsSkeleton count={1} />;
  return isOfflineError(error) ? (
    <Text color="muted">This will load when you reconnect.</Text>
  ) : null;
}
