import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../dev/fakes/createFakeDevice';
import { createMemorySqlDriver } from '../dev/sqlite/createMemorySqlDriver';
import { createServices, type Services } from '../src/createServices';
import type { RecordTable } from '../src/db/RecordTable';
import { queueRows } from '../src/db/repositories/recordRepository';
import type { SqlDriver } from '../src/device/SqlDriver';
import type { SyncedRecord } from '../src/models/record';
import { START_TIME } from './builders';

/** A started app on an in-memory SQLite database and a fake device. */
export interface TestApp extends Services {
  device: FakeDevice;
  /** Stores `records` with their own timestamps, as if they had been written on this device. */
  insert<Entity extends SyncedRecord>(table: RecordTable<Entity>, records: Entity[]): Promise<void>;
  /** Stops this instance and starts another on the same storage. */
  restart(): Promise<TestApp>;
}

const runningApps = new Set<Services>();

/** Terminating it acts as the end of a process: it rolls back, and no later statement returns. */
function openConnection(driver: SqlDriver): SqlDriver & { terminate(): Promise<unknown> } {
  let isTerminated = false;
  return {
    execute: (sql, params) =>
      isTerminated ? new Promise(() => undefined) : driver.execute(sql, params),
    terminate() {
      isTerminated = true;
      // The rollback fails when no transaction is open.
      return driver.execute('rollback', []).catch(() => undefined);
    },
  };
}

export async function createTestApp(options: Partial<FakeDeviceOptions> = {}): Promise<TestApp> {
  const sqlDriver = options.sqlDriver ?? (await createMemorySqlDriver());
  const connection = openConnection(sqlDriver);
  const device = createFakeDevice({ startTime: START_TIME, ...options, sqlDriver: connection });
  const services = createServices(device);
  runningApps.add(services);
  await services.startup.waitUntilSettled();

  return {
    ...services,
    device,
    insert: (table, records) =>
      services.database.runTransaction((transaction) => {
        const rows = records.map((record) => ({
          ...record,
          localRevision: 0,
          trashedAt: record.deletedAt,
          restoredAt: null,
        }));
        return queueRows(transaction, table, rows);
      }),
    async restart() {
      services.startup.stop();
      await connection.terminate();
      return createTestApp({ ...options, sqlDriver, storage: device.storage });
    },
  };
}

export function stopTestApps(): void {
  runningApps.forEach((services) => services.startup.stop());
  runningApps.clear();
}

// Benchmarks use this module too, and they run outside Jest.
if (typeof afterEach === 'function') {
  afterEach(stopTestApps);
}
