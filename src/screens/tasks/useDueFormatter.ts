import { useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskDue } from '../../models/task';
import { toLocalWallTime } from '../../models/time';

/** Returns a function that gives "Tomorrow" or "Tomorrow, 15:00", and null without a date. */
export function useDueFormatter(): (due: TaskDue) => string | null {
  const { clock } = useDevice();
  const formatter = useFormatter();
  const today = useToday();
  return ({ dueDate, dueAt }) => {
    if (dueAt !== null) {
      return formatter.formatDayAndTime(toLocalWallTime(dueAt, clock), today);
    }
    return dueDate === null ? null : formatter.formatRelativeDay(dueDate, today);
  };
}
