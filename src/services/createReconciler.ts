import type { Unsubscribe } from '../device/Unsubscribe';
import type { TableName } from '../models/tableName';
import { combineSubscriptions } from './combineSubscriptions';
import type { ServiceContext } from './ServiceContext';
import { subscribeToForeground } from './subscribeToForeground';

export interface Reconciler {
  /** Resolves after a run that began after this call. It never rejects. */
  run: () => Promise<void>;
  /** Runs now, on each foreground, and after each commit that changed one of the tables. */
  start: () => Unsubscribe;
}

/**
 * Keeps derived state, such as the scheduled notifications, in line with the database. Runs never
 * overlap, and the requests made during one run share the next.
 */
export function createReconciler(
  { database, device }: ServiceContext,
  tables: readonly TableName[],
  reconcile: () => Promise<void>,
): Reconciler {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function run(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun
        .then(() => {
          isRunQueued = false;
          return reconcile();
        })
        // Each run derives everything again, so the next one repairs a failure.
        .catch(() => undefined);
    }
    return latestRun;
  }

  function start(): Unsubscribe {
    void run();
    return combineSubscriptions([
      subscribeToForeground(device.lifecycle, () => void run()),
      database.subscribe((changedTables) => {
        if (tables.some((table) => changedTables.has(table))) {
          void run();
        }
      }),
    ]);
  }

  return { run, start };
}
