import type { SqlDriver } from '../../src/device/SqlDriver';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';

export interface FaultySqlDriver extends SqlDriver {
  isDiskFull(): boolean;
  /** While true, writes reject. Reads and transaction control still run. */
  setDiskFull(isDiskFull: boolean): void;
}

const WRITE_STATEMENT =
  /^\s*(with\b[\s\S]*\)\s*)?(insert|update|delete|replace|create|alter|drop)\s/i;

export function createFaultySqlDriver(context: FakeContext, driver: SqlDriver): FaultySqlDriver {
  const state = createMemoryState(context, { isDiskFull: false });
  return {
    execute: (sql, params) =>
      state.get().isDiskFull && WRITE_STATEMENT.test(sql)
        ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
        : driver.execute(sql, params),
    isDiskFull: () => state.get().isDiskFull,
    setDiskFull: (isDiskFull) => state.update({ isDiskFull }),
  };
}
