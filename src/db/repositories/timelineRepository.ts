import { and, desc, gte, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { PAGE_SIZE } from '../../models/page';
import type { CalendarDate, Instant } from '../../models/time';
import type { TimelineCursor, TimelineItem } from '../../models/timeline';
import type { Reader } from '../createDatabase';
import { checkIns, isLiveCheckIn } from '../schema/checkIns';
import { journalEntries } from '../schema/journal';
import { isDoneTask, tasks } from '../schema/tasks';

/** Each query returns the newest `PAGE_SIZE + 1` items of its kind within these bounds. */
export interface TimelineBounds {
  earliestDate: CalendarDate | null;
  latestDate: CalendarDate | null;
  cursor: TimelineCursor | null;
}

type KeyColumns = Record<keyof TimelineCursor, SQLiteColumn>;

const CHECK_IN_KEY = { date: checkIns.localDate, at: checkIns.at, id: checkIns.id };
const TASK_KEY = { date: tasks.completedDate, at: tasks.completedAt, id: tasks.id };
const ENTRY_KEY = {
  date: journalEntries.localDate,
  at: journalEntries.writtenAt,
  id: journalEntries.id,
};

/** A cursor implies `latestDate`. With one upper bound, SQLite seeks to it instead of scanning. */
function isBelowUpperBound(
  key: KeyColumns,
  { latestDate, cursor }: TimelineBounds,
): SQL | undefined {
  if (cursor !== null) {
    return sql`(${key.date}, ${key.at}, ${key.id}) < (${cursor.date}, ${cursor.at}, ${cursor.id})`;
  }
  return latestDate === null ? undefined : lte(key.date, latestDate);
}

function isWithinBounds(key: KeyColumns, bounds: TimelineBounds): SQL | undefined {
  const { earliestDate } = bounds;
  return and(
    isBelowUpperBound(key, bounds),
    earliestDate === null ? undefined : gte(key.date, earliestDate),
  );
}

function getNewestFirstOrder(key: KeyColumns): SQL[] {
  return [desc(key.date), desc(key.at), desc(key.id)];
}

export async function listCheckInItems(
  reader: Reader,
  bounds: TimelineBounds,
): Promise<TimelineItem[]> {
  const rows = await reader.orm
    .select()
    .from(checkIns)
    .where(and(isLiveCheckIn, isWithinBounds(CHECK_IN_KEY, bounds)))
    .orderBy(...getNewestFirstOrder(CHECK_IN_KEY))
    .limit(PAGE_SIZE + 1);
  return rows.map((checkIn) => ({
    kind: 'checkIn',
    date: checkIn.localDate,
    at: checkIn.at,
    id: checkIn.id,
    checkIn,
  }));
}

export async function listTaskItems(
  reader: Reader,
  bounds: TimelineBounds,
): Promise<TimelineItem[]> {
  const rows = await reader.orm
    .select({
      id: tasks.id,
      date: sql<CalendarDate>`${tasks.completedDate}`,
      at: sql<Instant>`${tasks.completedAt}`,
      utcOffset: sql<number>`coalesce(${tasks.completedUtcOffset}, 0)`,
      title: tasks.title,
      categoryId: tasks.categoryId,
    })
    .from(tasks)
    .where(
      and(
        isDoneTask,
        // The schema allows a done task without a completion time. It belongs to no day.
        sql`${tasks.completedDate} is not null and ${tasks.completedAt} is not null`,
        isWithinBounds(TASK_KEY, bounds),
      ),
    )
    .orderBy(...getNewestFirstOrder(TASK_KEY))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ kind: 'task', ...row }));
}

/** Without `includesText`, no column that holds journal text is read. */
export async function listEntryItems(
  reader: Reader,
  bounds: TimelineBounds,
  { includesText }: { includesText: boolean },
): Promise<TimelineItem[]> {
  const rows = await reader.orm
    .select({
      ...ENTRY_KEY,
      utcOffset: journalEntries.utcOffset,
      title: includesText ? journalEntries.title : sql<string>`''`,
      excerpt: includesText ? journalEntries.excerpt : sql<string>`''`,
    })
    .from(journalEntries)
    .where(and(isNull(journalEntries.deletedAt), isWithinBounds(ENTRY_KEY, bounds)))
    .orderBy(...getNewestFirstOrder(ENTRY_KEY))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ title, excerpt, ...row }) => ({
    kind: 'entry',
    ...row,
    preview: includesText ? { title, excerpt } : null,
  }));
}
