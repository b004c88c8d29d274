import type { CheckIn } from '../models/checkIn';
import type { CalendarDate } from '../models/time';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

/** Returns the last check-in of `date`; null when it has none, and while it loads. */
export function useLatestCheckIn(date: CalendarDate): CheckIn | null {
  const { checkIns } = useServices();
  const { data } = useDatabaseQuery({
    key: ['latestCheckIn', date],
    tables: ['check_ins'],
    read: () => checkIns.getLatestCheckInOn(date),
  });
  return data ?? null;
}
