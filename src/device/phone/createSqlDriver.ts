import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../SqlDriver';

/** Android's backup rules name this file. */
const DATABASE_NAME = 'evenlark.db';

function openDatabase(): DB {
  const database = open({ name: DATABASE_NAME });
  try {
    database.executeSync('PRAGMA journal_mode = WAL');
    // Before Android 13 SQLite finds no temporary directory, and a large sort or transaction fails.
    database.executeSync('PRAGMA temp_store = MEMORY');
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}

/** Opens the database in `execute`, so that a failure rejects and the next call retries. */
export function createSqlDriver(): SqlDriver {
  let database: DB | null = null;
  return {
    async execute(sql, params) {
      database ??= openDatabase();
      const { rawRows } = await database.executeRaw(sql, params);
      // The schema has no BLOB column.
      return rawRows as SqlValue[][];
    },
  };
}
