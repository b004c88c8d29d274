import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { TaskFilter } from '../../models/taskList';
import {
  addDays,
  getStartOfDay,
  toLocalDate,
  type CalendarDate,
  type Instant,
  type TimeZone,
} from '../../models/time';
import { isAnyOf, matchesSearch } from '../conditions';
import { categories, tasks } from '../schema/tasks';

/** A filter with the values that its conditions depend on. */
export interface TaskCriteria extends Omit<TaskFilter, 'categoryId'> {
  /** Null selects the tasks whose category is absent or deleted. */
  categoryIds?: string[] | null;
  now: Instant;
  zone: TimeZone;
}

const WEEK_DAY_COUNT = 7;

export const hasNoDueDate = sql`(${tasks.dueDate} is null and ${tasks.dueAt} is null)`;

export function isDueBefore(date: CalendarDate, instant: Instant): SQL {
  return sql`(${tasks.dueDate} < ${date} or ${tasks.dueAt} < ${instant})`;
}

function isDueWithin(firstDate: CalendarDate, dayCount: number, zone: TimeZone): SQL {
  const endDate = addDays(firstDate, dayCount);
  return sql`((${tasks.dueDate} >= ${firstDate} or ${tasks.dueAt} >= ${getStartOfDay(firstDate, zone)})
    and ${isDueBefore(endDate, getStartOfDay(endDate, zone))})`;
}

function matchesDue({ due, now, zone }: TaskCriteria): SQL | undefined {
  const today = toLocalDate(now, zone);
  switch (due) {
    case undefined:
      return undefined;
    case 'overdue':
      return and(eq(tasks.status, 'open'), isDueBefore(today, now));
    case 'today':
      return isDueWithin(today, 1, zone);
    case 'week':
      return isDueWithin(today, WEEK_DAY_COUNT, zone);
    case 'none':
      return hasNoDueDate;
  }
}

function matchesCategory({ categoryIds }: TaskCriteria): SQL | undefined {
  if (categoryIds === null) {
    return sql`(${tasks.categoryId} is null or ${tasks.categoryId} not in
      (select ${categories.id} from ${categories} where ${isNull(categories.deletedAt)}))`;
  }
  return categoryIds && isAnyOf(tasks.categoryId, categoryIds);
}

/** Applies every criterion except `status`, which selects the index. */
export function matchesCriteria(criteria: TaskCriteria): SQL | undefined {
  return and(
    matchesCategory(criteria),
    criteria.priority && eq(tasks.priority, criteria.priority),
    matchesDue(criteria),
    matchesSearch(tasks.searchText, criteria.query ?? ''),
  );
}
