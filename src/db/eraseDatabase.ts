import { getTableName, sql } from 'drizzle-orm';
import type { Database } from './createDatabase';
import { revisionCounter } from './schema/revisionCounter';

/** Empties every table except the revision counter, which must never decrease. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async ({ orm }) => {
    const tableNames = await orm.values<[string]>(
      sql`select name from sqlite_schema
          where type = 'table' and name not glob 'sqlite_*'
            and name != ${getTableName(revisionCounter)}`,
    );
    for (const [tableName] of tableNames) {
      await orm.run(sql`delete from ${sql.identifier(tableName)}`);
    }
  });
  // A write-ahead log keeps earlier versions of the erased pages until it is truncated.
  await database.orm.run(sql`pragma wal_checkpoint(truncate)`);
}
