import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Clock } from '../device/Clock';
import type { SqlDriver, SqlValue } from '../device/SqlDriver';
import type { Unsubscribe } from '../device/Unsubscribe';
import type { TableName } from '../models/tableName';
import type { Instant } from '../models/time';
import { migrateDatabase } from './migrateDatabase';
import { migrations } from './migrations/migrations.gen';
import { runAtomically } from './runAtomically';

/** Repositories read through this, inside or outside a transaction. */
export interface Reader {
  orm: SqliteRemoteDatabase;
}

export interface Transaction extends Reader {
  /** The time of every write in this transaction. */
  now: Instant;
  /** Runs a statement without Drizzle's query builder. A write must quote its table's name. */
  execute: SqlDriver['execute'];
}

export type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

export interface Database extends Reader {
  /** Applies the pending migrations. Statements that are issued later wait for it. */
  open(): Promise<void>;
  /**
   * Runs `work` atomically. Inside it, use only `transaction`: a statement on the database itself
   * would wait for this transaction and deadlock.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote to a table. */
  subscribe(listener: CommitListener): Unsubscribe;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

function createOrm(execute: SqlDriver['execute']): SqliteRemoteDatabase {
  return drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params as SqlValue[]);
    // For `get`, Drizzle expects the first row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

export function createDatabase(driver: SqlDriver, clock: Clock): Database {
  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<TableName>();
    const execute: SqlDriver['execute'] = (sql, params) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName !== undefined) {
        changedTables.add(tableName as TableName);
      }
      return driver.execute(sql, params);
    };
    const orm = createOrm(execute);
    const result = await mutex.runExclusive(() =>
      runAtomically(driver, () => work({ orm, execute, now: clock.getTime() })),
    );
    if (changedTables.size > 0) {
      listeners.forEach((listener) => listener(changedTables));
    }
    return result;
  }

  return {
    orm: createOrm((sql, params) => mutex.runExclusive(() => driver.execute(sql, params))),
    open: () =>
      mutex.runExclusive(async () => {
        // Erased content is overwritten instead of staying in the file's free pages.
        await driver.execute('pragma secure_delete = on', []);
        await migrateDatabase(driver, migrations);
      }),
    runTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
