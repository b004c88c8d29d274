import { uniq } from 'lodash-es';
import {
  MAX_RECURRENCE_INTERVAL,
  WORKDAYS,
  type Frequency,
  type RecurrencePattern,
} from '../recurrence';
import type { CalendarDate, Weekday } from '../time';
import { DAY_PART_MINUTES, findNextDayOfMonth } from './findDatePhrase';
import { getMatchRange, type TextRange } from './PhraseContext';

export interface RepeatPhrase extends TextRange {
  pattern: RecurrencePattern;
  /** Set when the phrase names the day, as "every 15th" does. */
  startDate?: CalendarDate;
  /** Set when the phrase names the time, as "every morning" does. */
  minuteOfDay?: number;
}

type RepeatDetails = Partial<RecurrencePattern> & Pick<RepeatPhrase, 'startDate' | 'minuteOfDay'>;

interface RepeatSyntax {
  /** When it starts with `EVERY`, group 1 is the interval. */
  source: string;
  read: (match: RegExpExecArray, today: CalendarDate) => RepeatDetails | null;
}

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];
const FREQUENCY_BY_WORD: Record<string, Frequency> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
  daily: 'daily',
  weekly: 'weekly',
  monthly: 'monthly',
  yearly: 'yearly',
  annually: 'yearly',
};

const INTERVAL = `other|\\d+|${NUMBER_WORDS.join('|')}`;
const EVERY = `\\b(?:every|ev)\\s+(?:(${INTERVAL})\\s+)?`;
const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)\\b';
const WEEKDAY_LIST = `(${WEEKDAY}(?:(?:\\s*[,&/]\\s*(?:and\\s+)?|\\s+and\\s+|\\s+)${WEEKDAY})*)`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';

function readInterval(word = 'one'): number {
  return word === 'other' ? 2 : NUMBER_WORDS.indexOf(word) + 1 || Number(word);
}

function readWeekdays(list = ''): Weekday[] {
  const weekdays = (list.match(new RegExp(WEEKDAY, 'g')) ?? []).map(
    (name) => WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) as Weekday,
  );
  return uniq(weekdays).sort();
}

function readMonthly(dayOfMonth: number, today: CalendarDate): RepeatDetails | null {
  const startDate = findNextDayOfMonth(dayOfMonth, today);
  return startDate === undefined ? null : { frequency: 'monthly', startDate };
}

function readAfterCompletion(match: RegExpExecArray): RepeatDetails {
  return {
    frequency: 'afterCompletion',
    interval: readInterval(match[1]) * (match[2] === 'week' ? 7 : 1),
  };
}

/** The first syntax that matches wins, so the more specific ones come first. */
const SYNTAXES: RepeatSyntax[] = [
  {
    source: `\\b(?:every\\s+)?(?:(${INTERVAL})\\s+)?(day|week)s?\\s+after\\s+(?:completion|completing|done)\\b`,
    read: readAfterCompletion,
  },
  {
    source: `\\b(?:every|ev)!\\s*(?:(${INTERVAL})\\s+)?(day|week)s?\\b`,
    read: readAfterCompletion,
  },
  {
    source: `${EVERY}(?:week|work)\\s?days?\\b`,
    read: () => ({ frequency: 'weekly', weekdays: WORKDAYS }),
  },
  { source: `${EVERY}weekends?\\b`, read: () => ({ frequency: 'weekly', weekdays: [0, 6] }) },
  {
    source: `${EVERY}(?:weeks?\\s+on\\s+)?${WEEKDAY_LIST}`,
    read: (match) => ({ frequency: 'weekly', weekdays: readWeekdays(match[2]) }),
  },
  // The date parser reads the date that follows "every".
  {
    source: `\\b(?:every|ev)(?=\\s+(?:\\d\\d?${ORDINAL_SUFFIX}?\\s+(?:of\\s+)?${MONTH}|${MONTH}\\s+\\d))`,
    read: () => ({ frequency: 'yearly' }),
  },
  {
    source: `${EVERY}(?:months?\\s+on\\s+the\\s+)?(\\d\\d?)${ORDINAL_SUFFIX}\\b(?:\\s+of\\s+the\\s+month\\b)?(?!\\s+(?:${WEEKDAY}|day|week|work|month|year))`,
    read: (match, today) => readMonthly(Number(match[2]), today),
  },
  {
    source: `${EVERY}(morning|afternoon|evening|night)s?\\b`,
    read: (match) => ({ frequency: 'daily', minuteOfDay: DAY_PART_MINUTES[match[2] ?? ''] }),
  },
  {
    source: `${EVERY}(day|week|month|year)s?\\b`,
    read: (match) => ({ frequency: FREQUENCY_BY_WORD[match[2] ?? ''] }),
  },
  // Only at the end or before a time: in "Write weekly report" it is part of the title.
  {
    source:
      '\\b(?:daily|weekly|monthly|yearly|annually)\\b(?=[\\s\\0]*$|\\s+(?:at\\s+\\d|\\d\\d?(?::\\d\\d|\\s?[ap]m\\b)))',
    read: (match) => ({ frequency: FREQUENCY_BY_WORD[match[0]] }),
  },
];

export function findRepeatPhrase(text: string, today: CalendarDate): RepeatPhrase | null {
  // Only ASCII letters are folded, because folding others can change the length of the text.
  const foldedText = text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  for (const { source, read } of SYNTAXES) {
    const match = new RegExp(source).exec(foldedText);
    const details = match && read(match, today);
    if (match !== null && details !== null) {
      const {
        frequency = 'daily',
        interval = readInterval(match[1]),
        weekdays = [],
        ...start
      } = details;
      const isIntervalValid = interval >= 1 && interval <= MAX_RECURRENCE_INTERVAL;
      return isIntervalValid
        ? { ...getMatchRange(match), ...start, pattern: { frequency, interval, weekdays } }
        : null;
    }
  }
  return null;
}
