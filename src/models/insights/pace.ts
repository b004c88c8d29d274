import { keyBy, sortBy } from 'lodash-es';
import { MOODS, roundToMood, type Mood } from '../mood';
import type { CalendarDate } from '../time';
import type { DailyMood } from './dailyMood';

export const PACE_HISTORY_DAY_COUNT = 365;
export const MIN_PACE_DAY_COUNT = 5;

export interface DailyEffort {
  date: CalendarDate;
  effortPoints: number;
}

export interface MoodPace {
  mood: Mood;
  dayCount: number;
  /** The median over those days, or null when they are fewer than `MIN_PACE_DAY_COUNT`. */
  usualEffortPoints: number | null;
}

function getRoundedMedian(values: readonly number[]): number {
  const sortedValues = sortBy(values);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
  const upper = sortedValues[Math.floor(values.length / 2)] ?? 0;
  return Math.round((lower + upper) / 2);
}

/**
 * Returns one entry per mood, from 1 to 5. `dailyEfforts` is in date order. A day without a
 * completion counts as 0, but only after the first completion: moods that were logged or imported
 * before the user kept tasks say nothing about their pace.
 */
export function getPaceByMood(
  dailyMoods: readonly DailyMood[],
  dailyEfforts: readonly DailyEffort[],
): MoodPace[] {
  const firstDate = dailyEfforts[0]?.date;
  const effortByDate = keyBy(dailyEfforts, 'date');
  const days = dailyMoods.filter(({ date }) => firstDate !== undefined && date >= firstDate);

  return MOODS.map((mood) => {
    const efforts = days
      .filter((day) => roundToMood(day.averageMood) === mood)
      .map((day) => effortByDate[day.date]?.effortPoints ?? 0);
    return {
      mood,
      dayCount: efforts.length,
      usualEffortPoints: efforts.length < MIN_PACE_DAY_COUNT ? null : getRoundedMedian(efforts),
    };
  });
}
