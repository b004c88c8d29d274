import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SYNC_TYPES } from '../../models/record';

/** At most one row: the session that the cursors belong to. It outlives a sign-out. */
export const syncSession = sqliteTable('sync_session', {
  sessionId: text('session_id').primaryKey(),
  accountId: text('account_id').notNull(),
  email: text('email').notNull(),
  serverUrl: text('server_url').notNull(),
  keyId: text('key_id').notNull(),
  /** Rows up to this revision are queued only because the session began; they hold no new edit. */
  lastResendRevision: integer('last_resend_revision').notNull(),
  isAccountDeleted: integer('is_account_deleted', { mode: 'boolean' }).notNull(),
});

export const syncCursors = sqliteTable('sync_cursors', {
  type: text('type', { enum: SYNC_TYPES }).primaryKey(),
  cursor: integer('cursor').notNull(),
});

/** Pulled records that `appVersion` could not decrypt or validate, as the server sent them. */
export const quarantinedRecords = sqliteTable(
  'quarantined_records',
  {
    type: text('type', { enum: SYNC_TYPES }).notNull(),
    id: text('id').notNull(),
    appVersion: text('app_version').notNull(),
    updatedAt: text('updated_at').notNull(),
    deletedAt: text('deleted_at'),
    payload: text('payload').notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** The revisions given to rows that the server refused. An edit or a pull ends the match. */
export const refusedRecords = sqliteTable('refused_records', {
  revision: integer('revision').primaryKey(),
});
