import { isEqual, omit, pick, pickBy } from 'lodash-es';
import { z } from 'zod';
import { anchorRecurrence, type Recurrence, type RecurrencePattern } from './recurrence';
import {
  checklistItemSchema,
  getDueDate,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_TASK_TITLE_LENGTH,
  taskSchema,
  type Task,
  type TaskDue,
} from './task';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  toInstant,
  toLocalWallTime,
  type CalendarDate,
  type Instant,
  type TimeZone,
} from './time';

const { title, notes, categoryId, priority, effort, dueDate, dueAt, remindAt, recurrence } =
  taskSchema.shape;

/** The fields that the editor changes. A blank step is valid in the form, and is not saved. */
export const taskFormSchema = z.object({
  title,
  notes,
  categoryId,
  priority,
  effort,
  dueDate,
  dueAt,
  remindAt,
  recurrence,
  checklist: z
    .array(checklistItemSchema.extend({ title: z.string().trim().max(MAX_TASK_TITLE_LENGTH) }))
    .max(MAX_CHECKLIST_ITEM_COUNT)
    .transform((items) => items.filter((item) => item.title !== '')),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;
export type TaskChanges = Partial<TaskFormValues>;

export const TIMING_FIELDS = ['dueDate', 'dueAt', 'remindAt', 'recurrence'] as const;
export type TaskTiming = Pick<Task, (typeof TIMING_FIELDS)[number]>;

export function toFormValues(task: TaskFormValues): TaskFormValues {
  return pick(task, taskFormSchema.keyof().options);
}

/** Leaves out blank steps, which are not saved, and `isDone`, which is saved as it changes. */
function toComparableValues(values: TaskFormValues): Record<string, unknown> {
  const steps = values.checklist.filter((item) => item.title.trim() !== '');
  return { ...values, checklist: steps.map((item) => omit(item, 'isDone')) };
}

/** Returns only what differs, so that saving cannot undo an edit that arrived in the meantime. */
export function getTaskChanges(initial: TaskFormValues, values: TaskFormValues): TaskChanges {
  const before = toComparableValues(initial);
  const after = toComparableValues(values);
  const changes: TaskChanges = pickBy(values, (_, field) => !isEqual(before[field], after[field]));
  // At most one of these two may be set, so they are written together.
  const isDueChanged = 'dueDate' in changes || 'dueAt' in changes;
  return isDueChanged ? { ...changes, dueDate: values.dueDate, dueAt: values.dueAt } : changes;
}

function shiftInstant(instant: Instant, dayCount: number, zone: TimeZone): Instant {
  const wallTime = toLocalWallTime(instant, zone);
  return dayCount === 0
    ? instant
    : toInstant({ ...wallTime, date: addDays(wallTime.date, dayCount) }, zone);
}

/** Returns the reminder of `timing` once it has followed the due date to `due`. */
function moveReminder(timing: TaskTiming, due: TaskDue, zone: TimeZone): Instant | null {
  const previousDate = getDueDate(timing, zone);
  const date = getDueDate(due, zone);
  if (timing.remindAt === null || previousDate === null || date === null) {
    return timing.remindAt;
  }
  if (timing.remindAt === timing.dueAt && due.dueAt !== null) {
    return due.dueAt;
  }
  return shiftInstant(timing.remindAt, countDaysBetween(previousDate, date), zone);
}

/** A reminder that has already fired, or that only followed the due date, may be in the past. */
export function isNewPastReminder(
  previous: TaskTiming,
  next: TaskTiming,
  now: Instant,
  zone: TimeZone,
): boolean {
  return (
    next.remindAt !== null &&
    next.remindAt <= now &&
    next.remindAt !== previous.remindAt &&
    next.remindAt !== moveReminder(previous, next, zone)
  );
}

function moveRecurrence(
  rule: Recurrence,
  previousDate: CalendarDate | null,
  date: CalendarDate,
): Recurrence {
  if (date === previousDate) {
    return rule;
  }
  return {
    ...rule,
    anchorDate: date,
    weekdays: rule.weekdays.length === 1 ? [getWeekday(date)] : rule.weekdays,
  };
}

/** Sets the due date. The reminder and the repeat follow it, and without a date nothing repeats. */
export function applyDue(timing: TaskTiming, due: TaskDue, zone: TimeZone): TaskTiming {
  const date = getDueDate(due, zone);
  return {
    ...due,
    remindAt: moveReminder(timing, due, zone),
    recurrence:
      timing.recurrence === null || date === null
        ? null
        : moveRecurrence(timing.recurrence, getDueDate(timing, zone), date),
  };
}

export function getPattern(rule: Recurrence): RecurrencePattern {
  return omit(rule, 'anchorDate');
}

/** Sets the repeat, and moves the due date to its first occurrence. */
export function applyRepeat(
  timing: TaskTiming,
  pattern: RecurrencePattern | null,
  today: CalendarDate,
  zone: TimeZone,
): TaskTiming {
  if (pattern === null) {
    return { ...timing, recurrence: null };
  }
  if (timing.recurrence !== null && isEqual(getPattern(timing.recurrence), pattern)) {
    return timing;
  }
  const startDate = getDueDate(timing, zone) ?? today;
  const rule = anchorRecurrence(pattern, startDate);
  const due =
    timing.dueAt === null
      ? { dueDate: rule.anchorDate, dueAt: null }
      : {
          dueDate: null,
          dueAt: shiftInstant(timing.dueAt, countDaysBetween(startDate, rule.anchorDate), zone),
        };
  return { ...due, remindAt: moveReminder(timing, due, zone), recurrence: rule };
}
