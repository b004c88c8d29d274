import type { DeviceLocale } from '../device/DeviceLocale';
import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const TODAY = '2027-01-11';

function buildFormatter(locale: Partial<DeviceLocale> = {}) {
  return createFormatter(
    { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1, ...locale },
    createI18n().t,
  );
}

describe('formatTime', () => {
  it('follows the 24-hour setting rather than the language', () => {
    expect(buildFormatter({ languageTag: 'en-US' }).formatTime(15 * 60)).toBe('15:00');
  });

  it('shows midnight as hour 0 on a 24-hour clock', () => {
    expect(buildFormatter({ languageTag: 'en-US' }).formatTime(5)).toMatch(/^0?0:05$/);
  });

  it('shows noon as hour 12 on a 12-hour clock', () => {
    expect(buildFormatter({ uses24HourClock: false }).formatTime(12 * 60)).toMatch(/^12:00\spm$/);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-13', 'Wed'],
    ['2027-01-17', 'Sun'],
    ['2027-01-18', '18 Jan'],
    ['2027-01-09', '9 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(buildFormatter().formatRelativeDay(date, TODAY)).toBe(expected);
  });
});

describe('dates and numbers', () => {
  it('orders day and month as the locale does', () => {
    expect(buildFormatter({ languageTag: 'en-US' }).formatShortDate('2027-02-01', TODAY)).toBe(
      'Feb 1',
    );
  });

  it('includes the year when today is not given', () => {
    expect(buildFormatter().formatShortDate(TODAY)).toBe('11 Jan 2027');
  });

  it('uses the long date as the heading of an earlier day', () => {
    expect(buildFormatter().formatDayHeading('2027-01-08', TODAY)).toMatch(/^Friday,? 8 January$/);
  });

  it('joins a relative day and a time', () => {
    expect(buildFormatter().formatDayAndTime({ date: TODAY, minuteOfDay: 900 }, TODAY)).toBe(
      'Today, 15:00',
    );
  });

  it('stays on the Gregorian calendar that the month grid uses', () => {
    expect(buildFormatter({ languageTag: 'th-TH' }).formatMonthAndYear(TODAY)).toContain('2027');
  });

  it('names weekday 0 Sunday', () => {
    expect(buildFormatter().formatWeekday(0, 'long')).toBe('Sunday');
  });

  it('uses the separators of the locale', () => {
    expect(buildFormatter({ languageTag: 'de-DE' }).formatNumber(1234.5, 1)).toBe('1.234,5');
  });
});
