import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { TableName } from '../models/tableName';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A result stays valid until a commit invalidates it. It is dropped with its last reader, so
      // a screen never opens on outdated or locked content.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateTables(
  queryClient: QueryClient,
  changedTables: ReadonlySet<TableName>,
): Promise<void> {
  const filter: QueryFilters = {
    predicate: (query) => query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
  };
  // Invalidation alone would keep the result of a first fetch that began before the commit.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}
