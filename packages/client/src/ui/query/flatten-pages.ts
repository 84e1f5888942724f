import { uniqBy } from 'es-toolkit/array/uniqBy';

export interface ItemPage<Item> {
  items: readonly Item[];
}

/** Joins pages in order. An item that moved between page fetches keeps its first occurrence. */
export function flattenPages<Item>(
  pages: readonly ItemPage<Item>[],
  getKey: (item: Item) => string,
): Item[] {
  return uniqBy(
    pages.flatMap((page) => page.items),
    getKey,
  );
}
