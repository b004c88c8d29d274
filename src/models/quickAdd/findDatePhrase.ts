import type { ParsedResult } from 'chrono-node';
import * as en from 'chrono-node/en';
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
import { isDatePhrase, maskNonDateNumbers } from './isDatePhrase';
import {
  getMatchRange,
  MASK_CHARACTER,
  maskRanges,
  type PhraseContext,
  type TextRange,
} from './PhraseContext';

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

const DAY_OF_MONTH_PATTERN =
  /\b(?:on|by)\s+the\s+(\d\d?)(?:st|nd|rd|th)(?=[\s\0]*$|\s+(?:at\s+)?\d)/i;
const MAX_DAYS_TO_DAY_OF_MONTH = 62;
const PREPOSITION_PATTERN =
  /(?:\b(?:due\s+(?:on\s+|by\s+)?|(?:on|by|at|for|from|before|starting)\s+)|@\s*)$/i;
const AM_WORD_PATTERN = /\b(?:mornings?|breakfast|wake)\b/i;
const PM_WORD_PATTERN = /\b(?:afternoons?|evenings?|(?:to)?nights?|dinner|supper|drinks)\b/i;
const LAST_IMPLIED_PM_HOUR = 6;

interface DatePhraseOptions {
  /** With `forward`, a date without a year is the next such date; otherwise the nearest. */
  direction: 'forward' | 'nearest';
  /** The parts of the text that hold no date. */
  ignoredRanges: readonly TextRange[];
}

/** "At 3" means the afternoon and "at 9" the morning, unless a word of `text` says otherwise. */
function isPmImplied(hour: number, text: string): boolean {
  const hasAmWord = AM_WORD_PATTERN.test(text);
  return hasAmWord === PM_WORD_PATTERN.test(text) ? hour <= LAST_IMPLIED_PM_HOUR : !hasAmWord;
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

function readMinuteOfDay({ start, text }: ParsedResult, fullText: string): number | null {
  if (!start.isCertain('hour')) {
    const dayPart = /morning|afternoon|evening|night/.exec(text.toLowerCase())?.[0];
    return DAY_PART_MINUTES[dayPart ?? ''] ?? null;
  }
  const hour = start.get('hour') ?? 0;
  // "03:00" and "in 3 hours" are exact.
  const isAmbiguous =
    hour >= 1 && hour < 12 && !start.isCertain('meridiem') && !/\b0\d[:.]\d\d|^in\b/i.test(text);
  const isPm = isAmbiguous && isPmImplied(hour, fullText);
  return (isPm ? hour + 12 : hour) * 60 + (start.get('minute') ?? 0);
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

function readMatch(
  result: ParsedResult,
  { text, fullText }: { text: string; fullText: string },
  now: WallTime,
): DateMatch[] {
  const date = readDate(result, now.date);
  if (date === null && !result.start.isCertain('hour')) {
    return [];
  }
  const minuteOfDay = readMinuteOfDay(result, fullText);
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

export function findDatePhrase(
  fullText: string,
  { now, zone, isDayFirst }: PhraseContext,
  { direction, ignoredRanges }: DatePhraseOptions,
): DatePhrase | null {
  const text = maskNonDateNumbers(maskRanges(fullText, ignoredRanges, MASK_CHARACTER));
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
    .flatMap((result) => readMatch(result, { text, fullText }, wallTime))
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
