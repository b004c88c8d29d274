import type * as SqliteWasm from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '../../src/device/SqlDriver';
import { createWasmSqlDriver } from './createWasmSqlDriver';

// Jest's module loader cannot run this ES module, so Node's own loader does.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
const sqliteWasm = requireWithNode('@sqlite.org/sqlite-wasm') as typeof SqliteWasm;
const sqlitePromise = sqliteWasm.default();

/** Opens a new, empty in-memory database in Node. */
export async function createMemorySqlDriver(): Promise<SqlDriver> {
  const sqlite = await sqlitePromise;
  // The library logs each failed statement, in addition to throwing.
  sqlite.config.warn = () => undefined;
  return createWasmSqlDriver(new sqlite.oo1.DB(':memory:'));
}
