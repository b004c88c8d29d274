import { pick } from 'lodash-es';
import { getNextRuleDate, type Recurrence } from './recurrence';
import { getDueDate, type Task } from './task';
import {
  addDays,
  countDaysBetween,
  getStartOfWeek,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  toUtcMidnight,
  toWallTime,
  type CalendarDate,
  type Instant,
  type TimeZone,
  type WallTime,
} from './time';

const SCHEDULE_FIELDS = [
  'dueDate',
  'dueAt',
  'dueUtcOffset',
  'remindAt',
  'remindUtcOffset',
] as const;

/** The fields that say when a task is due and when it reminds. */
export type TaskSchedule = Pick<Task, (typeof SCHEDULE_FIELDS)[number]>;

type ScheduledTask = TaskSchedule & Pick<Task, 'recurrence'>;

// With the longest interval, 999 years, one more occurrence still has a four-digit year.
const LAST_REMINDER_DATE: CalendarDate = '9000-01-01';

const EMPTY_SCHEDULE: TaskSchedule = {
  dueDate: null,
  dueAt: null,
  dueUtcOffset: null,
  remindAt: null,
  remindUtcOffset: null,
};

export function getSchedule(task: TaskSchedule): TaskSchedule {
  return pick(task, SCHEDULE_FIELDS);
}

/**
 * Resolves `wallTime` with the offset that converts the instant back to it. Inside a DST gap that is
 * not the zone's offset, and it keeps the gap from moving all later occurrences.
 */
function resolveWallTime(wallTime: WallTime, zone: TimeZone): [Instant, number] {
  const instant = toInstant(wallTime, zone);
  return [instant, (toUtcMidnight(wallTime.date) - instant) / MINUTE_MS + wallTime.minuteOfDay];
}

/** A repeating task follows the wall clock where it was set; any other task keeps its instant. */
function readWallTimes(
  task: ScheduledTask,
  zone: TimeZone,
): { due: WallTime | null; reminder: WallTime | null } {
  function readWallTime(instant: Instant | null, storedOffset: number | null): WallTime | null {
    const utcOffset = task.recurrence === null ? null : storedOffset;
    return instant === null ? null : toWallTime(instant, utcOffset ?? zone.getUtcOffset(instant));
  }
  return {
    due: readWallTime(task.dueAt, task.dueUtcOffset),
    reminder: readWallTime(task.remindAt, task.remindUtcOffset),
  };
}

/** Moves the due date and the reminder by `dayCount` days, at the same wall-clock times in `zone`. */
export function shiftSchedule(task: ScheduledTask, dayCount: number, zone: TimeZone): TaskSchedule {
  function shiftWallTime(wallTime: WallTime | null): [Instant | null, number | null] {
    return wallTime === null
      ? [null, null]
      : resolveWallTime({ ...wallTime, date: addDays(wallTime.date, dayCount) }, zone);
  }
  const { due, reminder } = readWallTimes(task, zone);
  const [dueAt, dueUtcOffset] = shiftWallTime(due);
  const [remindAt, remindUtcOffset] = shiftWallTime(reminder);
  const dueDate = task.dueDate === null ? null : addDays(task.dueDate, dayCount);
  return { dueDate, dueAt, dueUtcOffset, remindAt, remindUtcOffset };
}

/** Returns the offsets of `zone` at the task's times. */
export function getUtcOffsets(
  { dueAt, remindAt }: Pick<Task, 'dueAt' | 'remindAt'>,
  zone: TimeZone,
): Pick<Task, 'dueUtcOffset' | 'remindUtcOffset'> {
  return {
    dueUtcOffset: dueAt === null ? null : zone.getUtcOffset(dueAt),
    remindUtcOffset: remindAt === null ? null : zone.getUtcOffset(remindAt),
  };
}

