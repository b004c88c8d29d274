import { isEmpty, keyBy, mapValues } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import {
  deleteRecords,
  eraseRecords,
  findRecord,
  findRecords,
  findRows,
  saveRecords,
} from '../../db/repositories/recordRepository';
import { taskTable } from '../../db/tables/taskTables';
import { OPEN_STATE } from '../../models/occurrence';
import { createId, type Draft } from '../../models/record';
import { EMPTY_TASK, type ChecklistItem, type Task } from '../../models/task';
import { isNewPastReminder, type TaskChanges } from '../../models/taskForm';
import {
  getSchedule,
  getUtcOffsets,
  rescheduleTask,
  type TaskSchedule,
} from '../../models/taskSchedule';
import { toLocalMoment, type CalendarDate, type TimeZone } from '../../models/time';
import { createNextOccurrences, retractNextOccurrences } from './occurrenceWrites';
import { PastReminderError, TaskNotFoundError } from './taskErrors';

/** With the same `id`, a repeated call replaces the task instead of adding another. */
export type NewTask = Partial<Draft<Task>> & Pick<Task, 'title'>;

/** The schedules that a reschedule replaced, by task id. */
export type SchedulesById = Record<string, TaskSchedule>;

async function getRequiredTask(transaction: Transaction, id: string): Promise<Task> {
  const task = await findRecord(transaction, taskTable, id);
  if (task === null) {
    throw new TaskNotFoundError(id);
  }
  return task;
}

async function saveEdit(
  transaction: Transaction,
  previous: Draft<Task>,
  changes: Partial<Draft<Task>>,
  zone: TimeZone,
): Promise<Task> {
  const task = { ...previous, ...changes };
  if (isNewPastReminder(previous, task, transaction.now, zone)) {
    throw new PastReminderError(task.remindAt, transaction.now);
  }
  // Times that stay keep their offsets, unless they become those of a series in this zone.
  const isSeriesNew = previous.recurrence === null;
  const offsets = getUtcOffsets(task, zone);
  await saveRecords(transaction, taskTable, [
    {
      ...task,
      dueUtcOffset: (isSeriesNew || task.dueAt !== previous.dueAt ? offsets : task).dueUtcOffset,
      remindUtcOffset: (isSeriesNew || task.remindAt !== previous.remindAt ? offsets : task)
        .remindUtcOffset,
    },
  ]);
  return getRequiredTask(transaction, task.id);
}

export function createTask(
  transaction: Transaction,
  fields: NewTask,
  zone: TimeZone,
): Promise<Task> {
  return saveEdit(
    transaction,
    { ...EMPTY_TASK, id: createId(), createdAt: transaction.now },
    fields,
    zone,
  );
}

export async function updateTask(
  transaction: Transaction,
  id: string,
  changes: TaskChanges,
  zone: TimeZone,
): Promise<Task> {
  const task = await getRequiredTask(transaction, id);
  return isEmpty(changes) ? task : saveEdit(transaction, task, changes, zone);
}

export async function setStepDone(
  transaction: Transaction,
  taskId: string,
  { id, isDone }: Pick<ChecklistItem, 'id' | 'isDone'>,
): Promise<void> {
  const task = await findRecord(transaction, taskTable, taskId);
  if (task?.checklist.some((item) => item.id === id && item.isDone !== isDone)) {
    const checklist = task.checklist.map((item) => (item.id === id ? { ...item, isDone } : item));
    await saveRecords(transaction, taskTable, [{ ...task, checklist }]);
  }
}

export type Completion = Pick<Task, 'completedAt' | 'completedUtcOffset' | 'completedDate'>;

/** `completion` defaults to now. Undoing a reopening passes the original one. */
export async function completeTasks(
  transaction: Transaction,
  ids: readonly string[],
  zone: TimeZone,
  completion?: Completion,
): Promise<{ completed: Task[]; nextOccurrences: Task[] }> {
  const { at, utcOffset, localDate } = toLocalMoment(transaction.now, zone);
  const doneState = {
    status: 'done' as const,
    completedAt: completion?.completedAt ?? at,
    completedUtcOffset: completion?.completedUtcOffset ?? utcOffset,
    completedDate: completion?.completedDate ?? localDate,
  };
  const tasks = await findRecords(transaction, taskTable, ids);
  const drafts = tasks
    .filter((task) => task.status === 'open')
    .map((task) => ({ ...task, ...doneState }));
  const completed = await saveRecords(transaction, taskTable, drafts);
  return { completed, nextOccurrences: await createNextOccurrences(transaction, completed, zone) };
}

export async function reopenTasks(transaction: Transaction, ids: readonly string[]): Promise<void> {
  const tasks = await findRecords(transaction, taskTable, ids);
  const drafts = tasks
    .filter((task) => task.status === 'done')
    .map((task) => ({ ...task, ...OPEN_STATE }));
  await retractNextOccurrences(transaction, await saveRecords(transaction, taskTable, drafts));
}

export interface SkipResult {
  skipped: Task;
  /** Null when the user had already edited or deleted the next occurrence. */
  next: Task | null;
}

/**
 * Replaces an occurrence by the one that completing it would create. Moving its date instead would
 * leave two open occurrences when another device completes it offline.
 */
export async function skipOccurrence(
  transaction: Transaction,
  id: string,
  zone: TimeZone,
): Promise<SkipResult> {
  const skipped = await getRequiredTask(transaction, id);
  if (skipped.recurrence === null || skipped.status !== 'open') {
    throw new RangeError(`id ${id} must name an open task with a recurrence`);
  }
  await deleteRecords(transaction, taskTable, [id]);
  const [next = null] = await createNextOccurrences(
    transaction,
    await findRows(transaction, taskTable, [id]),
    zone,
  );
  if (next !== null) {
    await eraseRecords(transaction, taskTable, [id]);
  }
  return { skipped, next };
}

export async function undoSkip(transaction: Transaction, skipped: Task): Promise<void> {
  await retractNextOccurrences(transaction, await saveRecords(transaction, taskTable, [skipped]));
}

export async function rescheduleTasks(
  transaction: Transaction,
  ids: readonly string[],
  date: CalendarDate | null,
  zone: TimeZone,
): Promise<SchedulesById> {
  const tasks = (await findRecords(transaction, taskTable, ids)).filter(
    (task) => task.status === 'open',
  );
  const drafts = tasks.map((task) => ({
    ...task,
    ...rescheduleTask(task, date, transaction.now, zone),
  }));
  await saveRecords(transaction, taskTable, drafts);
  return mapValues(keyBy(tasks, 'id'), getSchedule);
}

export async function restoreSchedules(
  transaction: Transaction,
  schedules: SchedulesById,
): Promise<void> {
  const tasks = await findRecords(transaction, taskTable, Object.keys(schedules));
  await saveRecords(
    transaction,
    taskTable,
    tasks.map((task) => ({ ...task, ...schedules[task.id] })),
  );
}
