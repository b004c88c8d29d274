/** The tables that queries and subscribers can depend on. */
export type TableName =
  | 'categories'
  | 'check_ins'
  | 'imported_projects'
  | 'journal_entries'
  | 'journal_links'
  | 'journal_versions'
  | 'plan_items'
  | 'plans'
  | 'quarantined_records'
  | 'refused_records'
  | 'reminder_links'
  | 'reminder_snoozes'
  | 'revision_counter'
  | 'sync_cursors'
  | 'sync_session'
  | 'tasks';
