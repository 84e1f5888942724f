export interface ItemPage<Item> {
  items: readonly Item[];
}

/** Joins pages in order. An item that moved between page fetches keeps its first occurrence. */
export function flattenPages<Item>(
  pages: readonly ItemPage<Item>[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
