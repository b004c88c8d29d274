import type { TFunction } from 'i18next';
import { memoize, once } from 'lodash-es';
import type { DeviceLocale } from '../device/DeviceLocale';
import {
  addDays,
  countDaysBetween,
  MINUTE_MS,
  toUtcMidnight,
  type CalendarDate,
  type WallTime,
  type Weekday,
} from '../models/time';

type NameWidth = 'narrow' | 'short' | 'long';

/** The examples are for `en-GB`. A date shows its year only when that differs from `today`'s. */
export interface Formatter {
  /** "15:00" or "3:00 pm". */
  formatTime(minuteOfDay: number): string;
  /** "Today", "Tomorrow", "Yesterday", "Thu" within the next six days, otherwise "8 Jan". */
  formatRelativeDay(date: CalendarDate, today: CalendarDate): string;
  /** "Today", "Tomorrow", "Yesterday", otherwise "Friday 8 January". */
  formatDayHeading(date: CalendarDate, today: CalendarDate): string;
  /** "Today, 8:10". */
  formatDayAndTime(wallTime: WallTime, today: CalendarDate): string;
  /** "8 Jan". Without `today`, the year is always shown. */
  formatShortDate(date: CalendarDate, today?: CalendarDate): string;
  /** "Friday 8 January". Without `today`, the year is always shown. */
  formatLongDate(date: CalendarDate, today?: CalendarDate): string;
  /** "January 2027". */
  formatMonthAndYear(date: CalendarDate): string;
  formatMonth(date: CalendarDate, width: NameWidth): string;
  formatWeekday(weekday: Weekday, width: NameWidth): string;
  /** "1,234", with exactly `fractionDigitCount` decimals (default 0). */
  formatNumber(value: number, fractionDigitCount?: number): string;
}

type DateFormat = (date: CalendarDate) => string;

const REFERENCE_SUNDAY: CalendarDate = '2023-01-01';

export function createFormatter(locale: DeviceLocale, t: TFunction): Formatter {
  // Constructing an Intl format is slow on Hermes, so each is built once, on first use.
  // Wall times carry no zone: they are encoded as UTC instants and formatted in UTC.
  function createInstantFormat(options: Intl.DateTimeFormatOptions): (instant: number) => string {
    const getFormat = once(
      () =>
        new Intl.DateTimeFormat(locale.languageTag, {
          ...options,
          calendar: 'gregory',
          timeZone: 'UTC',
        }),
    );
    return (instant) => getFormat().format(instant);
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): DateFormat {
    const formatInstant = createInstantFormat(options);
    return (date) => formatInstant(toUtcMidnight(date));
  }

  function createYearAwareFormat(
    options: Intl.DateTimeFormatOptions,
  ): Formatter['formatShortDate'] {
    const formatWithoutYear = createDateFormat(options);
    const formatWithYear = createDateFormat({ ...options, year: 'numeric' });
    return (date, today) =>
      date.slice(0, 4) === today?.slice(0, 4) ? formatWithoutYear(date) : formatWithYear(date);
  }

  function createNameFormats(field: 'weekday' | 'month'): Record<NameWidth, DateFormat> {
    return {
      narrow: createDateFormat({ [field]: 'narrow' }),
      short: createDateFormat({ [field]: 'short' }),
      long: createDateFormat({ [field]: 'long' }),
    };
  }

  const formatClockTime = createInstantFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  });
  const formatShortDate = createYearAwareFormat({ day: 'numeric', month: 'short' });
  const formatLongDate = createYearAwareFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const weekdayFormats = createNameFormats('weekday');
  const monthFormats = createNameFormats('month');
  const getNumberFormat = memoize(
    (fractionDigitCount: number) =>
      new Intl.NumberFormat(locale.languageTag, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
  );

  function formatTime(minuteOfDay: number): string {
    return formatClockTime(minuteOfDay * MINUTE_MS);
  }

  function findAdjacentDayName(date: CalendarDate, today: CalendarDate): string | undefined {
    const key = (['yesterday', 'today', 'tomorrow'] as const)[countDaysBetween(today, date) + 1];
    return key && t(`dates.${key}`);
  }

  function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount > 1 && dayCount < 7) {
      return weekdayFormats.short(date);
    }
    return findAdjacentDayName(date, today) ?? formatShortDate(date, today);
  }

  return {
    formatTime,
    formatRelativeDay,
    formatShortDate,
    formatLongDate,
    formatDayHeading: (date, today) =>
      findAdjacentDayName(date, today) ?? formatLongDate(date, today),
    formatDayAndTime: ({ date, minuteOfDay }, today) =>
      t('dates.dayAndTime', { day: formatRelativeDay(date, today), time: formatTime(minuteOfDay) }),
    formatMonthAndYear: createDateFormat({ month: 'long', year: 'numeric' }),
    formatMonth: (date, width) => monthFormats[width](date),
    formatWeekday: (weekday, width) => weekdayFormats[width](addDays(REFERENCE_SUNDAY, weekday)),
    formatNumber: (value, fractionDigitCount = 0) =>
      getNumberFormat(fractionDigitCount).format(value),
  };
}
