/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A day without a time zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface TimeZone {
  /** Minutes east of UTC at `instant`. */
  getUtcOffset(instant: Instant): number;
}

/** A reading of a wall clock, without a time zone. */
export interface WallTime {
  date: CalendarDate;
  minuteOfDay: number;
}

/** An instant with the offset and date where it happened, so that travel does not move it. */
export interface LocalMoment {
  at: Instant;
  utcOffset: number;
  localDate: CalendarDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant of midnight UTC on `date`. Format it with `timeZone: 'UTC'`. */
export function toUtcMidnight(date: CalendarDate): Instant {
  return Date.parse(`${date}T00:00:00Z`);
}

export function toCalendarDate(instant: Instant, utcOffset: number): CalendarDate {
  return new Date(instant + utcOffset * MINUTE_MS).toISOString().slice(0, 10);
}

export function toWallTime(instant: Instant, utcOffset: number): WallTime {
  const date = toCalendarDate(instant, utcOffset);
  const minuteOfDay = Math.floor((instant - toUtcMidnight(date)) / MINUTE_MS) + utcOffset;
  return { date, minuteOfDay };
}

export function toLocalDate(instant: Instant, zone: TimeZone): CalendarDate {
  return toCalendarDate(instant, zone.getUtcOffset(instant));
}

export function toLocalWallTime(instant: Instant, zone: TimeZone): WallTime {
  return toWallTime(instant, zone.getUtcOffset(instant));
}

export function toLocalMoment(instant: Instant, zone: TimeZone): LocalMoment {
  const utcOffset = zone.getUtcOffset(instant);
  return { at: instant, utcOffset, localDate: toCalendarDate(instant, utcOffset) };
}

/**
 * Resolves `wallTime` in `zone`. As in `Date`, a repeated time resolves to its first occurrence and
 * a skipped time moves forward by the length of the gap.
 */
export function toInstant(wallTime: WallTime, zone: TimeZone): Instant {
  const utcReading = toUtcMidnight(wallTime.date) + wallTime.minuteOfDay * MINUTE_MS;
  const earlierOffset = zone.getUtcOffset(utcReading - DAY_MS);
  const laterOffset = zone.getUtcOffset(utcReading + DAY_MS);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => zone.getUtcOffset(utcReading - offset * MINUTE_MS) === offset,
  );
  return utcReading - (validOffset ?? earlierOffset) * MINUTE_MS;
}

export function getStartOfDay(date: CalendarDate, zone: TimeZone): Instant {
  return toInstant({ date, minuteOfDay: 0 }, zone);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toUtcMidnight(date) + dayCount * DAY_MS, 0);
}

/** Adds calendar months, and clamps the day to the length of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = new Date(toUtcMidnight(date));
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const lastDay = Date.UTC(year, month + 1, 0);
  return toCalendarDate(Math.min(Date.UTC(year, month, start.getUTCDate()), lastDay), 0);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (toUtcMidnight(end) - toUtcMidnight(start)) / DAY_MS;
}

export function getWeekday(date: CalendarDate): Weekday {
  return new Date(toUtcMidnight(date)).getUTCDay() as Weekday;
}

export function getStartOfWeek(date: CalendarDate, firstWeekday: Weekday): CalendarDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getStartOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}
