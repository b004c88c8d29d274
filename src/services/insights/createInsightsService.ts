import {
  findFirstCheckInDate,
  listDailyMoods,
  listMoodCounts,
  listPaceByMood,
  listTagUsages,
} from '../../db/repositories/insightsRepository';
import {
  getMoodByDate,
  type DailyMood,
  type DateInterval,
  type MoodByDate,
} from '../../models/insights/dailyMood';
import { getMoodTotals, type MoodCount, type MoodTotals } from '../../models/insights/moodTotals';
import { getMoodTrend, type TrendPoint } from '../../models/insights/moodTrend';
import type { MoodPace } from '../../models/insights/pace';
import { getPeriodInterval, type InsightPeriod } from '../../models/insights/period';
import { compareTags, type TagComparison } from '../../models/insights/tagComparison';
import type { TagUsage } from '../../models/tags';
import type { CalendarDate } from '../../models/time';
import type { ServiceContext } from '../ServiceContext';

export interface Insights {
  period: InsightPeriod;
  interval: DateInterval;
  /** Over all time. Null when the user has no check-in. */
  firstCheckInDate: CalendarDate | null;
  totals: MoodTotals;
  moodCounts: MoodCount[];
  dailyMoods: DailyMood[];
  trend: TrendPoint[];
  influences: TagComparison[];
  feelings: TagUsage[];
  /** Over the past year whatever the period, so that it matches the planner's budget. */
  pace: MoodPace[];
}

export interface InsightsService {
  getInsights(period: InsightPeriod, today: CalendarDate): Promise<Insights>;
  getMoodByDate(interval: DateInterval): Promise<MoodByDate>;
}

export function createInsightsService({ database }: ServiceContext): InsightsService {
  return {
    async getInsights(period, today) {
      const interval = getPeriodInterval(period, today);
      const [firstCheckInDate, moodCounts, dailyMoods, influences, feelings, pace] =
        await Promise.all([
          findFirstCheckInDate(database),
          listMoodCounts(database, interval),
          listDailyMoods(database, interval),
          listTagUsages(database, 'influences', interval),
          listTagUsages(database, 'feelings', interval),
          listPaceByMood(database, today),
        ]);
      const totals = getMoodTotals(moodCounts);
      return {
        period,
        interval,
        firstCheckInDate,
        totals,
        moodCounts,
        dailyMoods,
        trend: getMoodTrend(dailyMoods, period.range, interval.endDate),
        influences: compareTags(influences, totals),
        feelings,
        pace,
      };
    },
    getMoodByDate: async (interval) => getMoodByDate(await listDailyMoods(database, interval)),
  };
}
