import type { i18n as I18n } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';
import { getDueDate, type TaskDue } from '../../models/task';
import {
  countDaysBetween,
  toLocalWallTime,
  type CalendarDate,
  type TimeZone,
} from '../../models/time';

export interface TextContext {
  i18n: I18n;
  formatter: Formatter;
  zone: TimeZone;
}

/** Returns, for example, `Due 15:00` as read on `readingDate`. Null without a due date. */
export function formatDue(
  { i18n, formatter, zone }: TextContext,
  task: TaskDue,
  readingDate: CalendarDate,
): string | null {
  const dueDate = getDueDate(task, zone);
  if (dueDate === null) {
    return null;
  }
  const day = (['today', 'tomorrow'] as const)[countDaysBetween(readingDate, dueDate)] ?? 'onDate';
  const date = day === 'onDate' ? formatter.formatShortDate(dueDate, readingDate) : '';
  if (task.dueAt === null) {
    return i18n.t(`reminders:due.${day}`, { date });
  }
  const time = formatter.formatTime(toLocalWallTime(task.dueAt, zone).minuteOfDay);
  return i18n.t(`reminders:due.${day}At`, { date, time });
}
