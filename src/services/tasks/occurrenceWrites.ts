import { keyBy } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import { findRows, queueRows } from '../../db/repositories/recordRepository';
import { taskTable } from '../../db/tables/taskTables';
import {
  buildNextOccurrence,
  getGeneratedWriteTime,
  getNextOccurrenceId,
  isGeneratedWrite,
} from '../../models/occurrence';
import { EMPTY_TASK, taskSchema, type Task } from '../../models/task';
import type { Instant, TimeZone } from '../../models/time';

const LOCAL_STATE = { localRevision: 0, trashedAt: null, restoredAt: null };

interface GeneratedWrite {
  previous: Task;
  /** The next occurrence's current row, which may be a tombstone. */
  stored: Task | undefined;
  updatedAt: Instant;
}

/** Leaves out each task whose next occurrence the user has edited, completed or deleted. */
async function listGeneratedWrites(
  transaction: Transaction,
  tasks: Task[],
): Promise<GeneratedWrite[]> {
  const nextIds = tasks.map((task) => getNextOccurrenceId(task.id));
  const storedRows = keyBy(await findRows(transaction, taskTable, nextIds), 'id');
  return tasks.flatMap((previous) => {
    const stored = storedRows[getNextOccurrenceId(previous.id)];
    return stored === undefined || isGeneratedWrite(stored, previous.updatedAt)
      ? [{ previous, stored, updatedAt: getGeneratedWriteTime(previous, stored) }]
      : [];
  });
}

/** Creates and returns the occurrences that follow `tasks`, which this transaction has written. */
export async function createNextOccurrences(
  transaction: Transaction,
  tasks: Task[],
  zone: TimeZone,
): Promise<Task[]> {
  const writes = await listGeneratedWrites(transaction, tasks);
  const occurrences = writes.flatMap(({ previous, updatedAt }) => {
    if (previous.recurrence === null) {
      return [];
    }
    const draft = buildNextOccurrence(previous, previous.recurrence, transaction.now, zone);
    return [taskSchema.parse({ ...draft, updatedAt, deletedAt: null })];
  });
  await queueRows(
    transaction,
    taskTable,
    occurrences.map((occurrence) => ({ ...occurrence, ...LOCAL_STATE })),
  );
  return occurrences;
}

/** Takes back the occurrences that follow `tasks`. They do not enter "Recently deleted". */
export async function retractNextOccurrences(
  transaction: Transaction,
  tasks: Task[],
): Promise<void> {
  const writes = await listGeneratedWrites(transaction, tasks);
  const tombstones = writes.flatMap(({ stored, updatedAt }) =>
    stored?.deletedAt === null
      ? [{ ...EMPTY_TASK, ...LOCAL_STATE, id: stored.id, updatedAt, deletedAt: updatedAt }]
      : [],
  );
  await queueRows(transaction, taskTable, tombstones);
}
