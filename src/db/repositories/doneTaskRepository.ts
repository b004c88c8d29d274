import { and, desc, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { PAGE_SIZE } from '../../models/page';
import type { Task } from '../../models/task';
import type { TaskCursor } from '../../models/taskList';
import type { Reader } from '../createDatabase';
import { isDoneTask, tasks } from '../schema/tasks';
import {
  getDueWindowRanges,
  LIVE_CATEGORY_IDS,
  matchesCriteria,
  type TaskCriteria,
} from './taskConditions';

const ROW_ID = sql`rowid`;
const NEWEST_FIRST = [desc(tasks.completedDate), desc(tasks.completedAt), desc(tasks.id)];

/** Finds the distinct category ids with one index seek each, which `select distinct` does not. */
const hasMissingCategory = sql`${tasks.categoryId} in (
  with recursive used(id) as (
    select min(${tasks.categoryId}) from ${tasks} where ${isDoneTask}
    union all
    select (select min(${tasks.categoryId}) from ${tasks}
      where ${isDoneTask} and ${tasks.categoryId} > used.id)
    from used where used.id is not null
  )
  select id from used where id not in ${LIVE_CATEGORY_IDS})`;

/** Splits `criteria` into alternatives that SQLite can each answer from one index. */
function listAlternatives(criteria: TaskCriteria): (SQL | undefined)[] {
  if (criteria.due === 'today' || criteria.due === 'week') {
    const matchesOthers = matchesCriteria({ ...criteria, due: undefined });
    // `is true` hides the other criteria from the query planner, whose indexes select more rows.
    const residualCondition = matchesOthers && sql`(${matchesOthers}) is true`;
    return getDueWindowRanges(criteria.due, criteria).map((range) => and(range, residualCondition));
  }
  if (criteria.categoryIds !== null) {
    return [matchesCriteria(criteria)];
  }
  const matchesOthers = matchesCriteria({ ...criteria, categoryIds: undefined });
  return [and(isNull(tasks.categoryId), matchesOthers), and(hasMissingCategory, matchesOthers)];
}

/** Lists up to `PAGE_SIZE + 1` completed tasks, the newest first. */
export async function listDoneTasks(
  reader: Reader,
  criteria: TaskCriteria,
  cursor: TaskCursor | null,
): Promise<Task[]> {
  if (criteria.due === 'overdue') {
    return [];
  }
  const isAfterCursor =
    cursor?.status === 'done'
      ? sql`(${tasks.completedDate}, ${tasks.completedAt}, ${tasks.id}) < (${cursor.completedDate}, ${cursor.completedAt}, ${cursor.id})`
      : undefined;
  // Selecting only row ids lets an index cover the filter, so that no rejected row is read.
  const rowIdQueries = listAlternatives(criteria).map((condition) =>
    reader.orm
      .select({ rowId: ROW_ID })
      .from(tasks)
      .where(and(isDoneTask, isAfterCursor, condition))
      .orderBy(...NEWEST_FIRST)
      .limit(PAGE_SIZE + 1),
  );
  return reader.orm
    .select()
    .from(tasks)
    .where(or(...rowIdQueries.map((query) => inArray(ROW_ID, query))))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
}
