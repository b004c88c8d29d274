import type { Reader } from '../../db/createDatabase';
import { listOpenTasksDueOn } from '../../db/repositories/planningRepository';
import {
  findPreviousPlanDate,
  listEverPlannedTaskIds,
  listPlanEntries,
} from '../../db/repositories/planRepository';
import { isEntryOpen } from '../../models/plan';
import type { Task } from '../../models/task';
import type { CalendarDate, TimeZone } from '../../models/time';

/** Open tasks that the user may want in a day's plan. */
export type PlanOffer =
  | { kind: 'carryOver'; tasks: Task[]; previousDate: CalendarDate }
  | { kind: 'dueToday'; tasks: Task[] };

interface OfferCriteria {
  date: CalendarDate;
  zone: TimeZone;
  declinedTaskIds: readonly string[];
}

/** Returns the previous plan's unfinished tasks or, when none is left, the tasks due on `date`. */
export async function findOffer(
  reader: Reader,
  { date, zone, declinedTaskIds }: OfferCriteria,
): Promise<PlanOffer | null> {
  const decidedIds = new Set([...declinedTaskIds, ...(await listEverPlannedTaskIds(reader, date))]);
  const isUndecided = (task: Task): boolean => !decidedIds.has(task.id);

  const previousDate = await findPreviousPlanDate(reader, date);
  if (previousDate !== null) {
    const openEntries = (await listPlanEntries(reader, previousDate)).filter(isEntryOpen);
    const tasks = openEntries.flatMap((entry) => entry.task ?? []).filter(isUndecided);
    if (tasks.length > 0) {
      return { kind: 'carryOver', tasks, previousDate };
    }
  }
  const tasks = (await listOpenTasksDueOn(reader, date, zone)).filter(isUndecided);
  return tasks.length > 0 ? { kind: 'dueToday', tasks } : null;
}
