import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row, with the highest local revision issued so far. */
export const revisionCounter = sqliteTable('revision_counter', {
  id: integer('id').primaryKey(),
  revision: integer('revision').notNull(),
});
