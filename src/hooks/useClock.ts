import { useSyncExternalStore } from 'react';
import { MINUTE_MS, toLocalDate, type CalendarDate, type Instant } from '../models/time';
import { useDevice } from './useDevice';

/** Returns `select(now)`, and re-renders only when that primitive value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Instant) => Value,
): Value {
  const { clock } = useDevice();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getTime()));
}

export function useToday(): CalendarDate {
  const { clock } = useDevice();
  return useClockValue((now) => toLocalDate(now, clock));
}

/** Returns the start of the current minute. */
export function useCurrentMinute(): Instant {
  return useClockValue((now) => now - (now % MINUTE_MS));
}
