/** Calls an API client's list method until its last page, and returns the items of all pages. */
export async function listAllItems(listPage, { params, query } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await listPage({ params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
