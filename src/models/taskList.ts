import { getDueDate, isOverdue, PRIORITIES, type Priority, type Task, type TaskDue } from './task';
import { addDays, getStartOfDay, toLocalDate, type Instant, type TimeZone } from './time';

export const STATUS_FILTERS = ['open', 'done', 'all'] as const;
export const DUE_FILTERS = ['overdue', 'today', 'week', 'none'] as const;
export const UNCATEGORISED = 'uncategorised';

/** An absent field does not restrict the list, except `status`, which defaults to `open`. */
export interface TaskFilter {
  status?: (typeof STATUS_FILTERS)[number];
  query?: string;
  /** A category's id, or `UNCATEGORISED`. */
  categoryId?: string;
  priority?: Priority;
  due?: (typeof DUE_FILTERS)[number];
}

/** The last task of the previous page. */
export type TaskCursor = Pick<
  Task,
  'id' | 'status' | 'dueDate' | 'dueAt' | 'priority' | 'createdAt' | 'completedDate' | 'completedAt'
>;

export type OpenTaskSection = 'overdue' | 'today' | 'upcoming' | 'noDate';
export type TaskSection = OpenTaskSection | 'done';

/** Orders the tasks that are due together: highest priority first, then oldest first. */
export function getTaskSortKey(task: Pick<Task, 'id' | 'priority' | 'createdAt'>): string {
  const priorityRank = PRIORITIES.length - PRIORITIES.indexOf(task.priority);
  return `${priorityRank}${String(task.createdAt).padStart(15, '0')}${task.id}`;
}

/** Returns the last instant at which `task` is not overdue, or Infinity when it has no date. */
export function getDeadline(task: TaskDue, zone: TimeZone): Instant {
  if (task.dueDate !== null) {
    return getStartOfDay(addDays(task.dueDate, 1), zone) - 1;
  }
  return task.dueAt ?? Infinity;
}

export function getTaskSection(task: Task, now: Instant, zone: TimeZone): TaskSection {
  if (task.status === 'done') {
    return 'done';
  }
  if (isOverdue(task, now, zone)) {
    return 'overdue';
  }
  const dueDate = getDueDate(task, zone);
  if (dueDate === null) {
    return 'noDate';
  }
  return dueDate === toLocalDate(now, zone) ? 'today' : 'upcoming';
}
