import { getStartOfMonth, type CalendarDate } from '../../models/time';

/** Both bounds are inclusive. */
export interface DateRange {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function clampDate(date: CalendarDate, { minDate, maxDate }: DateRange): CalendarDate {
  if (minDate !== undefined && date < minDate) {
    return minDate;
  }
  return maxDate !== undefined && date > maxDate ? maxDate : date;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return clampDate(date, range) === date;
}

/** Returns the first day of the month that is nearest to `date` and has a day in `range`. */
export function clampMonth(date: CalendarDate, range: DateRange): CalendarDate {
  return getStartOfMonth(clampDate(date, range));
}
