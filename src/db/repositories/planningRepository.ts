import { and, eq, gte, isNull, lt } from 'drizzle-orm';
import type { Task } from '../../models/task';
import { addDays, getStartOfDay, type CalendarDate, type TimeZone } from '../../models/time';
import type { Reader } from '../createDatabase';
import { isOpenTask, tasks } from '../schema/tasks';

/** Lists the timed tasks first. Each kind is one range of the due index. */
export async function listOpenTasksDueOn(
  reader: Reader,
  date: CalendarDate,
  zone: TimeZone,
): Promise<Task[]> {
  const timedRange = and(
    isNull(tasks.dueDate),
    gte(tasks.dueAt, getStartOfDay(date, zone)),
    lt(tasks.dueAt, getStartOfDay(addDays(date, 1), zone)),
  );
  const ranges = await Promise.all(
    [timedRange, eq(tasks.dueDate, date)].map((range) =>
      reader.orm
        .select()
        .from(tasks)
        .where(and(isOpenTask, range))
        .orderBy(tasks.dueDate, tasks.dueAt, tasks.sortKey),
    ),
  );
  return ranges.flat();
}
