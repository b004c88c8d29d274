import { toLocalDate, type Instant, type TimeZone } from '../../src/models/time';
import { buildCurrentTasks } from './buildCurrentTasks';
import { buildCurrentWriting } from './buildCurrentWriting';
import { CATEGORY_COLORS } from './content/taskTemplates';
import { createRandom } from './createRandom';
import { generateHistory, type HistoryCounts } from './generateHistory';
import { lengthenTexts } from './lengthenTexts';
import { getSampleId } from './sampleBuilders';
import { mergeSampleData, type SampleData } from './SampleData';

export type SampleSize = 'month' | 'longTitles' | 'tenYears' | 'tenYearsTimesTen';

export interface SampleOptions {
  size: SampleSize;
  seed: number;
  now: Instant;
  zone: TimeZone;
}

const MONTH_COUNTS: HistoryCounts = {
  dayCount: 28,
  completedTaskCount: 104,
  openTaskCount: 0,
  checkInCount: 44,
  entryCount: 0,
};

/** With `current`, these make 20,000 tasks, 10,000 check-ins and 3,650 entries, times `scale`. */
function getTenYearCounts(current: SampleData, scale: number): HistoryCounts {
  const openTaskCount = 290 * scale;
  return {
    dayCount: 3650,
    completedTaskCount: 20_000 * scale - openTaskCount - current.tasks.length,
    openTaskCount,
    checkInCount: 10_000 * scale - current.checkIns.length,
    entryCount: 3650 * scale - current.journalEntries.length,
  };
}

/** Returns the same records for the same options. Every size has the same today and yesterday. */
export function generateSampleData({ size, seed, now, zone }: SampleOptions): SampleData {
  const context = { now, zone, today: toLocalDate(now, zone), random: createRandom(seed) };
  const categories = Object.entries(CATEGORY_COLORS).map(([name, color], sortOrder) => ({
    id: getSampleId('category', name),
    name,
    color,
    sortOrder,
  }));
  const current = mergeSampleData([
    { categories },
    buildCurrentTasks(context),
    buildCurrentWriting(context),
  ]);
  const addHistory = (counts: HistoryCounts): SampleData =>
    mergeSampleData([current, generateHistory(context, counts)]);

  switch (size) {
    case 'month':
      return addHistory(MONTH_COUNTS);
    case 'longTitles':
      return lengthenTexts(addHistory(MONTH_COUNTS));
    case 'tenYears':
      return addHistory(getTenYearCounts(current, 1));
    case 'tenYearsTimesTen':
      return addHistory(getTenYearCounts(current, 10));
  }
}
