import { wrap } from 'comlink';
import type { SqlDriver } from '../../src/device/SqlDriver';
import type { OpenDatabase } from './sqliteWorker';

/** Opens a persistent database in a browser worker. Statements wait while another tab has it open. */
export function createOpfsSqlDriver(poolName: string): SqlDriver {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const driverPromise = wrap<OpenDatabase>(worker)(poolName);
  return { execute: async (sql, params) => (await driverPromise).execute(sql, params) };
}
