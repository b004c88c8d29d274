import { roundToMood, type Mood } from '../mood';
import type { CalendarDate } from '../time';

/** Both dates are included. */
export interface DateInterval {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The check-ins of one day that has at least one. */
export interface DailyMood {
  date: CalendarDate;
  averageMood: number;
  checkInCount: number;
}

export type MoodByDate = Readonly<Partial<Record<CalendarDate, Mood>>>;

/** A day's mood is the average of its check-ins, rounded to the scale. */
export function getMoodByDate(dailyMoods: readonly DailyMood[]): MoodByDate {
  return Object.fromEntries(dailyMoods.map((day) => [day.date, roundToMood(day.averageMood)]));
}
