import { z } from 'zod';
import {
  calendarDateSchema,
  deriveId,
  idSchema,
  instantSchema,
  syncedRecordSchema,
  type Content,
} from './record';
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
