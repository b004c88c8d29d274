import { and, desc, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { orderBy } from 'lodash-es';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import type { SearchCursor, SearchKind, SearchTerm } from '../../models/searchResult';
import type { CalendarDate, Instant } from '../../models/time';
import { matchesSearch } from '../conditions';
import type { Reader } from '../createDatabase';
import { checkIns, isLiveCheckIn } from '../schema/checkIns';
import { isLiveEntry, journalEntries } from '../schema/journal';
import { isDoneTask, isOpenTask, tasks } from '../schema/tasks';

export interface SearchMatch extends SearchCursor {
  kind: SearchKind;
}

interface SearchSource {
  kind: SearchKind;
  table: SQLiteTable & Record<'id' | 'searchText', SQLiteColumn>;
  condition: SQL;
  date: SQLiteColumn | SQL;
  at: SQLiteColumn;
  mood?: SQLiteColumn;
}

/** Open tasks have no day, and sort before everything that has one. */
const OPEN_TASK_DATE = sql`'9999-12-31'`;

const SOURCES: SearchSource[] = [
  { kind: 'task', table: tasks, condition: isOpenTask, date: OPEN_TASK_DATE, at: tasks.createdAt },
  {
    kind: 'task',
    table: tasks,
    condition: isDoneTask,
    date: tasks.completedDate,
    at: tasks.completedAt,
  },
  {
    kind: 'checkIn',
    table: checkIns,
    condition: isLiveCheckIn,
    date: checkIns.localDate,
    at: checkIns.at,
    mood: checkIns.mood,
  },
  {
    kind: 'journalEntry',
    table: journalEntries,
    condition: isLiveEntry,
    date: journalEntries.localDate,
    at: journalEntries.writtenAt,
  },
];

function matchesTerm({ table, mood }: SearchSource, { text, moods }: SearchTerm): SQL | undefined {
  const matchesMood = mood !== undefined && moods.length > 0 ? inArray(mood, moods) : undefined;
  return or(matchesMood, matchesSearch(table.searchText, text));
}

async function listSourceMatches(
  reader: Reader,
  source: SearchSource,
  terms: readonly SearchTerm[],
  cursor: SearchCursor | null,
): Promise<SearchMatch[]> {
  const { kind, table, condition, date, at } = source;
  const isAfterCursor =
    cursor === null
      ? undefined
      : sql`(${date}, ${at}, ${table.id}) < (${cursor.date}, ${cursor.at}, ${cursor.id})`;
  const rows = await reader.orm
    .select({
      date: sql<CalendarDate>`${date}`,
      at: sql<Instant>`${at}`,
      id: sql<string>`${table.id}`,
    })
    .from(table)
    .where(and(condition, isAfterCursor, ...terms.map((term) => matchesTerm(source, term))))
    .orderBy(desc(date), desc(at), desc(table.id))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, kind }));
}

/** Lists open tasks, then completed tasks, check-ins and entries together, the newest first. */
export async function listSearchMatches(
  reader: Reader,
  kinds: readonly SearchKind[],
  terms: readonly SearchTerm[],
  cursor: SearchCursor | null,
): Promise<Page<SearchMatch, SearchCursor>> {
  const matchesBySource = await Promise.all(
    SOURCES.filter((source) => kinds.includes(source.kind)).map((source) =>
      listSourceMatches(reader, source, terms, cursor),
    ),
  );
  const matches = orderBy(matchesBySource.flat(), ['date', 'at', 'id'], ['desc', 'desc', 'desc']);
  return buildPage(matches, ({ date, at, id }) => ({ date, at, id }));
}
