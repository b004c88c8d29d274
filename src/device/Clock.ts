import type { Instant, TimeZone } from '../models/time';
import type { Unsubscribe } from './Unsubscribe';

/** The device's time and its current time zone. */
export interface Clock extends TimeZone {
  getTime(): Instant;
  /** Milliseconds since boot, including sleep. Setting the device's time does not change it. */
  getMonotonicTime(): number;
  /** Calls `listener` when the minute changes, and when the time or the time zone is set. */
  subscribe(listener: () => void): Unsubscribe;
}
