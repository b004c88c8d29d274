import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { VERSION_CAUSES } from '../../models/journalVersion';
import { createSyncedIndexes, syncedColumns } from './syncedColumns';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    ...syncedColumns,
    title: text('title').notNull(),
    writtenAt: integer('written_at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    localDate: text('local_date').notNull(),
    createdAt: integer('created_at').notNull(),
    linkedTaskIds: text('linked_task_ids', { mode: 'json' }).$type<string[]>().notNull(),
    linkedCheckInIds: text('linked_check_in_ids', { mode: 'json' }).$type<string[]>().notNull(),
    excerpt: text('excerpt').notNull(),
    // The long columns come last, so that a list query reads no overflow page.
    searchText: text('search_text').notNull(),
    body: text('body').notNull(),
  },
  (table) => [
    ...createSyncedIndexes('journal_entries', table),
    index('journal_entries_by_time')
      .on(table.localDate, table.writtenAt, table.id)
      .where(sql`deleted_at is null`),
  ],
);

export const isLiveEntry = sql`${journalEntries.deletedAt} is null`;

/** Derived from the entries, to find those that link to a task or a check-in. */
export const journalLinks = sqliteTable(
  'journal_links',
  {
    targetId: text('target_id').notNull(),
    entryId: text('entry_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.entryId] }),
    index('journal_links_by_entry').on(table.entryId),
  ],
);

/** The texts shown under "Earlier versions". They stay on this device. */
export const journalVersions = sqliteTable(
  'journal_versions',
  {
    id: integer('id').primaryKey(),
    entryId: text('entry_id').notNull(),
    editedAt: integer('edited_at').notNull(),
    replacedAt: integer('replaced_at').notNull(),
    cause: text('cause', { enum: VERSION_CAUSES }).notNull(),
    isNoticeDismissed: integer('is_notice_dismissed', { mode: 'boolean' }).notNull().default(false),
    title: text('title').notNull(),
    body: text('body').notNull(),
  },
  (table) => [index('journal_versions_by_entry').on(table.entryId)],
);
