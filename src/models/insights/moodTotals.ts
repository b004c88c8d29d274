import { sumBy } from 'lodash-es';
import type { Mood } from '../mood';

export interface MoodCount {
  mood: Mood;
  checkInCount: number;
}

export interface MoodTotals {
  checkInCount: number;
  moodSum: number;
}

export function getMoodTotals(moodCounts: readonly MoodCount[]): MoodTotals {
  return {
    checkInCount: sumBy(moodCounts, 'checkInCount'),
    moodSum: sumBy(moodCounts, ({ mood, checkInCount }) => mood * checkInCount),
  };
}

/** `checkInCount` must be positive. */
export function getAverageMood({ moodSum, checkInCount }: MoodTotals): number {
  return moodSum / checkInCount;
}
