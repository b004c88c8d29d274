import type { Transaction } from '../../db/createDatabase';
import { findRecord, findRows } from '../../db/repositories/recordRepository';
import {
  buildPendingLink,
  deleteLink,
  findLink,
  saveLink,
  type ReminderLink,
} from '../../db/repositories/reminderLinkRepository';
import { taskTable } from '../../db/tables/taskTables';
import type { SystemReminderFields } from '../../device/SystemReminders';
import { getNextOccurrenceId } from '../../models/occurrence';
import { deriveId } from '../../models/record';
import type { Task } from '../../models/task';
import type { ServiceContext } from '../ServiceContext';
import type { TaskService } from '../tasks/createTaskService';

export interface LinkDependencies extends ServiceContext {
  tasks: TaskService;
}

function toReminderFields({ title, dueDate, dueAt, status }: Task): SystemReminderFields {
  return { title, dueDate, dueAt, isCompleted: status === 'done' };
}

function buildReconciledLink(task: Task, linkId: string): ReminderLink {
  return {
    taskId: task.id,
    linkId,
    taskUpdatedAt: task.updatedAt,
    isCompleted: task.status === 'done',
    contentHash: deriveId(JSON.stringify([task.title, task.dueDate, task.dueAt])),
  };
}

async function createReminder({ database, device }: LinkDependencies, task: Task): Promise<void> {
  const linkId = await device.systemReminders.create(toReminderFields(task));
  try {
    await database.runTransaction((transaction) =>
      saveLink(transaction, buildReconciledLink(task, linkId)),
    );
  } catch (error) {
    // Without its stored link id, every retry would add another copy of the reminder.
    await device.systemReminders.remove(linkId);
    throw error;
  }
}

/** Another device may have completed several occurrences, so this follows the series to its end. */
async function linkNextOccurrence(transaction: Transaction, taskId: string): Promise<void> {
  const [next] = await findRows(transaction, taskTable, [getNextOccurrenceId(taskId)]);
  if (next === undefined || (await findLink(transaction, next.id)) !== null) {
    return;
  }
  await (next.deletedAt === null && next.status === 'open'
    ? saveLink(transaction, buildPendingLink(next.id))
    : linkNextOccurrence(transaction, next.id));
}

/** Stores `link`, and passes it on to the next occurrence when it ends a repeating task. */
function storeLink(
  { database }: LinkDependencies,
  previousLink: ReminderLink,
  link: ReminderLink,
): Promise<void> {
  const hasEnded = !previousLink.isCompleted && (link.isCompleted || link.linkId === null);
  return database.runTransaction(async (transaction) => {
    await saveLink(transaction, link);
    if (hasEnded) {
      await linkNextOccurrence(transaction, link.taskId);
    }
  });
}

async function reconcileExistingReminder(
  dependencies: LinkDependencies,
  storedTask: Task,
  link: ReminderLink,
  linkId: string,
): Promise<void> {
  const { database, device, tasks } = dependencies;
  const status = await device.systemReminders.getStatus(linkId);
  if (status === 'unknown') {
    return;
  }
  if (status === 'deleted') {
    return database.runTransaction((transaction) => deleteLink(transaction, link.taskId));
  }

  // The side that differs from the link's last agreed state is the one that changed.
  const isReminderCompleted = status === 'completed';
  let task: Task | null = storedTask;
  if (
    isReminderCompleted !== link.isCompleted &&
    isReminderCompleted !== (task.status === 'done')
  ) {
    await (isReminderCompleted ? tasks.completeTask(task.id) : tasks.reopenTask(task.id));
    task = await findRecord(database, taskTable, task.id);
  }
  if (task === null) {
    return;
  }

  const nextLink = buildReconciledLink(task, linkId);
  const isReminderOutdated =
    nextLink.isCompleted !== isReminderCompleted || nextLink.contentHash !== link.contentHash;
  if (isReminderOutdated) {
    await device.systemReminders.update(linkId, toReminderFields(task));
  }
  if (isReminderOutdated || nextLink.taskUpdatedAt !== link.taskUpdatedAt) {
    await storeLink(dependencies, link, nextLink);
  }
}

/** Brings one task and its system reminder into agreement. */
export async function reconcileLink(
  dependencies: LinkDependencies,
  link: ReminderLink,
): Promise<void> {
  const [task] = await findRows(dependencies.database, taskTable, [link.taskId]);
  if (task === undefined) {
    throw new Error(`Cannot link taskId ${link.taskId}: no task has this id`);
  }
  if (task.deletedAt !== null) {
    if (link.linkId !== null) {
      await dependencies.device.systemReminders.remove(link.linkId);
    }
    const suspendedLink = { ...buildPendingLink(task.id), taskUpdatedAt: task.updatedAt };
    await storeLink(dependencies, link, suspendedLink);
  } else if (link.linkId === null) {
    await createReminder(dependencies, task);
  } else {
    await reconcileExistingReminder(dependencies, task, link, link.linkId);
  }
}
