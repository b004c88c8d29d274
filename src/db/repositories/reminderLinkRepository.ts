import { and, eq, gte, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '../../models/time';
import type { Reader, Transaction } from '../createDatabase';
import { reminderLinks } from '../schema/reminders';
import { tasks } from '../schema/tasks';

export type ReminderLink = typeof reminderLinks.$inferSelect;

const hasTaskChanged = sql`${reminderLinks.taskUpdatedAt} is not ${tasks.updatedAt}`;

async function listLinks(reader: Reader, condition: SQL | undefined): Promise<ReminderLink[]> {
  // A cross join makes SQLite read the few links first, instead of every task.
  const rows = await reader.orm
    .select({ link: reminderLinks })
    .from(reminderLinks)
    .crossJoin(tasks)
    .where(and(eq(tasks.id, reminderLinks.taskId), condition));
  return rows.map(({ link }) => link);
}

/** Returns the links whose task was written after the link was last reconciled. */
export function listChangedLinks(reader: Reader): Promise<ReminderLink[]> {
  return listLinks(reader, hasTaskChanged);
}

/** Returns the changed links, and those of tasks that are open or were completed recently. */
export function listActiveLinks(reader: Reader, completedSince: Instant): Promise<ReminderLink[]> {
  const isActive = or(isNull(tasks.completedAt), gte(tasks.completedAt, completedSince));
  return listLinks(reader, or(hasTaskChanged, and(isNotNull(reminderLinks.linkId), isActive)));
}

export async function findLink(reader: Reader, taskId: string): Promise<ReminderLink | null> {
  const [link] = await reader.orm
    .select()
    .from(reminderLinks)
    .where(eq(reminderLinks.taskId, taskId));
  return link ?? null;
}

export async function saveLink(transaction: Transaction, link: ReminderLink): Promise<void> {
  await transaction.orm
    .insert(reminderLinks)
    .values(link)
    .onConflictDoUpdate({ target: reminderLinks.taskId, set: link });
}

export async function deleteLink(transaction: Transaction, taskId: string): Promise<void> {
  await transaction.orm.delete(reminderLinks).where(eq(reminderLinks.taskId, taskId));
}

/** Returns a link for which the next reconciliation creates the reminder. */
export function buildPendingLink(taskId: string): ReminderLink {
  return { taskId, linkId: null, taskUpdatedAt: null, isCompleted: false, contentHash: null };
}
