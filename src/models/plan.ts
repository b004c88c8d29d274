import { sortBy } from 'lodash-es';
import { z } from 'zod';
import {
  calendarDateSchema,
  deriveId,
  idSchema,
  instantSchema,
  syncedRecordSchema,
  type Content,
} from './record';
import { sumEffortPoints, type Task } from './task';
import type { CalendarDate } from './time';

/** A plan above this many effort points shows a warning. */
export const PLAN_EFFORT_LIMIT = 10;
export const MAX_PLAN_REASON_LENGTH = 200;

export const planSchema = syncedRecordSchema.extend({
  date: calendarDateSchema,
  source: z.enum(['manual', 'ai']),
  createdAt: instantSchema,
});

export type Plan = z.infer<typeof planSchema>;

export const EMPTY_PLAN: Content<Plan> = { date: '', source: 'manual', createdAt: 0 };

export const planItemSchema = syncedRecordSchema.extend({
  planId: idSchema,
  taskId: idSchema,
  position: z.int(),
  reason: z.string().max(MAX_PLAN_REASON_LENGTH).nullable(),
});

export type PlanItem = z.infer<typeof planItemSchema>;

export const EMPTY_PLAN_ITEM: Content<PlanItem> = {
  planId: '',
  taskId: '',
  position: 0,
  reason: null,
};

// Derived ids make two offline devices build one plan, with each task at most once.
export function getPlanId(date: CalendarDate): string {
  return deriveId(`plan/${date}`);
}

export function getPlanItemId(date: CalendarDate, taskId: string): string {
  return deriveId(`plan/${date}/${taskId}`);
}

/** An item of a plan. `task` is null when the task has not reached this device. */
export interface PlanEntry extends Pick<PlanItem, 'taskId' | 'reason'> {
  task: Task | null;
}

/** A task to put into a plan. */
export type ProposedItem = Pick<PlanItem, 'taskId' | 'reason'>;

export interface PlanTotals {
  completedCount: number;
  totalCount: number;
  effortPoints: number;
}

export function isEntryDone(entry: PlanEntry): boolean {
  return entry.task?.status === 'done';
}

export function isEntryOpen(entry: PlanEntry): boolean {
  return entry.task?.status === 'open';
}

/** An entry without a task is not counted, because its status and effort are unknown. */
export function getPlanTotals(entries: readonly PlanEntry[]): PlanTotals {
  const tasks = entries.flatMap((entry) => entry.task ?? []);
  return {
    completedCount: entries.filter(isEntryDone).length,
    totalCount: tasks.length,
    effortPoints: sumEffortPoints(tasks),
  };
}

/** Gives the items that `orderedTaskIds` names that order. The other items keep their indexes. */
export function reorderItems<Item extends { taskId: string }>(
  items: readonly Item[],
  orderedTaskIds: readonly string[],
): Item[] {
  const movedItems = sortBy(
    items.filter((item) => orderedTaskIds.includes(item.taskId)),
    (item) => orderedTaskIds.indexOf(item.taskId),
  );
  return items.map((item) =>
    orderedTaskIds.includes(item.taskId) ? (movedItems.shift() ?? item) : item,
  );
}
