import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Recurrence } from '../../models/recurrence';
import { EFFORTS, PRIORITIES, type ChecklistItem } from '../../models/task';
import { createSyncedIndexes, syncedColumns } from './syncedColumns';

export const tasks = sqliteTable(
  'tasks',
  {
    ...syncedColumns,
    title: text('title').notNull(),
    categoryId: text('category_id'),
    priority: text('priority', { enum: PRIORITIES }).notNull(),
    effort: text('effort', { enum: EFFORTS }).notNull(),
    dueDate: text('due_date'),
    dueAt: integer('due_at'),
    remindAt: integer('remind_at'),
    dueUtcOffset: integer('due_utc_offset'),
    remindUtcOffset: integer('remind_utc_offset'),
    status: text('status', { enum: ['open', 'done'] }).notNull(),
    completedAt: integer('completed_at'),
    completedUtcOffset: integer('completed_utc_offset'),
    completedDate: text('completed_date'),
    recurrence: text('recurrence', { mode: 'json' }).$type<Recurrence>(),
    seriesId: text('series_id'),
    createdAt: integer('created_at').notNull(),
    sortKey: text('sort_key').notNull(),
    checklist: text('checklist', { mode: 'json' }).$type<ChecklistItem[]>().notNull(),
    searchText: text('search_text').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    ...createSyncedIndexes('tasks', table),
    index('tasks_open_by_due')
      .on(table.dueDate, table.dueAt, table.sortKey)
      .where(sql`deleted_at is null and status = 'open'`),
    index('tasks_open_by_reminder')
      .on(table.remindAt)
      .where(sql`deleted_at is null and status = 'open' and remind_at is not null`),
    index('tasks_open_repeating')
      .on(table.id)
      .where(sql`deleted_at is null and status = 'open' and recurrence is not null`),
    // Lets a search scan the completed tasks without reading their rows. The query planner counts an
    // index as covering only when it also holds `deleted_at`.
    index('tasks_done_search')
      .on(table.completedDate, table.completedAt, table.id, table.searchText, table.deletedAt)
      .where(sql`deleted_at is null and status = 'done'`),
    index('tasks_by_completion')
      .on(table.completedDate, table.completedAt, table.id, table.effort)
      .where(sql`deleted_at is null and status = 'done'`),
    // With these three, a filter that few completed tasks match does not scan all the others.
    index('tasks_done_by_category')
      .on(table.categoryId, table.completedDate, table.completedAt, table.id)
      .where(sql`deleted_at is null and status = 'done'`),
    index('tasks_done_by_priority')
      .on(table.priority, table.completedDate, table.completedAt, table.id, table.categoryId)
      .where(sql`deleted_at is null and status = 'done'`),
    index('tasks_done_by_due')
      .on(table.dueDate, table.dueAt, table.completedDate, table.completedAt, table.id)
      .where(sql`deleted_at is null and status = 'done'`),
  ],
);

export const categories = sqliteTable(
  'categories',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    color: text('color').notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => createSyncedIndexes('categories', table),
);

// SQLite uses a partial index only when the query repeats its condition with literals.
export const isOpenTask = sql`(${tasks.deletedAt} is null and ${tasks.status} = 'open')`;
export const isDoneTask = sql`(${tasks.deletedAt} is null and ${tasks.status} = 'done')`;
