import { calendarDateSchema } from '../record';
import { addDays, type CalendarDate } from '../time';
import { normalizeValue } from './normalizeValue';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date under each order. The two differ only for a date such as `03/04/2024`. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MINUTES_PER_DAY = 24 * 60;
/** Day 0 of the serial numbers that a spreadsheet writes for an unformatted date. */
const SERIAL_EPOCH: CalendarDate = '1899-12-30';
/** Spreadsheets read a two-digit year from this one up as 19xx. */
const TWO_DIGIT_YEAR_PIVOT = 50;

const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_SUFFIX_PATTERN = /(?:t|,?\s+)\d\d?:\d\d.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/. ]+(\d\d?|[a-z]+)[-/. ]+(\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d\d?|[a-z]+)[-/., ]+(\d\d?|[a-z]+)[-/., ]+(\d{4}|\d\d)$/;
const TIME_PATTERN = /^(\d\d?)(?:[:.h](\d\d)(?:[:.]\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?\s?m)?$/;

function readMonth(text: string): number {
  return /^\d/.test(text)
    ? Number(text)
    : MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text)) + 1;
}

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    String(readMonth(month)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return calendarDateSchema.safeParse(date).data ?? null;
}

export function parseDateCell(cell: string): DateReadings {
  const text = normalizeValue(cell)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1');
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  let date: CalendarDate | null;
  if (first !== undefined && second !== undefined && year !== undefined) {
    const dayFirst = buildDate(year, second, first);
    const monthFirst = buildDate(year, first, second);
    // No locale writes the month first with dots.
    if (/^\d+[-/ ]+\d/.test(text)) {
      return { dayFirst, monthFirst };
    }
    date = /^\d/.test(text) ? dayFirst : monthFirst;
  } else if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    date = addDays(SERIAL_EPOCH, parseInt(text, 10));
  } else {
    const match = YEAR_FIRST_PATTERN.exec(text);
    date =
      match && buildDate(match[1] ?? '', match[2] ?? match[4] ?? '', match[3] ?? match[5] ?? '');
  }
  return { dayFirst: date, monthFirst: date };
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** A date that is valid in one order only decides for its file. Null when none does, or two disagree. */
export function findDateOrder(dates: DateReadings[]): DateOrder | null {
  const hasDayFirst = dates.some((date) => date.dayFirst !== null && date.monthFirst === null);
  const hasMonthFirst = dates.some((date) => date.monthFirst !== null && date.dayFirst === null);
  if (hasDayFirst === hasMonthFirst) {
    return null;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the minute of the day. A spreadsheet writes an unformatted time as a fraction of a day. */
export function parseTimeCell(cell: string): number | null {
  const text = normalizeValue(cell).toLowerCase();
  // `0.30` is read as 00:30 below, and `0.75` cannot be.
  if (/^0[.,](?:\d|[6-9]\d|\d{3,})$/.test(text)) {
    return Math.min(
      Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY),
      MINUTES_PER_DAY - 1,
    );
  }
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (meridiem === undefined) {
    return minuteText !== undefined && hour < 24 && minute < 60 ? hour * 60 + minute : null;
  }
  const isValid = hour <= 12 && minute < 60;
  return isValid ? ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute : null;
}
