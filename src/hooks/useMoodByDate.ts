import type { DateInterval, MoodByDate } from '../models/insights/dailyMood';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

const NO_MOODS: MoodByDate = {};

/** Returns the mood of each day in `interval` that has a check-in. It is empty while it loads. */
export function useMoodByDate(interval: DateInterval): MoodByDate {
  const { insights } = useServices();
  const { data } = useDatabaseQuery({
    key: ['moodByDate', interval],
    tables: ['check_ins'],
    read: () => insights.getMoodByDate(interval),
    keepsPreviousData: true,
  });
  return data ?? NO_MOODS;
}
