import { tzOffset } from '@date-fns/tz';
import { DAY_MS, type TimeZone } from '../../src/models/time';

/** Offsets are cached per UTC day, because an `Intl` lookup would dominate a benchmark. */
export function createTimeZone(ianaName: string): TimeZone {
  if (Number.isNaN(tzOffset(ianaName, new Date(0)))) {
    throw new RangeError(`ianaName "${ianaName}" is not a time zone`);
  }
  const midnightOffsets = new Map<number, number>();

  // `|| 0` turns -0 into 0, which equality assertions tell apart.
  const lookUpOffset = (instant: number): number => tzOffset(ianaName, new Date(instant)) || 0;

  function getMidnightOffset(dayIndex: number): number {
    const offset = midnightOffsets.get(dayIndex) ?? lookUpOffset(dayIndex * DAY_MS);
    midnightOffsets.set(dayIndex, offset);
    return offset;
  }

  return {
    getUtcOffset(instant) {
      const dayIndex = Math.floor(instant / DAY_MS);
      const offset = getMidnightOffset(dayIndex);
      return offset === getMidnightOffset(dayIndex + 1) ? offset : lookUpOffset(instant);
    },
  };
}
