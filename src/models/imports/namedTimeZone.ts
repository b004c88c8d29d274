import { utcOffsetSchema } from '../record';
import { MINUTE_MS, toUtcMidnight, type Instant, type TimeZone } from '../time';
import { normalizeValue } from './normalizeValue';

const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?\s*([+-])\s*(\d\d?)(?::?(\d\d))?$/i;

/**
 * Derives the offset from a formatted wall time. The `longOffset` zone name would be shorter, but
 * Hermes delegates Intl to each platform, and numeric fields are what all of them format alike.
 */
function readUtcOffset(format: Intl.DateTimeFormat, instant: Instant): number {
  const [month, day, year, hour, minute] = format.format(instant).match(/\d+/g) ?? [];
  const date = `${year}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`;
  // Some engines write midnight as hour 24.
  const minuteOfDay = (Number(hour) % 24) * 60 + Number(minute);
  return toUtcMidnight(date) / MINUTE_MS + minuteOfDay - Math.floor(instant / MINUTE_MS);
}

/** Resolves an IANA name or an offset such as `GMT -3:00`. Returns null for any other `value`. */
export function findTimeZone(value: string): TimeZone | null {
  const name = normalizeValue(value);
  const [, sign, hours, minutes = 0] = FIXED_OFFSET_PATTERN.exec(name) ?? [];
  if (sign !== undefined) {
    const magnitude = Number(hours) * 60 + Number(minutes);
    const { data } = utcOffsetSchema.safeParse(sign === '-' ? 0 - magnitude : magnitude);
    return data === undefined ? null : { getUtcOffset: () => data };
  }
  try {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    return { getUtcOffset: (instant) => readUtcOffset(format, instant) };
  } catch {
    // Intl throws for a name that the device's time zone database lacks.
    return null;
  }
}
