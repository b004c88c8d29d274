import { orderBy } from 'lodash-es';
import type { TagUsage } from '../tags';
import { getAverageMood, type MoodTotals } from './moodTotals';

export const MIN_COMPARISON_CHECK_IN_COUNT = 5;

export interface TagComparison {
  tag: string;
  withCount: number;
  withoutCount: number;
  /** The average mood of the check-ins with the tag, minus that of those without it. */
  moodDifference: number;
}

/** Compares the tags that have enough check-ins on both sides, the largest difference first. */
export function compareTags(usages: readonly TagUsage[], totals: MoodTotals): TagComparison[] {
  const comparisons = usages.flatMap((usage) => {
    const rest = {
      checkInCount: totals.checkInCount - usage.checkInCount,
      moodSum: totals.moodSum - usage.moodSum,
    };
    if (Math.min(usage.checkInCount, rest.checkInCount) < MIN_COMPARISON_CHECK_IN_COUNT) {
      return [];
    }
    return {
      tag: usage.tag,
      withCount: usage.checkInCount,
      withoutCount: rest.checkInCount,
      moodDifference: getAverageMood(usage) - getAverageMood(rest),
    };
  });
  return orderBy(comparisons, ({ moodDifference }) => Math.abs(moodDifference), 'desc');
}
