import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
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

export const LIVE_CATEGORY_IDS = sql`(select ${categories.id} from ${categories} where ${isNull(categories.deletedAt)})`;

export const hasNoDueDate = sql`(${tasks.dueDate} is null and ${tasks.dueAt} is null)`;

export function isDueBefore(date: CalendarDate, instant: Instant): SQL {
  return sql`(${tasks.dueDate} < ${date} or ${tasks.dueAt} < ${instant})`;
}

/** Returns the ranges of the due index that the filter `due` selects: date-only tasks, then timed. */
export function getDueWindowRanges(due: 'today' | 'week', { now, zone }: TaskCriteria): SQL[] {
  const firstDate = toLocalDate(now, zone);
  const endDate = addDays(firstDate, due === 'week' ? WEEK_DAY_COUNT : 1);
  return [
    sql`(${tasks.dueDate} >= ${firstDate} and ${tasks.dueDate} < ${endDate})`,
    sql`(${tasks.dueDate} is null and ${tasks.dueAt} >= ${getStartOfDay(firstDate, zone)}
      and ${tasks.dueAt} < ${getStartOfDay(endDate, zone)})`,
  ];
}

function matchesDue(criteria: TaskCriteria): SQL | undefined {
  const { due, now, zone } = criteria;
  switch (due) {
    case undefined:
      return undefined;
    case 'overdue':
      return isDueBefore(toLocalDate(now, zone), now);
    case 'today':
    case 'week':
      return or(...getDueWindowRanges(due, criteria));
    case 'none':
      return hasNoDueDate;
  }
}

function matchesCategory({ categoryIds }: TaskCriteria): SQL | undefined {
  if (categoryIds === null) {
    return sql`(${tasks.categoryId} is null or ${tasks.categoryId} not in ${LIVE_CATEGORY_IDS})`;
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
