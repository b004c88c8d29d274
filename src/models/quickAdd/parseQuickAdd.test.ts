import fc from 'fast-check';
import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import { buildTask } from '../../../test/builders';
import { taskSchema } from '../task';
import { parseQuickAdd, type QuickAddContext } from './parseQuickAdd';
import { parseSchedulePhrase } from './parseSchedulePhrase';
import { isDayFirstLocale } from './PhraseContext';

const parseTime = (text: string) => Date.parse(`${text}Z`);
/** A Monday. */
const CONTEXT: QuickAddContext = {
  now: parseTime('2027-01-11T10:00'),
  zone: createTimeZone('UTC'),
  isDayFirst: true,
  categoryNames: ['Money', 'Side project'],
  literalPhrases: [],
};
const parseText = (text: string, context: Partial<QuickAddContext> = {}) =>
  parseQuickAdd(text, { ...CONTEXT, ...context });

describe('parseQuickAdd', () => {
  it('reads the date, reminder, category and priority', () => {
    const dueAt = parseTime('2027-01-12T15:00');
    expect(parseText('Call bank tomorrow 3pm #money !high')).toMatchObject({
      title: 'Call bank',
      schedule: { dueDate: null, dueAt, remindAt: dueAt },
      categoryName: 'Money',
      priority: 'high',
    });
  });

  it.each([
    'Read 1984',
    'Call May',
    'Morning run',
    'Buy sun cream',
    'Sit in the sun',
    'SAT prep',
    'Write weekly report',
    'Meditate for 10 minutes',
    'Run 30 min',
    'Read pages 10-12',
    'Buy 1/2 kg flour',
    'Look at 5 flats',
    'Plan weekend trip',
    'Review Monday’s notes',
    'Fix bug #123',
    'Pay 12.50 to Sam',
    'Do it now',
    'Meet every 2nd Monday',
    'Read https://example.com/2027-03-04/#top',
    'Finish it!high five',
    '明天去银行办事',
    'Read John 3:16',
    'Read Matthew 5:10',
    'Sermon on Romans 8:28',
    'Mix 1:10 bleach',
    'Run 5k in 22:30',
    'Keep at 20%',
    'Open 24/7',
    'Buy 3/16 drill bit',
    'Read 9/11 report',
    'Watch Friday Night Lights',
    'Black Friday shopping list',
    'Plan Sunday roast',
    'Buy 2 May tickets',
    'Check every 2nd page',
    'Keep until Friday',
    'Buy everyday shoes',
    'Write quarterly report',
    'Fix P1 bug',
    'Mail sam@3pm.example',
  ])('leaves "%s" as it is', (text) => {
    expect(parseText(text)).toMatchObject({ title: text, parts: [] });
  });

  it.each([
    ['Call May tomorrow', 'Call May', '2027-01-12'],
    ['Submit by Friday', 'Submit', '2027-01-15'],
    ['Party sat', 'Party', '2027-01-16'],
    ['Dentist 3 March', 'Dentist', '2027-03-03'],
    ['Birthday 5 Jan', 'Birthday', '2028-01-05'],
    ['Pay on the 15th', 'Pay', '2027-01-15'],
    ['Report next week', 'Report', '2027-01-18'],
    ['Report in 3 days', 'Report', '2027-01-14'],
    ['Review tomorrow, then send', 'Review, then send', '2027-01-12'],
    ['Study Romans 8:28 tomorrow', 'Study Romans 8:28', '2027-01-12'],
    ['Errand 10 today', 'Errand 10', '2027-01-11'],
    ['Read chapter 10 today', 'Read chapter 10', '2027-01-11'],
    ['Read chapter 3 on Friday', 'Read chapter 3', '2027-01-15'],
    ['Pay invoice 12 tomorrow', 'Pay invoice 12', '2027-01-12'],
    ['Submit before Friday', 'Submit', '2027-01-15'],
    ['Call (tomorrow)', 'Call', '2027-01-12'],
    ['Tomorrow: call Sam', 'call Sam', '2027-01-12'],
    ['Friday call Sam', 'call Sam', '2027-01-15'],
    ['Dentist on Friday bring forms', 'Dentist bring forms', '2027-01-15'],
    ['Plan Sunday roast tomorrow', 'Plan Sunday roast', '2027-01-12'],
  ])('reads the date of "%s"', (text, title, dueDate) => {
    expect(parseText(text)).toMatchObject({
      title,
      schedule: { dueDate, dueAt: null, remindAt: null },
    });
  });

  it.each([
    ['Call at 3', '2027-01-11T15:00'],
    ['Call at 9', '2027-01-12T09:00'],
    ['Call 05:30', '2027-01-12T05:30'],
    ['Call tonight', '2027-01-11T20:00'],
    ['Call in 20 minutes', '2027-01-11T10:20'],
    ['Tomorrow Call at 3pm', '2027-01-12T15:00'],
  ])('reads the time of "%s"', (text, time) => {
    expect(parseText(text)).toMatchObject({ title: 'Call', schedule: { dueAt: parseTime(time) } });
  });

  it.each([
    ['Call John 3:15', 'Call John', '2027-01-11T15:15'],
    ['Call John at 3:16', 'Call John', '2027-01-11T15:16'],
    ['Train Friday 8:47', 'Train', '2027-01-15T08:47'],
    ['Call at 10 tomorrow', 'Call', '2027-01-12T10:00'],
    ['Read chapter 9 tonight', 'Read chapter 9', '2027-01-11T20:00'],
    ['Call @ 3pm', 'Call', '2027-01-11T15:00'],
    ['Run tomorrow morning at 6', 'Run', '2027-01-12T06:00'],
    ['Dinner at 7', 'Dinner', '2027-01-11T19:00'],
    ['Pills every night at 10', 'Pills', '2027-01-11T22:00'],
    ['Pills every morning at 6', 'Pills', '2027-01-12T06:00'],
    ['Stretch every Tuesday evening', 'Stretch', '2027-01-12T18:00'],
  ])('reads the time of "%s" from its context', (text, title, time) => {
    expect(parseText(text)).toMatchObject({ title, schedule: { dueAt: parseTime(time) } });
  });

  it('reads a priority in Todoist’s form', () => {
    expect(parseText('Call bank p1')).toMatchObject({ title: 'Call bank', priority: 'high' });
  });

  it('does not start a repeat on its end date', () => {
    expect(parseText('Water every day until 3 March')).toMatchObject({
      title: 'Water until 3 March',
      schedule: { dueDate: '2027-01-11' },
    });
  });

  it.each([
    ['2027-01-31', '2027-01-31'],
    ['2027-02-10', '2027-02-28'],
    ['2027-03-05', '2027-03-31'],
  ])('on %s, starts "every last day" on %s', (today, dueDate) => {
    const { schedule } = parseText('Pay every last day', { now: parseTime(`${today}T10:00`) });
    expect(schedule.dueDate).toBe(dueDate);
    expect(schedule.recurrence?.anchorDate).toMatch(/-31$/);
  });

  it('sets no reminder for a time that has passed', () => {
    expect(parseText('Call today at 8am').schedule).toMatchObject({
      dueAt: parseTime('2027-01-11T08:00'),
      remindAt: null,
    });
  });

  it('reads "tonight" as today once the evening has begun', () => {
    expect(
      parseText('Call tonight', { now: parseTime('2027-01-11T21:00') }).schedule,
    ).toMatchObject({ dueDate: '2027-01-11', dueAt: null });
  });

  it('follows the day and month order of the locale', () => {
    const dueDates = ['en-GB', 'en-US'].map(
      (tag) => parseText('Dentist 3/4', { isDayFirst: isDayFirstLocale(tag) }).schedule.dueDate,
    );
    expect(dueDates).toEqual(['2027-04-03', '2027-03-04']);
  });

  it('counts from the date in the device’s zone, with the offset of the due date', () => {
    const context = {
      now: parseTime('2027-03-14T03:00'),
      zone: createTimeZone('America/New_York'),
    };
    expect(parseText('Call tomorrow 3pm', context).schedule.dueAt).toBe(
      parseTime('2027-03-14T19:00'),
    );
  });

  it.each([
    ['every Monday', 'weekly', 1, [1], '2027-01-11'],
    ['every Monday 9am', 'weekly', 1, [1], '2027-01-18'],
    ['every tue, thu and sat', 'weekly', 1, [2, 4, 6], '2027-01-12'],
    ['every other Friday', 'weekly', 2, [5], '2027-01-15'],
    ['every weekday', 'weekly', 1, [1, 2, 3, 4, 5], '2027-01-11'],
    ['every 3 days', 'daily', 3, [], '2027-01-11'],
    ['daily', 'daily', 1, [], '2027-01-11'],
    ['every month on the 31st', 'monthly', 1, [], '2027-01-31'],
    ['every 5 March', 'yearly', 1, [], '2027-03-05'],
    ['every 2 weeks after completion', 'afterCompletion', 14, [], '2027-01-11'],
    ['on the 1st of every month', 'monthly', 1, [], '2027-02-01'],
    ['monthly on the 15th', 'monthly', 1, [], '2027-01-15'],
    ['on Tuesdays and Thursdays', 'weekly', 1, [2, 4], '2027-01-12'],
    ['weekly on Friday', 'weekly', 1, [5], '2027-01-15'],
    ['on weekdays', 'weekly', 1, [1, 2, 3, 4, 5], '2027-01-11'],
    ['everyday', 'daily', 1, [], '2027-01-11'],
    ['every fortnight', 'weekly', 2, [], '2027-01-11'],
    ['every quarter', 'monthly', 3, [], '2027-01-11'],
  ])('reads the repeat "%s"', (phrase, frequency, interval, weekdays, anchorDate) => {
    expect(parseText(`Gym ${phrase}`)).toMatchObject({
      title: 'Gym',
      schedule: { recurrence: { frequency, interval, weekdays, anchorDate } },
    });
  });

  it('matches a category name that contains a space', () => {
    expect(parseText('Ship #side project friday')).toMatchObject({
      title: 'Ship',
      categoryName: 'Side project',
    });
  });

  it('turns a part back into text without reading it as another kind', () => {
    const text = 'Read Every Monday #books';
    const literalPhrases = parseText(text).parts[0]?.phrases;
    expect(parseText(text, { literalPhrases })).toMatchObject({
      title: 'Read Every Monday',
      schedule: { dueDate: null, recurrence: null },
      categoryName: 'books',
    });
  });

  it('returns a valid schedule for any mix of words', () => {
    const words = [
      'every',
      'other',
      '0',
      '3',
      '31st',
      '99999999',
      'days',
      'years',
      'in',
      'at',
      'mon',
      'May',
      '29/2',
      '25:00',
      '5pm',
      '#',
      '#a',
      '!1',
      'İ',
      'tomorrow',
      '9999',
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...words), { maxLength: 6 }), (chosenWords) => {
        taskSchema.parse(buildTask(parseText(chosenWords.join(' ')).schedule));
      }),
      {
        seed: 20270111,
        numRuns: 400,
        examples: [[['in', '99999999', 'days']], [['in', '9999', 'years', 'at', '5pm']]],
      },
    );
  });
});

describe('parseSchedulePhrase', () => {
  it('accepts a date in the past', () => {
    expect(parseSchedulePhrase('2 Jan 2026 09:35', CONTEXT)).toMatchObject({
      dueAt: parseTime('2026-01-02T09:35'),
      dueUtcOffset: 0,
    });
  });

  it('reads a repeat with a time', () => {
    expect(parseSchedulePhrase('ev fri at 2pm', CONTEXT)).toMatchObject({
      dueAt: parseTime('2027-01-15T14:00'),
      recurrence: { frequency: 'weekly', weekdays: [5] },
    });
  });

  it.each(['every 3rd friday', 'every 2 hours', 'every 1000 days', 'tomorrow perhaps', ''])(
    'returns null for "%s"',
    (text) => {
      expect(parseSchedulePhrase(text, CONTEXT)).toBeNull();
    },
  );
});
