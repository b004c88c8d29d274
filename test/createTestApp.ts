import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../dev/fakes/createFakeDevice';
import { createMemorySqlDriver } from '../dev/sqlite/createMemorySqlDriver';
import { createServices, type Services } from '../src/createServices';
import type { RecordTable } from '../src/db/RecordTable';
import { queueRows } from '../src/db/repositories/recordRepository';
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

export async function createTestApp(options: Partial<FakeDeviceOptions> = {}): Promise<TestApp> {
  const sqlDriver = options.sqlDriver ?? (await createMemorySqlDriver());
  const device = createFakeDevice({ startTime: START_TIME, ...options, sqlDriver });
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
      // The next instance shares the connection, so no transaction may be open on it.
      await services.database.runTransaction(() => Promise.resolve());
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
