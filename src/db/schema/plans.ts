import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedIndexes, syncedColumns } from './syncedColumns';

export const plans = sqliteTable(
  'plans',
  {
    ...syncedColumns,
    date: text('date').notNull(),
    source: text('source', { enum: ['manual', 'ai'] }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    ...createSyncedIndexes('plans', table),
    index('plans_by_date')
      .on(table.date)
      .where(sql`deleted_at is null`),
  ],
);

export const planItems = sqliteTable(
  'plan_items',
  {
    ...syncedColumns,
    planId: text('plan_id').notNull(),
    taskId: text('task_id').notNull(),
    position: integer('position').notNull(),
    reason: text('reason'),
  },
  (table) => [
    ...createSyncedIndexes('plan_items', table),
    index('plan_items_by_plan').on(table.planId, table.position),
  ],
);
