import { z } from 'zod';
import { calendarDateSchema } from './record';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getStartOfWeek,
  getWeekday,
  type CalendarDate,
  type Weekday,
} from './time';

export const MAX_RECURRENCE_INTERVAL = 999;

export const recurrenceSchema = z.object({
  /** `afterCompletion` counts `interval` days from the completion. */
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly', 'afterCompletion']),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  /** The days of a weekly rule; empty for other frequencies. */
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])).max(7),
  /** Occurrences count from this date, so that a short month does not move later ones. */
  anchorDate: calendarDateSchema,
});

export type Recurrence = z.infer<typeof recurrenceSchema>;

export type Frequency = Recurrence['frequency'];

export const WORKDAYS: Weekday[] = [1, 2, 3, 4, 5];

// Not the locale's first weekday: every device must compute the same occurrences.
const FIRST_RULE_WEEKDAY: Weekday = 1;

export function getRuleWeekdays(rule: Recurrence): Weekday[] {
  return rule.weekdays.length > 0 ? rule.weekdays : [getWeekday(rule.anchorDate)];
}

function getNextWeeklyDate(rule: Recurrence, afterDate: CalendarDate): CalendarDate {
  const weekdays = getRuleWeekdays(rule);
  const firstWeekStart = getStartOfWeek(rule.anchorDate, FIRST_RULE_WEEKDAY);
  const periodDayCount = 7 * rule.interval;
  let date = addDays(afterDate, 1);
  for (;;) {
    const dayOfPeriod = countDaysBetween(firstWeekStart, date) % periodDayCount;
    if (dayOfPeriod < 7 && weekdays.includes(getWeekday(date))) {
      return date;
    }
    date = addDays(date, dayOfPeriod < 7 ? 1 : periodDayCount - dayOfPeriod);
  }
}

function getNextMonthlyDate(
  anchorDate: CalendarDate,
  periodMonthCount: number,
  afterDate: CalendarDate,
): CalendarDate {
  // No month exceeds 31 days, so this lower bound skips no occurrence.
  let periodIndex = Math.max(
    0,
    Math.floor(countDaysBetween(anchorDate, afterDate) / (31 * periodMonthCount)),
  );
  while (addMonths(anchorDate, periodIndex * periodMonthCount) <= afterDate) {
    periodIndex += 1;
  }
  return addMonths(anchorDate, periodIndex * periodMonthCount);
}

/** Returns the first date of `rule` that is later than `afterDate` and not before its anchor. */
export function getNextRuleDate(rule: Recurrence, afterDate: CalendarDate): CalendarDate {
  const { anchorDate, interval } = rule;
  const startDate = afterDate < anchorDate ? addDays(anchorDate, -1) : afterDate;
  switch (rule.frequency) {
    case 'afterCompletion':
      return addDays(afterDate, interval);
    case 'daily': {
      const periodCount = Math.floor(countDaysBetween(anchorDate, startDate) / interval) + 1;
      return addDays(anchorDate, periodCount * interval);
    }
    case 'weekly':
      return getNextWeeklyDate(rule, startDate);
    case 'monthly':
      return getNextMonthlyDate(anchorDate, interval, startDate);
    case 'yearly':
      return getNextMonthlyDate(anchorDate, 12 * interval, startDate);
  }
}

/** A rule before it has a start date. */
export type RecurrencePattern = Omit<Recurrence, 'anchorDate'>;

/** Anchors `pattern` at its first occurrence on or after `startDate`. */
export function anchorRecurrence(pattern: RecurrencePattern, startDate: CalendarDate): Recurrence {
  const rule = { ...pattern, anchorDate: startDate };
  if (rule.frequency !== 'weekly') {
    return rule;
  }
  return {
    ...rule,
    anchorDate: getNextWeeklyDate({ ...rule, interval: 1 }, addDays(startDate, -1)),
  };
}
