import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SqlValue } from '../device/SqlDriver';
import type { Transaction } from './createDatabase';
import type { RecordTable } from './RecordTable';

/**
 * Inserts `rows`, or replaces those whose id exists. Each row has a value for every column. The
 * statement is written by hand, because Drizzle takes longer to build it than SQLite to run it.
 */
export async function upsertRows(
  transaction: Transaction,
  table: RecordTable['table'],
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const placeholders = `(${names.map(() => '?').join(', ')})`;
  const assignments = names
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);

  const params: SqlValue[] = [];
  for (const row of rows) {
    for (const [key, column] of columns) {
      const value = row[key] ?? null;
      params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
    }
  }
  await transaction.execute(
    `insert into "${getTableName(table)}" (${names.join(', ')})
      values ${rows.map(() => placeholders).join(', ')}
      on conflict ("id") do update set ${assignments.join(', ')}`,
    params,
  );
}
