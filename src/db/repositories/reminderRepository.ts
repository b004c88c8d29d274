import { and, eq, gt, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import type { Task } from '../../models/task';
import type { TaskSchedule } from '../../models/taskSchedule';
import type { Instant } from '../../models/time';
import { isAnyOf } from '../conditions';
import type { Reader, Transaction } from '../createDatabase';
import { reminderSnoozes } from '../schema/reminders';
import { isOpenTask, tasks } from '../schema/tasks';

/** The part of an open task that its notifications depend on. */
export type ReminderTask = TaskSchedule & Pick<Task, 'id' | 'title' | 'recurrence'>;

export type Snooze = typeof reminderSnoozes.$inferSelect;

const reminderTaskColumns = {
  id: tasks.id,
  title: tasks.title,
  dueDate: tasks.dueDate,
  dueAt: tasks.dueAt,
  dueUtcOffset: tasks.dueUtcOffset,
  remindAt: tasks.remindAt,
  remindUtcOffset: tasks.remindUtcOffset,
  recurrence: tasks.recurrence,
};

function listOpenTasks(reader: Reader, condition: SQL | undefined): Promise<ReminderTask[]> {
  return reader.orm.select(reminderTaskColumns).from(tasks).where(and(isOpenTask, condition));
}

/** Returns the tasks that do not repeat and remind soonest after `now`. */
export function listUpcomingReminderTasks(
  reader: Reader,
  now: Instant,
  maxCount: number,
): Promise<ReminderTask[]> {
  return reader.orm
    .select(reminderTaskColumns)
    .from(tasks)
    .where(and(isOpenTask, gt(tasks.remindAt, now), isNull(tasks.recurrence)))
    .orderBy(tasks.remindAt, tasks.id)
    .limit(maxCount);
}

export function listRepeatingTasks(reader: Reader): Promise<ReminderTask[]> {
  return listOpenTasks(reader, isNotNull(tasks.recurrence));
}

export function findReminderTasks(reader: Reader, ids: readonly string[]): Promise<ReminderTask[]> {
  return listOpenTasks(reader, isAnyOf(tasks.id, ids));
}

/** Returns the snoozes that end after `now` and whose task still has the snoozed reminder. */
export function listActiveSnoozes(
  reader: Reader,
  now: Instant,
): Promise<{ task: ReminderTask; fireAt: Instant }[]> {
  // A cross join makes SQLite read the few snoozes first, instead of every open task.
  return reader.orm
    .select({ task: reminderTaskColumns, fireAt: reminderSnoozes.fireAt })
    .from(reminderSnoozes)
    .crossJoin(tasks)
    .where(
      and(
        gt(reminderSnoozes.fireAt, now),
        eq(tasks.id, reminderSnoozes.taskId),
        eq(tasks.remindAt, reminderSnoozes.remindAt),
        isOpenTask,
      ),
    );
}

/** Replaces the task's snooze, and deletes the snoozes that have ended. */
export async function saveSnooze(transaction: Transaction, snooze: Snooze): Promise<void> {
  await transaction.orm.delete(reminderSnoozes).where(lt(reminderSnoozes.fireAt, transaction.now));
  await transaction.orm
    .insert(reminderSnoozes)
    .values(snooze)
    .onConflictDoUpdate({ target: reminderSnoozes.taskId, set: snooze });
}
