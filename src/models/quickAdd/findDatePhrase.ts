import { en, type ParsedResult } from 'chrono-node';
import { findLast, range } from 'lodash-es';
import { calendarDateSchema } from '../record';
import { getNextWeekStart } from '../taskSchedule';
import {
  addDays,
  MINUTE_MS,
  toLocalWallTime,
  toUtcMidnight,
  type CalendarDate,
  type WallTime,
} from '../time';
import { getMatchRange, type PhraseContext, type TextRange } from './PhraseContext';

/** A date, a time or both. They may be apart, as in "Tomorrow call bank at 3pm". */
export interface DatePhrase {
  ranges: TextRange[];
  date: CalendarDate | null;
  minuteOfDay: number | null;
}

interface DateMatch extends TextRange, Omit<DatePhrase, 'ranges'> {}

export const DAY_PART_MINUTES: Record<string, number> = {
  morning: 9 * 60,
  afternoon: 14 * 60,
  evening: 18 * 60,
  night: 20 * 60,
};

/** Phrases that chrono reads as dates, but that in a title describe something else. */
const NON_DATE_PATTERN =
  /^(?:now$|for\b|(?:the\s+)?week(?:end|day)$|(?:this\s+)?(?:week|month|year)$|(?:the\s+)?(?:last|past)\b|yesterday)|\bago$/i;
const DURATION_PATTERN =
  /^(?:an?|the|half|\d+(?:\.\d+)?)\s*(?:an?\s+)?(?:[smhdwy]|(?:sec|second|min|minute|hr|hour|day|week|month|year)s?)$/i;
/** Also ordinary words, so they count only at the end of the text. */
const AMBIGUOUS_WEEKDAY_PATTERN = /^(?:sun|sat|wed)$/i;
/** A quantity when a noun follows, as in "1/2 kg" and "look at 5 flats". */
const BARE_NUMBER_PATTERN = /^(?:at\s+\d\d?|\d\/\d)$/i;
const NOUN_PATTERN = /^\s+(?!(?:with|to|in|at|on|for|about|and)\b)[a-z]/i;
const DAY_OF_MONTH_PATTERN =
  /\b(?:on|by)\s+the\s+(\d\d?)(?:st|nd|rd|th)(?=[\s\0]*$|\s+(?:at\s+)?\d)/i;
const MAX_DAYS_TO_DAY_OF_MONTH = 62;
const PREPOSITION_PATTERN = /\b(?:due\s+(?:on\s+|by\s+)?|(?:on|by|at|for|from|starting)\s+)$/i;
const UNSUPPORTED_REPEAT_PATTERN = /\b(?:every|ev)!?\s+(?:\S+\s+)?$/i;
const LAST_IMPLIED_PM_HOUR = 6;

