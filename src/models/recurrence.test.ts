import fc from 'fast-check';
import { anchorRecurrence, getNextRuleDate, WORKDAYS, type Recurrence } from './recurrence';
import { addDays, countDaysBetween, getStartOfWeek, getWeekday, type Weekday } from './time';

function listDates(rule: Partial<Recurrence> & Pick<Recurrence, 'anchorDate'>, dateCount: number) {
  const dates = [rule.anchorDate];
  while (dates.length <= dateCount) {
    dates.push(
      getNextRuleDate(
        { frequency: 'daily', interval: 1, weekdays: [], ...rule },
        dates.at(-1) ?? '',
      ),
    );
  }
  return dates.slice(1);
}

describe('getNextRuleDate', () => {
  it('returns to the 30th after a short month', () => {
    expect(listDates({ frequency: 'monthly', anchorDate: '2027-01-30' }, 2)).toEqual([
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  it('returns to 29 February in the next leap year', () => {
    expect(listDates({ frequency: 'yearly', anchorDate: '2028-02-29' }, 4)).toEqual([
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  it('skips the weekend for a weekday rule', () => {
    expect(
      listDates({ frequency: 'weekly', weekdays: WORKDAYS, anchorDate: '2027-01-14' }, 2),
    ).toEqual(['2027-01-15', '2027-01-18']);
  });

  it('keeps the chosen days of every second week together', () => {
    expect(
      listDates(
        { frequency: 'weekly', interval: 2, weekdays: [0, 1], anchorDate: '2027-01-11' },
        3,
      ),
    ).toEqual(['2027-01-17', '2027-01-25', '2027-01-31']);
  });

  it('stays in phase with the anchor after a late completion', () => {
    const rule: Recurrence = {
      frequency: 'daily',
      interval: 3,
      weekdays: [],
      anchorDate: '2027-01-01',
    };
    expect(getNextRuleDate(rule, '2027-01-11')).toBe('2027-01-13');
  });

  it('agrees with a day-by-day search for any weekly rule', () => {
    fc.assert(
      fc.property(
        fc.subarray<Weekday>([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
        fc.integer({ min: 1, max: 6 }),
        fc.nat(6),
        fc.integer({ min: -20, max: 400 }),
        (weekdays, interval, anchorOffset, afterOffset) => {
          const anchorDate = addDays('2027-01-11', anchorOffset);
          const afterDate = addDays(anchorDate, afterOffset);
          const isOccurrence = (date: string) =>
            date >= anchorDate &&
            weekdays.includes(getWeekday(date)) &&
            (countDaysBetween('2027-01-11', getStartOfWeek(date, 1)) / 7) % interval === 0;
          let expected = addDays(afterDate, 1);
          while (!isOccurrence(expected)) {
            expected = addDays(expected, 1);
          }
          expect(
            getNextRuleDate({ frequency: 'weekly', interval, weekdays, anchorDate }, afterDate),
          ).toBe(expected);
        },
      ),
      { seed: 20270111 },
    );
  });
});

describe('anchorRecurrence', () => {
  it('starts a weekly rule on the nearest chosen day, whatever its interval', () => {
    expect(
      anchorRecurrence({ frequency: 'weekly', interval: 4, weekdays: [1] }, '2027-01-12')
        .anchorDate,
    ).toBe('2027-01-18');
  });
});
