import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Mood } from '../../models/mood';
import { createSyncedIndexes, syncedColumns } from './syncedColumns';

export const checkIns = sqliteTable(
  'check_ins',
  {
    ...syncedColumns,
    mood: integer('mood').$type<Mood>().notNull(),
    origin: text('origin', { enum: ['manual', 'widget'] }).notNull(),
    at: integer('at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    localDate: text('local_date').notNull(),
    feelings: text('feelings', { mode: 'json' }).$type<string[]>().notNull(),
    influences: text('influences', { mode: 'json' }).$type<string[]>().notNull(),
    searchText: text('search_text').notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    ...createSyncedIndexes('check_ins', table),
    index('check_ins_by_time')
      .on(table.localDate, table.at, table.id, table.mood)
      .where(sql`deleted_at is null`),
  ],
);

export const isLiveCheckIn = sql`${checkIns.deletedAt} is null`;
