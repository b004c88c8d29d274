import { and, between, count, min, sql, type SQL } from 'drizzle-orm';
import type { DailyMood, DateInterval } from '../../models/insights/dailyMood';
import type { MoodCount } from '../../models/insights/moodTotals';
import {
  getPaceByMood,
  PACE_HISTORY_DAY_COUNT,
  type DailyEffort,
  type MoodPace,
} from '../../models/insights/pace';
import { mergeTagUsages, type TagKind, type TagUsage } from '../../models/tags';
import { EFFORT_POINTS } from '../../models/task';
import { addDays, type CalendarDate } from '../../models/time';
import type { Reader } from '../createDatabase';
import { checkIns, isLiveCheckIn } from '../schema/checkIns';
import { isDoneTask, tasks } from '../schema/tasks';

function isCheckInWithin({ startDate, endDate }: DateInterval): SQL | undefined {
  return and(isLiveCheckIn, between(checkIns.localDate, startDate, endDate));
}

/** Lists the days that have a check-in, in date order. */
export function listDailyMoods(reader: Reader, interval: DateInterval): Promise<DailyMood[]> {
  return reader.orm
    .select({
      date: checkIns.localDate,
      averageMood: sql<number>`avg(${checkIns.mood})`,
      checkInCount: count(),
    })
    .from(checkIns)
    .where(isCheckInWithin(interval))
    .groupBy(checkIns.localDate)
    .orderBy(checkIns.localDate);
}

/** Lists the moods that occur, the lowest first. */
export function listMoodCounts(reader: Reader, interval: DateInterval): Promise<MoodCount[]> {
  return reader.orm
    .select({ mood: checkIns.mood, checkInCount: count() })
    .from(checkIns)
    .where(isCheckInWithin(interval))
    .groupBy(checkIns.mood)
    .orderBy(checkIns.mood);
}

/** Returns the day of the oldest check-in. */
export async function findFirstCheckInDate(reader: Reader): Promise<CalendarDate | null> {
  const [row] = await reader.orm
    .select({ date: min(checkIns.localDate) })
    .from(checkIns)
    .where(isLiveCheckIn);
  return row?.date ?? null;
}

/** Lists each tag once, the most used first. */
export async function listTagUsages(
  reader: Reader,
  kind: TagKind,
  interval: DateInterval,
): Promise<TagUsage[]> {
  const tag = sql<string>`tags.value`;
  const usages = await reader.orm
    .select({ tag, checkInCount: count(), moodSum: sql<number>`sum(${checkIns.mood})` })
    .from(checkIns)
    .crossJoin(sql`json_each(${checkIns[kind]}) as tags`)
    .where(isCheckInWithin(interval))
    .groupBy(tag);
  // SQLite folds the case of ASCII letters only.
  return mergeTagUsages(usages);
}

function listDailyEfforts(reader: Reader, interval: DateInterval): Promise<DailyEffort[]> {
  const effortPoints = sql`case ${tasks.effort}
    when 'small' then ${EFFORT_POINTS.small}
    when 'medium' then ${EFFORT_POINTS.medium}
    else ${EFFORT_POINTS.large} end`;
  return reader.orm
    .select({
      date: sql<CalendarDate>`${tasks.completedDate}`,
      effortPoints: sql<number>`sum(${effortPoints})`,
    })
    .from(tasks)
    .where(and(isDoneTask, between(tasks.completedDate, interval.startDate, interval.endDate)))
    .groupBy(tasks.completedDate)
    .orderBy(tasks.completedDate);
}

/** Returns the effort usually finished on days of each mood. `today` is unfinished, so left out. */
export async function listPaceByMood(reader: Reader, today: CalendarDate): Promise<MoodPace[]> {
  const interval = {
    startDate: addDays(today, -PACE_HISTORY_DAY_COUNT),
    endDate: addDays(today, -1),
  };
  const [dailyMoods, dailyEfforts] = await Promise.all([
    listDailyMoods(reader, interval),
    listDailyEfforts(reader, interval),
  ]);
  return getPaceByMood(dailyMoods, dailyEfforts);
}
