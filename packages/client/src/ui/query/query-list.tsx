import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button.tsx';
import { Divider } from '../layout/divider.tsx';
import { getListKeyboardProps } from '../layout/list-keyboard-props.ts';
import { Banner } from '../status/banner.tsx';
import { sizes, space } from '../theme/tokens.ts';
import { flattenPages, type ItemPage } from './flatten-pages.ts';
import { QueryFailure, StaleBanner } from './query-failure.tsx';
import { getVisibleData, type QueryState } from './query-state.ts';
import { useLastDisplayedValue } from './use-last-displayed-value.ts';

const VARIANTS = {
  cards: { estimatedItemSize: 176, ItemSeparatorComponent: CardGap },
  // Below a row's height, because LegendList sizes a short list's pool of containers by it.
  rows: { estimatedItemSize: 36, ItemSeparatorComponent: Divider },
};

interface InfiniteQueryState<Item> extends QueryState<{ pages: readonly ItemPage<Item>[] }> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  ref?: Ref<LegendListRef>;
  query: InfiniteQueryState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the items, and shows in every state. */
  header?: ReactNode;
  /** `cards` are separated by a gap, and `rows` by a divider. */
  variant?: keyof typeof VARIANTS;
  /** Changes the loaded items before they are drawn, such as to apply unsent changes. */
  transformItems?: (items: Item[]) => Item[];
}

/** Draws an infinite query in each of its states. Its parent has the `fixed` layout. */
export function QueryList<Item>({
  ref,
  query,
  getKey,
  renderItem,
  skeleton,
  empty,
  header,
  variant = 'cards',
  transformItems,
}: QueryListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { error } = query;
  const pages = getVisibleData(query)?.pages;
  const items = useMemo(() => {
    const loadedItems = flattenPages(pages ?? [], getKey);
    return transformItems ? transformItems(loadedItems) : loadedItems;
  }, [pages, getKey, transformItems]);
  // A change of either makes LegendList measure its rows. Hidden rows have no height, so it would
  // mount them all and fetch the next page.
  const data = useLastDisplayedValue(items);
  const extraData = useLastDisplayedValue(renderItem);
  const hasContent = pages !== undefined || items.length > 0;
  const placeholder = error ? <QueryFailure query={query} error={error} /> : skeleton;

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !error) void query.fetchNextPage();
  }

  return (
    <>
      {error && hasContent && !query.isFetchNextPageError && (
        <StaleBanner query={query} error={error} style={styles.banner} />
      )}
      <LegendList
        {...VARIANTS[variant]}
        ref={ref}
        data={data}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        // Rows are memoised, and must be redrawn when a value captured by `renderItem` changes.
        extraData={extraData}
        recycleItems={false}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={hasContent ? empty : placeholder}
        ListFooterComponent={hasContent && query.hasNextPage ? <NextPage query={query} /> : null}
        onEndReached={handleEndReached}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        // With no rows to focus, a keyboard scrolls a tall header by focusing the list itself.
        tabIndex={items.length === 0 ? 0 : undefined}
        {...getListKeyboardProps()}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function NextPage({ query }: { query: InfiniteQueryState<unknown> }): ReactElement {
  const action = { isBusy: query.isFetching, onPress: () => void query.fetchNextPage() };
  return (
    <View style={styles.footer}>
      {query.error && query.isFetchNextPageError ? (
        <Banner
          tone="warning"
          message={query.error.message}
          action={{ ...action, label: 'Retry' }}
        />
      ) : (
        <Button {...action} label="Show more" variant="plain" />
      )}
    </View>
  );
}

function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

const styles = StyleSheet.create({
  list: { flex: 1, outlineOffset: -sizes.focusRing },
  // In a browser, LegendList ignores `paddingHorizontal`.
  content: {
    paddingLeft: space.lg,
    paddingRight: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
  banner: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { paddingTop: space.md },
  cardGap: { height: space.md },
});
