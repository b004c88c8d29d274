import { keyBy, map, range, sortBy, uniqBy } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { findLatestCheckInOn } from '../../db/repositories/checkInRepository';
import {
  findReminderTasks,
  listActiveSnoozes,
  listRepeatingTasks,
  listUpcomingReminderTasks,
  type ReminderTask,
} from '../../db/repositories/reminderRepository';
import type { LocalNotification, NotificationAction } from '../../device/Notifier';
import { isOverdue } from '../../models/task';
import { listReminderInstants } from '../../models/taskSchedule';
import {
  addDays,
  toInstant,
  toLocalDate,
  type CalendarDate,
  type Instant,
} from '../../models/time';
import type { CheckInReminder } from '../../store/reminders';
import { formatDue, type TextContext } from './formatDue';

/**
 * How many notifications one repeating task, or the check-in reminder, holds at a time. More would
 * crowd out later tasks, and every completion would rewrite them all.
 */
export const MAX_REPEAT_COUNT = 14;

/** A Complete or Snooze that could not be saved. A notification reports it at `fireAt`. */
export interface FailedAction {
  taskId: string;
  action: NotificationAction;
  fireAt: Instant;
}

export interface NotificationInput extends TextContext, CheckInReminder {
  reader: Reader;
  now: Instant;
  isContentHidden: boolean;
  failedActions: readonly FailedAction[];
}

interface Alarm {
  id: string;
  fireAt: Instant;
  /** Null for the check-in reminder. */
  task: ReminderTask | null;
  failedAction?: NotificationAction;
}

function buildTaskAlarm(task: ReminderTask, fireAt: Instant): Alarm {
  return { id: `task/${task.id}/${fireAt}`, fireAt, task };
}

function getTaskTitle(input: NotificationInput, task: ReminderTask): string {
  return input.isContentHidden ? input.i18n.t('reminders:notification.hiddenTitle') : task.title;
}

function getTaskBody(input: NotificationInput, task: ReminderTask, fireAt: Instant): string {
  const { i18n, zone } = input;
  if (input.isContentHidden) {
    return i18n.t('reminders:notification.hiddenBody');
  }
  if (isOverdue({ ...task, status: 'open' }, fireAt, zone)) {
    return i18n.t('reminders:notification.stillOpenBody');
  }
  return (
    formatDue(input, task, toLocalDate(fireAt, zone)) ?? i18n.t('reminders:notification.taskBody')
  );
}

function toNotification(input: NotificationInput, alarm: Alarm): LocalNotification {
  const { id, fireAt, task, failedAction } = alarm;
  if (task === null) {
    const title = input.i18n.t('reminders:notification.checkInTitle');
    const body = input.i18n.t('reminders:notification.checkInBody');
    return { id, category: 'checkIn', title, body, fireAt, taskId: null };
  }
  const title = getTaskTitle(input, task);
  const body =
    failedAction === undefined
      ? getTaskBody(input, task, fireAt)
      : input.i18n.t(`reminders:notification.failedBodies.${failedAction}`);
  return { id, category: 'task', title, body, fireAt, taskId: task.id };
}

/** Returns the dates, from today on, on which the check-in reminder is on and still needed. */
async function listCheckInDates(input: NotificationInput): Promise<CalendarDate[]> {
  if (!input.isCheckInReminderOn) {
    return [];
  }
  const today = toLocalDate(input.now, input.zone);
  const hasCheckedIn = (await findLatestCheckInOn(input.reader, today)) !== null;
  return range(hasCheckedIn ? 1 : 0, MAX_REPEAT_COUNT).map((dayIndex) => addDays(today, dayIndex));
}

async function listFailureAlarms({ reader, failedActions }: NotificationInput): Promise<Alarm[]> {
  if (failedActions.length === 0) {
    return [];
  }
  const tasksById = keyBy(await findReminderTasks(reader, map(failedActions, 'taskId')), 'id');
  return failedActions.flatMap(({ taskId, action, fireAt }) => {
    const task = tasksById[taskId];
    return task === undefined ? [] : [{ ...buildTaskAlarm(task, fireAt), failedAction: action }];
  });
}

/** Returns the nearest `maxCount` notifications that the database and the settings call for. */
export async function planNotifications(
  input: NotificationInput,
  maxCount: number,
): Promise<LocalNotification[]> {
  const { reader, now, zone, checkInMinuteOfDay: minuteOfDay } = input;
  const [upcomingTasks, repeatingTasks, snoozes, checkInDates, failureAlarms] = await Promise.all([
    listUpcomingReminderTasks(reader, now, maxCount),
    listRepeatingTasks(reader),
    listActiveSnoozes(reader, now),
    listCheckInDates(input),
    listFailureAlarms(input),
  ]);
  const alarms: Alarm[] = [
    ...failureAlarms,
    ...[...upcomingTasks, ...repeatingTasks].flatMap((task) =>
      listReminderInstants(task, { after: now, maxCount: MAX_REPEAT_COUNT }, zone).map((fireAt) =>
        buildTaskAlarm(task, fireAt),
      ),
    ),
    ...snoozes.map(({ task, fireAt }) => buildTaskAlarm(task, fireAt)),
    ...checkInDates.map((date) => ({
      id: `checkIn/${date}`,
      fireAt: toInstant({ date, minuteOfDay }, zone),
      task: null,
    })),
  ];
  const futureAlarms = uniqBy(alarms, 'id').filter(({ fireAt }) => fireAt > now);
  return sortBy(futureAlarms, ['fireAt', 'id'])
    .slice(0, maxCount)
    .map((alarm) => toNotification(input, alarm));
}

/** Returns those of `notifications`, whose time has come, that no longer apply. */
export async function filterObsoleteNotifications(
  input: NotificationInput,
  notifications: LocalNotification[],
): Promise<LocalNotification[]> {
  if (notifications.length === 0) {
    return [];
  }
  const taskIds = notifications.flatMap(({ taskId }) => taskId ?? []);
  const tasksById = keyBy(await findReminderTasks(input.reader, taskIds), 'id');
  const checkInDates = await listCheckInDates(input);

  return notifications.filter(({ taskId, title, fireAt }) => {
    if (taskId === null) {
      return !checkInDates.includes(toLocalDate(fireAt, input.zone));
    }
    const task = tasksById[taskId];
    if (task === undefined || task.remindAt === null || task.remindAt > input.now) {
      return true;
    }
    return input.isContentHidden && title !== getTaskTitle(input, task);
  });
}
