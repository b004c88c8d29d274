export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes statements and issues BEGIN and COMMIT. */
export interface SqlDriver {
  /** Runs one statement, and returns each result row as an array in column order. */
  execute(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
