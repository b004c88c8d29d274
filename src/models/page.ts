export const PAGE_SIZE = 40;

/** One page of a keyset-paginated list. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Builds a page from the rows of a query that was limited to `PAGE_SIZE + 1`. */
export function buildPage<Item, Cursor>(
  rows: Item[],
  getCursor: (lastItem: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: lastItem === undefined ? null : getCursor(lastItem),
  };
}
