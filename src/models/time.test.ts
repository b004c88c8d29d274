import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { addMonths, getStartOfWeek, toInstant, toLocalMoment, toWallTime } from './time';

const london = createTimeZone('Europe/London');

it('dates a moment in the zone where it happened', () => {
  const moment = toLocalMoment(
    Date.parse('2027-03-04T04:30:00Z'),
    createTimeZone('America/New_York'),
  );

  expect(moment).toMatchObject({ localDate: '2027-03-03', utcOffset: -300 });
});

it('reads the wall time at an offset', () => {
  expect(toWallTime(Date.parse('2027-03-04T04:30:00Z'), -300)).toEqual({
    date: '2027-03-03',
    minuteOfDay: 23 * 60 + 30,
  });
});

it.each([
  ['an ordinary time', '2026-07-01', 540, '2026-07-01T08:00:00Z'],
  ['a time after the change on the same day', '2026-10-25', 540, '2026-10-25T09:00:00Z'],
  ['a repeated time to its first occurrence', '2026-10-25', 90, '2026-10-25T00:30:00Z'],
  ['a skipped time to after the gap', '2027-03-28', 90, '2027-03-28T01:30:00Z'],
])('resolves %s', (_name, date, minuteOfDay, expected) => {
  expect(toInstant({ date, minuteOfDay }, london)).toBe(Date.parse(expected));
});

it('clamps the day when it adds months', () => {
  expect(addMonths('2027-01-30', 1)).toBe('2027-02-28');
});

it('starts the week on the given weekday', () => {
  expect(getStartOfWeek('2027-01-10', 1)).toBe('2027-01-04');
});
