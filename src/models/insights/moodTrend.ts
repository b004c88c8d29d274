import { groupBy, meanBy, sortBy, sumBy } from 'lodash-es';
import { countDaysBetween, type CalendarDate } from '../time';
import type { DailyMood } from './dailyMood';
import { RANGE_DAY_COUNTS, type InsightRange } from './period';

export const MIN_TREND_DAY_COUNT = 2;

/** A point covers `bucketDayCount` days. Its trend also averages `smoothingRadius` on each side. */
const TREND_RESOLUTIONS: Record<InsightRange, { bucketDayCount: number; smoothingRadius: number }> =
  {
    week: { bucketDayCount: 1, smoothingRadius: 0 },
    month: { bucketDayCount: 1, smoothingRadius: 2 },
    year: { bucketDayCount: 7, smoothingRadius: 2 },
  };

export interface TrendPoint {
  /** From 0 at the start of the period to 1 at its end. */
  position: number;
  averageMood: number;
  smoothedMood: number;
}

/** Returns a point for each day, or each week of a year, that has a check-in, oldest first. */
export function getMoodTrend(
  dailyMoods: readonly DailyMood[],
  range: InsightRange,
  endDate: CalendarDate,
): TrendPoint[] {
  const { bucketDayCount, smoothingRadius } = TREND_RESOLUTIONS[range];
  const oldestAge = Math.floor((RANGE_DAY_COUNTS[range] - 1) / bucketDayCount);
  const daysByAge = groupBy(dailyMoods, ({ date }) =>
    Math.floor(countDaysBetween(date, endDate) / bucketDayCount),
  );
  const buckets = Object.entries(daysByAge).map(([age, days]) => ({
    age: Number(age),
    averageMood:
      sumBy(days, (day) => day.averageMood * day.checkInCount) / sumBy(days, 'checkInCount'),
  }));
  const points = buckets.map(({ age, averageMood }) => ({
    position: 1 - age / oldestAge,
    averageMood,
    smoothedMood: meanBy(
      buckets.filter((other) => Math.abs(other.age - age) <= smoothingRadius),
      'averageMood',
    ),
  }));
  return sortBy(points, 'position');
}
