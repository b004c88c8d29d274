import { uniq } from 'lodash-es';
import {
  MAX_RECURRENCE_INTERVAL,
  WORKDAYS,
  type Frequency,
  type RecurrencePattern,
} from '../recurrence';
import { addDays, type CalendarDate, type Weekday } from '../time';
import { DAY_PART_MINUTES, findNextDayOfMonth } from './findDatePhrase';
import { NOUN_PATTERN } from './isDatePhrase';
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
  everyday: 'daily',
};

const INTERVAL = `other|\\d+|${NUMBER_WORDS.join('|')}`;
const EVERY = `\\b(?:every|ev)\\s+(?:(${INTERVAL})\\s+)?`;
const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)\\b';
const WEEKDAY_LIST = `(${WEEKDAY}(?:(?:\\s*[,&/]\\s*(?:and\\s+)?|\\s+and\\s+|\\s+)${WEEKDAY})*)`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const DAY_PART = '(morning|afternoon|evening|night)s?\\b';
/** Elsewhere a word such as "weekly" is part of the title, as in "Write weekly report". */
const AT_END_OR_BEFORE_TIME = '(?=[\\s\\0]*$|\\s+(?:at\\s+\\d|\\d\\d?(?::\\d\\d|\\s?[ap]m\\b)))';
const LONGEST_MONTH_DAY_COUNT = 31;

function readInterval(word = ''): number {
  if (word === '') {
    return 1;
  }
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

/** A rule that is anchored on a 31st falls on the last day of every shorter month. */
function readLastDayOfMonth(today: CalendarDate): RepeatDetails | null {
  return readMonthly(LONGEST_MONTH_DAY_COUNT, addDays(today, -2 * LONGEST_MONTH_DAY_COUNT));
}

function readWeekly(match: RegExpExecArray): RepeatDetails {
  return {
    frequency: 'weekly',
    weekdays: readWeekdays(match[2]),
    minuteOfDay: DAY_PART_MINUTES[match[3] ?? ''],
  };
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
    source: `${EVERY}(?:week|work)\\s?days?\\b(?:\\s+${DAY_PART})?|\\b(?:on\\s+)?weekdays${AT_END_OR_BEFORE_TIME}`,
    read: (match) => ({
      frequency: 'weekly',
      weekdays: WORKDAYS,
      minuteOfDay: DAY_PART_MINUTES[match[2] ?? ''],
    }),
  },
  { source: `${EVERY}weekends?\\b`, read: () => ({ frequency: 'weekly', weekdays: [0, 6] }) },
  { source: `${EVERY}(?:weeks?\\s+on\\s+)?${WEEKDAY_LIST}(?:\\s+${DAY_PART})?`, read: readWeekly },
  // "Weekly on Monday" and "on Mondays". The empty group stands for the interval.
  {
    source: `\\b(?:weekly\\s+on\\s+|on\\s+(?=[a-z]+days\\b))()${WEEKDAY_LIST}(?:\\s+${DAY_PART})?`,
    read: readWeekly,
  },
  {
    source: `\\b(?:(?:every|ev)\\s+last\\s+day(?:\\s+of\\s+the\\s+month)?|(?:on\\s+)?(?:the\\s+)?last\\s+day\\s+of\\s+(?:every|each)\\s+month)\\b`,
    read: (_match, today) => readLastDayOfMonth(today),
  },
  {
    source: `\\b(?:monthly\\s+on\\s+the\\s+(\\d\\d?)${ORDINAL_SUFFIX}|(?:on\\s+)?(?:the\\s+)?(\\d\\d?)${ORDINAL_SUFFIX}\\s+of\\s+(?:every|each)\\s+month)\\b`,
    read(match, today) {
      const details = readMonthly(Number(match[1] ?? match[2]), today);
      return details && { ...details, interval: 1 };
    },
  },
  // The date parser reads the date that follows "every".
  {
    source: `\\b(?:every|ev)(?=\\s+(?:\\d\\d?${ORDINAL_SUFFIX}?\\s+(?:of\\s+)?${MONTH}|${MONTH}\\s+\\d))`,
    read: () => ({ frequency: 'yearly' }),
  },
  {
    source: `${EVERY}(?:months?\\s+on\\s+the\\s+)?(\\d\\d?)${ORDINAL_SUFFIX}\\b(?:\\s+of\\s+the\\s+month\\b)?`,
    // In "every 2nd Monday" and "every 2nd page" the number is not a day of the month.
    read: (match, today) =>
      NOUN_PATTERN.test(match.input.slice(getMatchRange(match).end))
        ? null
        : readMonthly(Number(match[2]), today),
  },
  {
    source: `${EVERY}${DAY_PART}`,
    read: (match) => ({ frequency: 'daily', minuteOfDay: DAY_PART_MINUTES[match[2] ?? ''] }),
  },
  {
    source: `${EVERY}(day|week|month|year)s?\\b`,
    read: (match) => ({ frequency: FREQUENCY_BY_WORD[match[2] ?? ''] }),
  },
  {
    source: `\\b(?:every\\s+fortnight\\b|fortnightly${AT_END_OR_BEFORE_TIME})`,
    read: () => ({ frequency: 'weekly', interval: 2 }),
  },
  {
    source: `\\b(?:every\\s+quarter|quarterly)${AT_END_OR_BEFORE_TIME}`,
    read: () => ({ frequency: 'monthly', interval: 3 }),
  },
  {
    source: `\\b(?:daily|everyday|weekly|monthly|yearly|annually)${AT_END_OR_BEFORE_TIME}`,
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
