import { and, gt, gte, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'lodash-es';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import { getDueDate, type Task } from '../../models/task';
import {
  getDeadline,
  getTaskSortKey,
  type OpenTaskSection,
  type TaskCursor,
} from '../../models/taskList';
import { addDays, getStartOfDay, toLocalDate, type TimeZone } from '../../models/time';
import type { Reader } from '../createDatabase';
import type { Stored } from '../RecordTable';
import { isOpenTask, tasks } from '../schema/tasks';
import { listDoneTasks } from './doneTaskRepository';
import { hasNoDueDate, isDueBefore, matchesCriteria, type TaskCriteria } from './taskConditions';

const ROW_LIMIT = PAGE_SIZE + 1;

/** The index ranges of the two kinds of dated tasks. */
interface DueRanges {
  dateOnly: SQL | undefined;
  timed: SQL | undefined;
}

/** Returns the ranges that follow `cursor`, or null when no dated task follows it. */
function getDueRanges(cursor: TaskCursor | null, zone: TimeZone): DueRanges | null {
  if (cursor === null) {
    return {
      dateOnly: isNotNull(tasks.dueDate),
      timed: and(isNull(tasks.dueDate), isNotNull(tasks.dueAt)),
    };
  }
  const date = getDueDate(cursor, zone);
  if (date === null) {
    return null;
  }
  const hasLaterSortKey = gt(tasks.sortKey, getTaskSortKey(cursor));
  if (cursor.dueAt === null) {
    return {
      dateOnly: and(gte(tasks.dueDate, date), or(gt(tasks.dueDate, date), hasLaterSortKey)),
      timed: and(isNull(tasks.dueDate), gte(tasks.dueAt, getStartOfDay(addDays(date, 1), zone))),
    };
  }
  return {
    dateOnly: gte(tasks.dueDate, date),
    timed: and(
      isNull(tasks.dueDate),
      gte(tasks.dueAt, cursor.dueAt),
      or(gt(tasks.dueAt, cursor.dueAt), hasLaterSortKey),
    ),
  };
}

function listOpenTasksInRange(
  reader: Reader,
  criteria: TaskCriteria,
  range: SQL | undefined,
  rowLimit = ROW_LIMIT,
): Promise<Task[]> {
  return reader.orm
    .select()
    .from(tasks)
    .where(and(isOpenTask, range, matchesCriteria(criteria)))
    .orderBy(tasks.dueDate, tasks.dueAt, tasks.sortKey)
    .limit(rowLimit);
}

/**
 * The order of a date-only task among timed ones depends on the time zone, so no index holds it.
 * Each kind is read in index order, and the results are merged by deadline.
 */
async function listDatedTasks(
  reader: Reader,
  criteria: TaskCriteria,
  { dateOnly, timed }: DueRanges,
): Promise<Task[]> {
  const { zone } = criteria;
  const dateOnlyTasks = await listOpenTasksInRange(reader, criteria, dateOnly);
  const lastTask = dateOnlyTasks[ROW_LIMIT - 1];
  // A timed task that is due after a full page of date-only tasks cannot be on this page.
  const isWithinPage = lastTask && lte(tasks.dueAt, getDeadline(lastTask, zone));
  const timedTasks = await listOpenTasksInRange(reader, criteria, and(timed, isWithinPage));
  return sortBy(
    [...dateOnlyTasks, ...timedTasks],
    [
      (task) => getDeadline(task, zone),
      // The cursor's ranges put a day's timed tasks first, also at its last millisecond.
      (task) => task.dueAt === null,
    ],
  );
}

async function listOpenTasks(
  reader: Reader,
  criteria: TaskCriteria,
  cursor: TaskCursor | null,
): Promise<Task[]> {
  const dueRanges = getDueRanges(cursor, criteria.zone);
  const datedTasks = dueRanges === null ? [] : await listDatedTasks(reader, criteria, dueRanges);
  if (datedTasks.length >= ROW_LIMIT) {
    return datedTasks;
  }
  const isCursorUndated = cursor !== null && dueRanges === null;
  const undatedRange = and(
    hasNoDueDate,
    isCursorUndated ? gt(tasks.sortKey, getTaskSortKey(cursor)) : undefined,
  );
  const rowLimit = ROW_LIMIT - datedTasks.length;
  return [...datedTasks, ...(await listOpenTasksInRange(reader, criteria, undatedRange, rowLimit))];
}

/** Lists open tasks by deadline, then open tasks without a date, then done tasks, newest first. */
export async function listTaskPage(
  reader: Reader,
  criteria: TaskCriteria,
  cursor: TaskCursor | null,
): Promise<Page<Task, TaskCursor>> {
  const { status = 'open' } = criteria;
  const includesOpen = status !== 'done' && cursor?.status !== 'done';
  const openTasks = includesOpen ? await listOpenTasks(reader, criteria, cursor) : [];
  const includesDone = status !== 'open' && openTasks.length < ROW_LIMIT;
  const doneTasks = includesDone ? await listDoneTasks(reader, criteria, cursor) : [];
  return buildPage([...openTasks, ...doneTasks], (task) => task);
}

export async function countOpenTasksBySection(
  reader: Reader,
  criteria: TaskCriteria,
): Promise<Partial<Record<OpenTaskSection, number>>> {
  const { now, zone } = criteria;
  const today = toLocalDate(now, zone);
  const tomorrow = addDays(today, 1);
  const rows = await reader.orm
    .select({
      section: sql<OpenTaskSection>`case
        when ${hasNoDueDate} then 'noDate'
        when ${isDueBefore(today, now)} then 'overdue'
        when ${isDueBefore(tomorrow, getStartOfDay(tomorrow, zone))} then 'today'
        else 'upcoming' end`.as('section'),
      taskCount: sql<number>`count(*)`,
    })
    .from(tasks)
    .where(and(isOpenTask, matchesCriteria(criteria)))
    .groupBy(sql`section`);
  return Object.fromEntries(rows.map((row) => [row.section, row.taskCount]));
}

export async function listOverdueTaskIds(
  reader: Reader,
  criteria: TaskCriteria,
): Promise<string[]> {
  const { now, zone } = criteria;
  const rows = await reader.orm
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isOpenTask, isDueBefore(toLocalDate(now, zone), now), matchesCriteria(criteria)));
  return rows.map((row) => row.id);
}

/** Lists the open repeating tasks that have a due time or a reminder. */
export function listTimedRepeatingTasks(reader: Reader): Promise<Stored<Task>[]> {
  return reader.orm
    .select()
    .from(tasks)
    .where(
      and(
        isOpenTask,
        isNotNull(tasks.recurrence),
        sql`coalesce(${tasks.dueAt}, ${tasks.remindAt}) is not null`,
      ),
    );
}
