import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

/**
 * Synced tables have no foreign key and no unique index but the id, so that a pull cannot fail on a
 * constraint.
 */
export const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deletedAt: integer('deleted_at'),
  localRevision: integer('local_revision').notNull(),
  trashedAt: integer('trashed_at'),
  restoredAt: integer('restored_at'),
};

export function createSyncedIndexes(
  tableName: string,
  columns: { localRevision: SQLiteColumn; trashedAt: SQLiteColumn },
): IndexBuilder[] {
  return [
    index(`${tableName}_by_revision`).on(columns.localRevision),
    index(`${tableName}_in_trash`)
      .on(columns.trashedAt)
      .where(sql`trashed_at is not null`),
  ];
}
