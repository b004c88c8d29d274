import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { SqlDriver } from '../../src/device/SqlDriver';
import { createWasmSqlDriver } from './createWasmSqlDriver';

// Silences the warning about the `opfs` VFS, which needs SharedArrayBuffer and is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });

/** Resolves once the lock is granted, and holds it until this worker ends. */
function acquireLock(lockName: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(lockName, () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

async function openDatabase(poolName: string): Promise<SqlDriver> {
  // A pool admits one worker, and the previous page's worker can outlive a reload.
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock(poolName)]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: poolName });
  return proxy(createWasmSqlDriver(new pool.OpfsSAHPoolDb('/evenlark.db')));
}

export type OpenDatabase = typeof openDatabase;

expose(openDatabase);
