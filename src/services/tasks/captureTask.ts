import type { Transaction } from '../../db/createDatabase';
import type { Task } from '../../models/task';
import type { CalendarDate, TimeZone } from '../../models/time';
import { ensureCategory } from '../categories/categoryWrites';
import { appendItems } from '../plans/planWrites';
import { createTask, type NewTask } from './taskWrites';

export interface TaskCapture {
  fields: NewTask;
  /** The category is created when none has this name. */
  categoryName: string | null;
  planDate: CalendarDate | null;
}

export async function captureTask(
  transaction: Transaction,
  { fields, categoryName, planDate }: TaskCapture,
  zone: TimeZone,
): Promise<Task> {
  const categoryId = categoryName === null ? null : await ensureCategory(transaction, categoryName);
  const task = await createTask(transaction, { ...fields, categoryId }, zone);
  if (planDate !== null) {
    await appendItems(transaction, planDate, [{ taskId: task.id, reason: null }]);
  }
  return task;
}
