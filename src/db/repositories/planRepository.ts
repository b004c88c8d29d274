import { and, desc, eq, exists, isNull, lt } from 'drizzle-orm';
import { keyBy } from 'lodash-es';
import { getPlanId, type PlanEntry, type PlanItem } from '../../models/plan';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../createDatabase';
import { planItems, plans } from '../schema/plans';
import { taskTable } from '../tables/taskTables';
import { findRows } from './recordRepository';

export function listPlanItems(reader: Reader, date: CalendarDate): Promise<PlanItem[]> {
  return reader.orm
    .select()
    .from(planItems)
    .where(and(eq(planItems.planId, getPlanId(date)), isNull(planItems.deletedAt)))
    .orderBy(planItems.position, planItems.id);
}

/** Includes the tasks that were removed from the plan. */
export async function listEverPlannedTaskIds(
  reader: Reader,
  date: CalendarDate,
): Promise<string[]> {
  const rows = await reader.orm
    .select({ taskId: planItems.taskId })
    .from(planItems)
    .where(eq(planItems.planId, getPlanId(date)));
  return rows.map((row) => row.taskId);
}

/** Lists a plan in order. An item of a deleted task is omitted, and returns when the task does. */
export async function listPlanEntries(reader: Reader, date: CalendarDate): Promise<PlanEntry[]> {
  const items = await listPlanItems(reader, date);
  const taskIds = items.map((item) => item.taskId);
  const tasksById = keyBy(await findRows(reader, taskTable, taskIds), 'id');
  return items
    .map(({ taskId, reason }) => ({ taskId, reason, task: tasksById[taskId] ?? null }))
    .filter(({ task }) => task === null || task.deletedAt === null);
}

/** Returns the latest date before `date` whose plan has an item. */
export async function findPreviousPlanDate(
  reader: Reader,
  date: CalendarDate,
): Promise<CalendarDate | null> {
  const itemsOfPlan = reader.orm
    .select({ id: planItems.id })
    .from(planItems)
    .where(and(eq(planItems.planId, plans.id), isNull(planItems.deletedAt)));
  const [plan] = await reader.orm
    .select({ date: plans.date })
    .from(plans)
    .where(and(isNull(plans.deletedAt), lt(plans.date, date), exists(itemsOfPlan)))
    .orderBy(desc(plans.date))
    .limit(1);
  return plan?.date ?? null;
}
