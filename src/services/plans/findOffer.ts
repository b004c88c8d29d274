import type { Reader } from '../../db/createDatabase';
import { listOpenTasksDueOn } from '../../db/repositories/planningRepository';
import { findPreviousPlanDate, listPlanEntries } from '../../db/repositories/planRepository';
import { findRows } from '../../db/repositories/recordRepository';
import { planItemTable } from '../../db/tables/planTables';
import { getPlanItemId, isEntryOpen } from '../../models/plan';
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
  // Tombstones count too: a task that was removed from this plan is not offered again.
  async function omitDecidedTasks(tasks: Task[]): Promise<Task[]> {
    const itemIds = tasks.map((task) => getPlanItemId(date, task.id));
    const storedItemIds = new Set(
      (await findRows(reader, planItemTable, itemIds)).map((item) => item.id),
    );
    return tasks.filter(
      ({ id }) => !storedItemIds.has(getPlanItemId(date, id)) && !declinedTaskIds.includes(id),
    );
  }

  const previousDate = await findPreviousPlanDate(reader, date);
  if (previousDate !== null) {
    const openEntries = (await listPlanEntries(reader, previousDate)).filter(isEntryOpen);
    const tasks = await omitDecidedTasks(openEntries.flatMap((entry) => entry.task ?? []));
    if (tasks.length > 0) {
      return { kind: 'carryOver', tasks, previousDate };
    }
  }
  const tasks = await omitDecidedTasks(await listOpenTasksDueOn(reader, date, zone));
  return tasks.length > 0 ? { kind: 'dueToday', tasks } : null;
}
