import { addDays, type CalendarDate } from '../time';
import type { DateInterval } from './dailyMood';

export const INSIGHT_RANGES = ['week', 'month', 'year'] as const;
export type InsightRange = (typeof INSIGHT_RANGES)[number];

export const RANGE_DAY_COUNTS: Record<InsightRange, number> = { week: 7, month: 30, year: 365 };

export interface InsightPeriod {
  range: InsightRange;
  /** How many whole periods lie between this one's end and today. */
  periodsAgo: number;
}

/** Periods are counted back from today, so that the current one is never nearly empty. */
export function getPeriodInterval(
  { range, periodsAgo }: InsightPeriod,
  today: CalendarDate,
): DateInterval {
  const dayCount = RANGE_DAY_COUNTS[range];
  const endDate = addDays(today, -periodsAgo * dayCount);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