function isDatePhrase({ index, text: phrase }: ParsedResult, text: string): boolean {
  const before = text.slice(0, index);
  const after = text.slice(index + phrase.length);
  if (
    NON_DATE_PATTERN.test(phrase) ||
    DURATION_PATTERN.test(phrase) ||
    UNSUPPORTED_REPEAT_PATTERN.test(before)
  ) {
    return false;
  }
  // A possessive, or part of an address, a path or a tag.
  if (/^(?:['’]s|[\w/@-]|\.\w)/i.test(after) || /[\w/@#=.-]$/.test(before)) {
    return false;
  }
  if (AMBIGUOUS_WEEKDAY_PATTERN.test(phrase)) {
    return /^[\s\0]*$/.test(after) && !/\bthe\s+$/i.test(before);
  }
  return !(BARE_NUMBER_PATTERN.test(phrase) && NOUN_PATTERN.test(after));
}

/** Returns the first date from `today` that is day `dayOfMonth` of its month. */
export function findNextDayOfMonth(
  dayOfMonth: number,
  today: CalendarDate,
): CalendarDate | undefined {
  return range(MAX_DAYS_TO_DAY_OF_MONTH)
    .map((dayCount) => addDays(today, dayCount))
    .find((date) => Number(date.slice(8)) === dayOfMonth);
}

/** Chrono does not read a day without its month. */
function readDayOfMonth(text: string, today: CalendarDate): DateMatch[] {
  const match = DAY_OF_MONTH_PATTERN.exec(text);
  const date = match && findNextDayOfMonth(Number(match[1]), today);
  return match && date ? [{ ...getMatchRange(match), date, minuteOfDay: null }] : [];
}

function readMinuteOfDay({ start, text }: ParsedResult): number | null {
  if (!start.isCertain('hour')) {
    const dayPart = /morning|afternoon|evening|night/.exec(text.toLowerCase())?.[0];
    return DAY_PART_MINUTES[dayPart ?? ''] ?? null;
  }
  const hour = start.get('hour') ?? 0;
  // "At 3" means the afternoon. "03:00" and "in 3 hours" are exact.
  const isAfternoon =
    hour >= 1 &&
    hour <= LAST_IMPLIED_PM_HOUR &&
    !start.isCertain('meridiem') &&
    !/\b0\d[:.]\d\d|^in\b/i.test(text);
  return (isAfternoon ? hour + 12 : hour) * 60 + (start.get('minute') ?? 0);
}

function readDate({ start, text }: ParsedResult, today: CalendarDate): CalendarDate | null {
  if (/^next week\b(?!.*\b(?:mon|tue|wed|thu|fri|sat|sun))/i.test(text)) {
    return getNextWeekStart(today);
  }
  const namesDay =
    start.isCertain('day') ||
    start.isCertain('weekday') ||
    /^(?:this|next|in)\s+(?:\S+\s+)?(?:morning|afternoon|evening|month|year)/i.test(text);
  const date = (['year', 'month', 'day'] as const)
    .map((unit) => String(start.get(unit)).padStart(2, '0'))
    .join('-');
  return namesDay ? (calendarDateSchema.safeParse(date).data ?? null) : null;
}

function readMatch(result: ParsedResult, text: string, now: WallTime): DateMatch[] {
  const date = readDate(result, now.date);
  if (date === null && !result.start.isCertain('hour')) {
    return [];
  }
  const minuteOfDay = readMinuteOfDay(result);
  // At 22:00, "tonight" must not create a task that is already overdue.
  const hasImpliedTimePassed =
    !result.start.isCertain('hour') && date === now.date && (minuteOfDay ?? 0) <= now.minuteOfDay;
  const preposition = PREPOSITION_PATTERN.exec(text.slice(0, result.index));
  return [
    {
      start: preposition?.index ?? result.index,
      end: result.index + result.text.length,
      date,
      minuteOfDay: hasImpliedTimePassed ? null : minuteOfDay,
    },
  ];
}

/** With `direction` `forward`, a date without a year is the next such date; otherwise the nearest. */
export function findDatePhrase(
  text: string,
  { now, zone, isDayFirst }: PhraseContext,
  direction: 'forward' | 'nearest',
): DatePhrase | null {
  const wallTime = toLocalWallTime(now, zone);
  // Chrono calculates in the JavaScript engine's zone. Without "Z", the reference has the wall time
  // of `zone` there, so the components of each result are wall times in `zone` too.
  const reference = new Date(
    new Date(toUtcMidnight(wallTime.date) + wallTime.minuteOfDay * MINUTE_MS)
      .toISOString()
      .slice(0, -1),
  );
  const matches = (isDayFirst ? en.GB : en.casual)
    .parse(text, reference, { forwardDate: direction === 'forward' })
    .filter((result) => isDatePhrase(result, text))
    .flatMap((result) => readMatch(result, text, wallTime))
    .concat(readDayOfMonth(text, wallTime.date));

  // Titles tend to end with their date: "Move Monday lunch tomorrow".
  const dateMatch = findLast(matches, (match) => match.date !== null);
  const timeMatch =
    typeof dateMatch?.minuteOfDay === 'number'
      ? undefined
      : findLast(matches, (match) => match.date === null);
  const usedMatches = matches.filter((match) => match === dateMatch || match === timeMatch);
  if (usedMatches.length === 0) {
    return null;
  }
  return {
    ranges: usedMatches.map(({ start, end }) => ({ start, end })),
    date: dateMatch?.date ?? null,
    minuteOfDay: (timeMatch ?? dateMatch)?.minuteOfDay ?? null,
  };
}
