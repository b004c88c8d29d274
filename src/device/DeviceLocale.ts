import type { Weekday } from '../models/time';

export interface DeviceLocale {
  /** BCP 47, for example `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}
