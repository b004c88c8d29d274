import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { toSearchTerms } from '../models/searchText';

/** `column in (...)` with one parameter, so that `values` may exceed SQLite's parameter limit. */
export function isAnyOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches the rows that contain every term of `query`; undefined when it has no term. */
export function matchesSearch(searchText: SQLiteColumn, query: string): SQL | undefined {
  return and(...toSearchTerms(query).map((term) => sql`instr(${searchText}, ${term}) > 0`));
}
