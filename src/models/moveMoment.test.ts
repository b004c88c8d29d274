import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { moveMoment } from './moveMoment';

const BERLIN = createTimeZone('Europe/Berlin');

it('keeps the offset of a moment from another time zone', () => {
  const moment = { at: Date.parse('2027-03-03T23:30:00-05:00'), utcOffset: -300 };

  const moved = moveMoment(moment, { date: '2027-03-03', minuteOfDay: 22 * 60 }, BERLIN);

  expect(moved).toEqual({ at: Date.parse('2027-03-03T22:00:00-05:00'), utcOffset: -300 });
});

it('follows the device zone across a daylight saving change', () => {
  const moment = { at: Date.parse('2027-03-29T09:00:00+02:00'), utcOffset: 120 };

  const moved = moveMoment(moment, { date: '2027-03-27', minuteOfDay: 9 * 60 }, BERLIN);

  expect(moved).toEqual({ at: Date.parse('2027-03-27T09:00:00+01:00'), utcOffset: 60 });
});
