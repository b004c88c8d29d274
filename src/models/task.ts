import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  syncedRecordSchema,
  utcOffsetSchema,
  type Content,
} from './record';
import { recurrenceSchema } from './recurrence';
import { toLocalDate, type CalendarDate, type Instant, type TimeZone } from './time';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_NOTES_LENGTH = 20_000;
export const MAX_CHECKLIST_ITEM_COUNT = 100;

export const PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const EFFORTS = ['small', 'medium', 'large'] as const;
export type Effort = (typeof EFFORTS)[number];

export const EFFORT_POINTS: Record<Effort, number> = { small: 1, medium: 2, large: 3 };

export const taskTitleSchema = z.string().trim().min(1).max(MAX_TASK_TITLE_LENGTH);

export const checklistItemSchema = z.object({
  id: idSchema,
  title: taskTitleSchema,
  isDone: z.boolean(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const taskSchema = syncedRecordSchema
  .extend({
    title: taskTitleSchema,
    notes: z.string().max(MAX_TASK_NOTES_LENGTH),
    categoryId: idSchema.nullable(),
    priority: z.enum(PRIORITIES),
    effort: z.enum(EFFORTS),
    dueDate: calendarDateSchema.nullable(),
    dueAt: instantSchema.nullable(),
    remindAt: instantSchema.nullable(),
    /** With these offsets, a repeating task keeps its wall-clock times in another time zone. */
    dueUtcOffset: utcOffsetSchema.nullable(),
    remindUtcOffset: utcOffsetSchema.nullable(),
    status: z.enum(['open', 'done']),
    completedAt: instantSchema.nullable(),
    completedUtcOffset: utcOffsetSchema.nullable(),
    completedDate: calendarDateSchema.nullable(),
    recurrence: recurrenceSchema.nullable(),
    seriesId: idSchema.nullable(),
    checklist: z.array(checklistItemSchema).max(MAX_CHECKLIST_ITEM_COUNT),
    createdAt: instantSchema,
  })
  .refine((task) => task.dueDate === null || task.dueAt === null, {
    path: ['dueAt'],
    error: 'dueAt must be null when dueDate is set',
  });

export type Task = z.infer<typeof taskSchema>;

export type TaskDue = Pick<Task, 'dueDate' | 'dueAt'>;

export const EMPTY_TASK: Content<Task> = {
  title: '',
  notes: '',
  categoryId: null,
  priority: 'none',
  effort: 'small',
  dueDate: null,
  dueAt: null,
  remindAt: null,
  dueUtcOffset: null,
  remindUtcOffset: null,
  status: 'open',
  completedAt: null,
  completedUtcOffset: null,
  completedDate: null,
  recurrence: null,
  seriesId: null,
  checklist: [],
  createdAt: 0,
};

/** Returns the day in `zone` on which `task` is due. */
export function getDueDate(task: TaskDue, zone: TimeZone): CalendarDate | null {
  return task.dueAt === null ? task.dueDate : toLocalDate(task.dueAt, zone);
}

/** A task without a due time becomes overdue when its due date ends. */
export function isOverdue(
  task: TaskDue & Pick<Task, 'status'>,
  now: Instant,
  zone: TimeZone,
): boolean {
  if (task.status !== 'open') {
    return false;
  }
  if (task.dueAt !== null) {
    return task.dueAt < now;
  }
  return task.dueDate !== null && task.dueDate < toLocalDate(now, zone);
}

export function sumEffortPoints(tasks: readonly Pick<Task, 'effort'>[]): number {
  return tasks.reduce((total, task) => total + EFFORT_POINTS[task.effort], 0);
}
