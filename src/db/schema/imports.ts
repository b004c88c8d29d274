import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Identifies a renamed copy of an imported Todoist file. Both columns are hashes, and never sync. */
export const importedProjects = sqliteTable(
  'imported_projects',
  {
    fingerprint: text('fingerprint').notNull(),
    projectId: text('project_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.fingerprint, table.projectId] })],
);