/** Returns the date that stands for this occurrence: its due date, or else its reminder's date. */
function getOccurrenceDate(task: ScheduledTask, zone: TimeZone): CalendarDate | null {
  const { due, reminder } = readWallTimes(task, zone);
  return task.dueDate ?? due?.date ?? reminder?.date ?? null;
}

function moveOccurrence(task: ScheduledTask, date: CalendarDate, zone: TimeZone): TaskSchedule {
  const schedule = shiftSchedule(
    task,
    countDaysBetween(getOccurrenceDate(task, zone) ?? date, date),
    zone,
  );
  return schedule.dueAt === null ? { ...schedule, dueDate: date } : schedule;
}

/** Returns the schedule of `task` when it is due on `date`, or has no date and so no reminder. */
export function rescheduleTask(
  task: ScheduledTask,
  date: CalendarDate | null,
  now: Instant,
  zone: TimeZone,
): TaskSchedule {
  if (getDueDate(task, zone) === null) {
    return { ...getSchedule(task), dueDate: date };
  }
  if (date === null) {
    return EMPTY_SCHEDULE;
  }
  const schedule = moveOccurrence(task, date, zone);
  // A time that has passed would leave the task overdue. A series needs it for later occurrences.
  const isTimeDropped = schedule.dueAt !== null && schedule.dueAt < now && task.recurrence === null;
  return isTimeDropped ? { ...schedule, dueDate: date, dueAt: null, dueUtcOffset: null } : schedule;
}

/** Returns the schedule of the occurrence that follows `task`. It is always in the future. */
export function getNextSchedule(
  task: ScheduledTask,
  rule: Recurrence,
  now: Instant,
  zone: TimeZone,
): TaskSchedule {
  const today = toLocalDate(now, zone);
  const currentDate = getOccurrenceDate(task, zone) ?? today;
  if (rule.frequency === 'afterCompletion') {
    return moveOccurrence(task, getNextRuleDate(rule, today), zone);
  }
  if (currentDate >= today) {
    return moveOccurrence(task, getNextRuleDate(rule, currentDate), zone);
  }
  // Finishing last night's occurrence in the morning must not drop tonight's.
  const earliest = moveOccurrence(task, getNextRuleDate(rule, addDays(today, -1)), zone);
  const isEarliestAhead = earliest.dueAt !== null && earliest.dueAt > now;
  return isEarliestAhead ? earliest : moveOccurrence(task, getNextRuleDate(rule, today), zone);
}

/**
 * Returns, in ascending order, up to `maxCount` instants later than `after` at which `task` reminds
 * if it stays open: its own reminder, then that of each later date of its rule.
 */
export function listReminderInstants(
  task: ScheduledTask,
  { after, maxCount }: { after: Instant; maxCount: number },
  zone: TimeZone,
): Instant[] {
  const { remindAt, recurrence } = task;
  const { reminder } = readWallTimes(task, zone);
  if (remindAt === null || reminder === null) {
    return [];
  }
  const instants = remindAt > after ? [remindAt] : [];
  if (recurrence === null || recurrence.frequency === 'afterCompletion') {
    return instants.slice(0, maxCount);
  }
  const occurrenceDate = getOccurrenceDate(task, zone) ?? reminder.date;
  const leadDayCount = countDaysBetween(reminder.date, occurrenceDate);
  const lastElapsedDate = addDays(toLocalDate(after, zone), leadDayCount - 1);
  let date = occurrenceDate > lastElapsedDate ? occurrenceDate : lastElapsedDate;
  while (instants.length < maxCount && date < LAST_REMINDER_DATE) {
    date = getNextRuleDate(recurrence, date);
    const instant = toInstant({ ...reminder, date: addDays(date, -leadDayCount) }, zone);
    if (instant > after) {
      instants.push(instant);
    }
  }
  return instants.slice(0, maxCount);
}

/** "Next week" is the coming Monday. */
export function getNextWeekStart(today: CalendarDate): CalendarDate {
  return addDays(getStartOfWeek(today, 1), 7);
}
