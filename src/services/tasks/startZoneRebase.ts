import type { Reader } from '../../db/createDatabase';
import type { Stored } from '../../db/RecordTable';
import { writeRows } from '../../db/repositories/recordRepository';
import { listTimedRepeatingTasks } from '../../db/repositories/taskRepository';
import { taskTable } from '../../db/tables/taskTables';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { Task } from '../../models/task';
import { shiftSchedule } from '../../models/taskSchedule';
import type { TimeZone } from '../../models/time';
import { combineSubscriptions } from '../combineSubscriptions';
import { createReconciler } from '../createReconciler';
import type { ServiceContext } from '../ServiceContext';

async function listRebasedRows(reader: Reader, zone: TimeZone): Promise<Stored<Task>[]> {
  const rows = await listTimedRepeatingTasks(reader);
  return rows.flatMap((row) => {
    const schedule = shiftSchedule(row, 0, zone);
    const isCurrent =
      schedule.dueUtcOffset === row.dueUtcOffset &&
      schedule.remindUtcOffset === row.remindUtcOffset;
    return isCurrent ? [] : [{ ...row, ...schedule }];
  });
}

/**
 * Keeps open repeating tasks at their wall-clock times in the device's time zone. The write changes
 * neither `updatedAt` nor `localRevision`, so devices in different zones never exchange it.
 */
export function startZoneRebase(context: ServiceContext): Unsubscribe {
  const { database, device } = context;
  const { clock } = device;
  const reconciler = createReconciler(context, ['tasks'], async () => {
    if ((await listRebasedRows(database, clock)).length > 0) {
      await database.runTransaction(async (transaction) =>
        writeRows(transaction, taskTable, await listRebasedRows(transaction, clock)),
      );
    }
  });

  let lastUtcOffset = clock.getUtcOffset(clock.getTime());
  function handleClockChange(): void {
    const utcOffset = clock.getUtcOffset(clock.getTime());
    if (utcOffset !== lastUtcOffset) {
      lastUtcOffset = utcOffset;
      void reconciler.run();
    }
  }

  return combineSubscriptions([reconciler.start(), clock.subscribe(handleClockChange)]);
}
