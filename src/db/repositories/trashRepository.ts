import { and, desc, gt, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { orderBy } from 'lodash-es';
import type { DeletedItem, DeletedKind, TrashCursor } from '../../models/deletedItem';
import type { Mood } from '../../models/mood';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import type { Instant } from '../../models/time';
import type { Reader } from '../createDatabase';
import type { RecordTable } from '../RecordTable';
import { checkIns } from '../schema/checkIns';
import { journalEntries } from '../schema/journal';
import { categories, tasks } from '../schema/tasks';
import { checkInTable } from '../tables/checkInTable';
import { journalEntryTable } from '../tables/journalEntryTable';
import { categoryTable, taskTable } from '../tables/taskTables';

type DisplayColumns = Partial<Record<'title' | 'excerpt' | 'mood', SQLiteColumn>>;

const MAX_EXCERPT_LENGTH = 300;

export const TABLE_BY_DELETED_KIND: Record<DeletedKind, RecordTable> = {
  task: taskTable,
  category: categoryTable,
  checkIn: checkInTable,
  journalEntry: journalEntryTable,
};

const COLUMNS_BY_KIND: Record<DeletedKind, DisplayColumns> = {
  task: { title: tasks.title, excerpt: tasks.notes },
  category: { title: categories.name },
  checkIn: { excerpt: checkIns.note, mood: checkIns.mood },
  journalEntry: { title: journalEntries.title, excerpt: journalEntries.excerpt },
};

function selectColumn<Value>(column: SQLiteColumn | undefined, fallback: Value): SQL<Value> {
  return sql<Value>`${column ?? fallback}`;
}

async function listItemsOfKind(
  reader: Reader,
  kind: DeletedKind,
  trashedAfter: Instant,
  cursor: TrashCursor | null,
): Promise<DeletedItem[]> {
  const { table } = TABLE_BY_DELETED_KIND[kind];
  const columns = COLUMNS_BY_KIND[kind];
  const isAfterCursor =
    cursor === null
      ? undefined
      : sql`(${table.trashedAt}, ${table.id}) < (${cursor.trashedAt}, ${cursor.id})`;
  const rows = await reader.orm
    .select({
      id: sql<string>`${table.id}`,
      trashedAt: sql<Instant>`${table.trashedAt}`,
      title: selectColumn(columns.title, ''),
      excerpt: sql<string>`substr(${selectColumn(columns.excerpt, '')}, 1, ${MAX_EXCERPT_LENGTH})`,
      mood: selectColumn<Mood | null>(columns.mood, null),
    })
    .from(table)
    .where(and(gt(table.trashedAt, trashedAfter), isAfterCursor))
    .orderBy(desc(table.trashedAt), desc(table.id))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, kind }));
}

/** Lists the most recently deleted first. */
export async function listDeletedItems(
  reader: Reader,
  kinds: readonly DeletedKind[],
  trashedAfter: Instant,
  cursor: TrashCursor | null,
): Promise<Page<DeletedItem, TrashCursor>> {
  const itemsByKind = await Promise.all(
    kinds.map((kind) => listItemsOfKind(reader, kind, trashedAfter, cursor)),
  );
  const items = orderBy(itemsByKind.flat(), ['trashedAt', 'id'], ['desc', 'desc']);
  return buildPage(items, ({ trashedAt, id }) => ({ trashedAt, id }));
}

/** Lists rows that still have their content. With `trashedUntil`, only those trashed by then. */
export async function listTrashedIds(
  reader: Reader,
  { table }: RecordTable,
  { trashedUntil, maxCount }: { trashedUntil?: Instant; maxCount: number },
): Promise<string[]> {
  const rows = await reader.orm
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(
      trashedUntil === undefined ? isNotNull(table.trashedAt) : lte(table.trashedAt, trashedUntil),
    )
    .limit(maxCount);
  return rows.map((row) => row.id);
}
