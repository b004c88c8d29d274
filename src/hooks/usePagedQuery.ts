import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../models/page';
import type { DatabaseQueryOptions } from './useDatabaseQuery';

interface PagedQueryOptions<Item, Cursor> extends Omit<DatabaseQueryOptions<unknown>, 'read'> {
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
}

interface PagedQuery<Item> {
  /** Its `data` holds the items of all loaded pages. */
  query: UseInfiniteQueryResult<Item[]>;
  loadNextPage: () => void;
}

function flattenPages<Item, Cursor>(data: InfiniteData<Page<Item, Cursor>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** The paged counterpart of `useDatabaseQuery`. */
export function usePagedQuery<Item, Cursor>({
  key,
  tables,
  readPage,
  keepsPreviousData,
}: PagedQueryOptions<Item, Cursor>): PagedQuery<Item> {
  const query = useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, Cursor | null>({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    meta: { tables },
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) {
      // Cancelling a refetch that is in progress would leave the earlier pages outdated.
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { query, loadNextPage };
}
