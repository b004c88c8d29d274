import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Links to the system reminders app. They never sync, because a link id is valid on one device. */
export const reminderLinks = sqliteTable('reminder_links', {
  taskId: text('task_id').primaryKey(),
  /** Null until the reminder exists, and while the task is deleted, so that Undo links it again. */
  linkId: text('link_id'),
  /** The remaining columns describe the last state on which the task and the reminder agreed. */
  taskUpdatedAt: integer('task_updated_at'),
  isCompleted: integer('is_completed', { mode: 'boolean' }).notNull(),
  /** A hash of the title and the due date, so that an erased task leaves no text here. */
  contentHash: text('content_hash'),
});

/** Snoozes never sync and never change the task, so they cannot shift a repeating series. */
export const reminderSnoozes = sqliteTable('reminder_snoozes', {
  taskId: text('task_id').primaryKey(),
  /** The task's `remindAt` at the time of the snooze. A different value voids the snooze. */
  remindAt: integer('remind_at').notNull(),
  fireAt: integer('fire_at').notNull(),
});
