import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { TableName } from '../models/tableName';

export interface DatabaseQueryOptions<Data> {
  /** Must contain every value that `read` depends on. */
  key: QueryKey;
  /** A commit to one of these runs `read` again. With none, it runs once, as an editor needs. */
  tables: readonly TableName[];
  read: () => Promise<Data>;
  /** Shows the previous key's result while the next one loads, as a search or a filter needs. */
  keepsPreviousData?: boolean;
}

/** Reads from the database. A covered screen reads again only when it regains focus. */
export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  keepsPreviousData,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: key,
    queryFn: read,
    meta: { tables },
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
