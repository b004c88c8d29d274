import { toLocalWallTime, type Instant, type TimeZone } from '../../src/models/time';

/** Formats as `HH:mm`, the value of an `<input type="time">`. */
export function formatTimeValue(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function parseTimeValue(value: string): number {
  return Number(value.slice(0, 2)) * 60 + Number(value.slice(3, 5));
}

/** Formats as `YYYY-MM-DD HH:mm`, which an `<input type="datetime-local">` accepts. */
export function formatInstant(instant: Instant, zone: TimeZone): string {
  const { date, minuteOfDay } = toLocalWallTime(instant, zone);
  return `${date} ${formatTimeValue(minuteOfDay)}`;
}
