import { and, between, desc, eq, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { uniqBy } from 'lodash-es';
import { DUE_SOON_DAY_COUNT, type PlanCandidate, type PlanningDay } from '../../models/planner';
import type { PromptMood } from '../../models/planPrompt';
import type { Task } from '../../models/task';
import { addDays, getStartOfDay, type CalendarDate, type TimeZone } from '../../models/time';
import type { Reader } from '../createDatabase';
import { checkIns } from '../schema/checkIns';
import { isOpenTask, tasks } from '../schema/tasks';
import { hasNoDueDate, isDueBefore } from './taskConditions';

const MAX_OTHER_CANDIDATE_COUNT = 100;
const RECENT_MOOD_DAY_COUNT = 3;
const MAX_RECENT_MOOD_COUNT = 5;

// The AI prompt is built from these columns and those of `listRecentMoods`: none holds a note.
const candidateColumns = {
  id: tasks.id,
  title: tasks.title,
  categoryId: tasks.categoryId,
  priority: tasks.priority,
  effort: tasks.effort,
  dueDate: tasks.dueDate,
  dueAt: tasks.dueAt,
  createdAt: tasks.createdAt,
};

function isDueOnOrBefore(date: CalendarDate, zone: TimeZone): SQL {
  const nextDate = addDays(date, 1);
  return isDueBefore(nextDate, getStartOfDay(nextDate, zone));
}

/**
 * Lists the open tasks that are due soon, and the highest-ranking of the others. An occurrence of
 * a repeating task is omitted until its day.
 */
export async function listPlanCandidates(
  reader: Reader,
  { date, zone }: PlanningDay,
): Promise<PlanCandidate[]> {
  const isEligible = and(
    isOpenTask,
    or(isNull(tasks.recurrence), hasNoDueDate, isDueOnOrBefore(date, zone)),
  );
  const isDueSoon = isDueOnOrBefore(addDays(date, DUE_SOON_DAY_COUNT), zone);
  const dueSoonTasks = await reader.orm
    .select(candidateColumns)
    .from(tasks)
    .where(and(isEligible, sql`${isDueSoon} is true`));
  const otherTasks = await reader.orm
    .select(candidateColumns)
    .from(tasks)
    .where(and(isEligible, sql`${isDueSoon} is not true`))
    .orderBy(tasks.sortKey)
    .limit(MAX_OTHER_CANDIDATE_COUNT);
  // A commit between the two statements can put a task into both results.
  return uniqBy([...dueSoonTasks, ...otherTasks], 'id');
}

/** Lists the moods of `date` and the days before it, newest first. */
export function listRecentMoods(
  reader: Reader,
  date: CalendarDate,
): Promise<(PromptMood & { localDate: CalendarDate })[]> {
  return reader.orm
    .select({
      localDate: checkIns.localDate,
      score: checkIns.mood,
      feelings: checkIns.feelings,
      influences: checkIns.influences,
    })
    .from(checkIns)
    .where(
      and(
        isNull(checkIns.deletedAt),
        between(checkIns.localDate, addDays(date, 1 - RECENT_MOOD_DAY_COUNT), date),
      ),
    )
    .orderBy(desc(checkIns.localDate), desc(checkIns.at), desc(checkIns.id))
    .limit(MAX_RECENT_MOOD_COUNT);
}

/** Lists the timed tasks first. Each kind is one range of the due index. */
export async function listOpenTasksDueOn(
  reader: Reader,
  date: CalendarDate,
  zone: TimeZone,
): Promise<Task[]> {
  const timedRange = and(
    isNull(tasks.dueDate),
    gte(tasks.dueAt, getStartOfDay(date, zone)),
    lt(tasks.dueAt, getStartOfDay(addDays(date, 1), zone)),
  );
  const ranges = await Promise.all(
    [timedRange, eq(tasks.dueDate, date)].map((range) =>
      reader.orm
        .select()
        .from(tasks)
        .where(and(isOpenTask, range))
        .orderBy(tasks.dueDate, tasks.dueAt, tasks.sortKey),
    ),
  );
  return ranges.flat();
}
