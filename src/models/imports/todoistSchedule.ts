import { memoize } from 'lodash-es';
import { parseSchedulePhrase, type ParsedSchedule } from '../quickAdd/parseSchedulePhrase';
import { findDateOrder, isAmbiguousDate, parseDateCell, type DateReadings } from './dateCells';
import { findTimeZone } from './namedTimeZone';
import { normalizeValue } from './normalizeValue';
import type { ImportContext } from './ParsedImport';

/** Longer text is no date, and the phrase parser's time grows faster than its length. */
const MAX_PHRASE_LENGTH = 120;
/** `3/4` and `03-04-2026`, but not the end of `2026-03-04`. */
const NUMERIC_DATE_PATTERN = /(?:^|\s)(\d\d?[-/]\d\d?)(?![\d:])/;
const LEAP_YEAR = 2000;

export interface ScheduleResult {
  schedule: ParsedSchedule | null;
  code?: 'unreadableDueDate' | 'ambiguousDueDate' | 'unknownTimeZone';
}

export type ScheduleParser = (phrase: string, zoneName: string) => ScheduleResult;

/**
 * `phrases` are all of the file's, and decide the order of day and month. Results are cached, because
 * a project repeats a few phrases and parsing one is slow.
 */
export function createScheduleParser(
  phrases: string[],
  { now, zone: deviceZone }: ImportContext,
): ScheduleParser {
  const findCachedZone = memoize(findTimeZone);
  const parseCachedDate = memoize(parseDateCell);
  const readDayAndMonth = (phrase: string): DateReadings =>
    parseCachedDate(`${NUMERIC_DATE_PATTERN.exec(normalizeValue(phrase))?.[1] ?? ''}/${LEAP_YEAR}`);
  const fileOrder = findDateOrder(phrases.map(readDayAndMonth));

  function parseSchedule(cell: string, zoneName: string): ScheduleResult {
    const phrase = normalizeValue(cell);
    if (phrase.length > MAX_PHRASE_LENGTH) {
      return { schedule: null, code: 'unreadableDueDate' };
    }
    const dayAndMonth = readDayAndMonth(phrase);
    if (fileOrder === null && isAmbiguousDate(dayAndMonth)) {
      return { schedule: null, code: 'ambiguousDueDate' };
    }
    const order = fileOrder ?? findDateOrder([dayAndMonth]) ?? 'dayFirst';
    const zone = zoneName === '' ? deviceZone : findCachedZone(zoneName);
    const context = { now, zone: zone ?? deviceZone, isDayFirst: order === 'dayFirst' };
    // A spreadsheet respells a date in ways that the phrase parser does not read.
    const fullDate = phrase.includes(':') ? null : parseDateCell(phrase)[order];
    const schedule = parseSchedulePhrase(fullDate ?? phrase.replace(/\s+/g, ' '), context);
    if (schedule === null) {
      return { schedule, code: 'unreadableDueDate' };
    }
    return {
      schedule,
      code: zone === null && schedule.dueAt !== null ? 'unknownTimeZone' : undefined,
    };
  }

  return memoize(parseSchedule, (phrase, zoneName) => `${zoneName}\n${phrase}`);
}
