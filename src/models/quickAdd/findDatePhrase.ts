import { en, type ParsedResult } from 'chrono-node';
import { findLast } from 'lodash-es';
import { calendarDateSchema } from '../record';
import { getNextWeekStart } from '../taskSchedule';
import { MINUTE_MS, toLocalWallTime, toUtcMidnight, type CalendarDate } from '../time';
import type { PhraseContext, TextRange } from './PhraseContext';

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
  /^(?:an?|the|half|\d+(?:\.\d+)?)\s*(?:an?\s+)?(?:[smhdwy]|sec|min|hr|hour|day|week|month|year)[a-z]*$/i;
/** Also ordinary words, so they count only after a preposition or at the end of the text. */
const AMBIGUOUS_WEEKDAY_PATTERN = /^(?:sun|sat|wed)$/i;
const PREPOSITION_PATTERN = /\b(?:due\s+(?:on\s+|by\s+)?|(?:on|by|at|from|starting)\s+)$/i;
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
  return true;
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

function readMatch(result: ParsedResult, text: string, today: CalendarDate): DateMatch[] {
  const date = readDate(result, today);
  if (date === null && !result.start.isCertain('hour')) {
    return [];
  }
  const preposition = PREPOSITION_PATTERN.exec(text.slice(0, result.index));
  return [
    {
      start: preposition?.index ?? result.index,
      end: result.index + result.text.length,
      date,
      minuteOfDay: readMinuteOfDay(result),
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
    .flatMap((result) => readMatch(result, text, wallTime.date));

  // Titles tend to end with their date: "Move Monday lunch tomorrow".
  const dateMatch = findLast(matches, (match) => match.date !== null);
  const timeMatch =
    dateMatch?.minuteOfDay != null ? undefined : findLast(matches, (match) => match.date === null);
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
