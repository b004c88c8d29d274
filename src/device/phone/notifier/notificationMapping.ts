import { AndroidVisibility, type Notification } from '@notifee/react-native';
import { escape as escapeHtml } from 'lodash-es';
import { Platform } from 'react-native';
import { z } from 'zod';
import { MINUTE_MS, type TimeZone } from '../../../models/time';
import type { LocalNotification, NotificationAction, NotificationLabels } from '../../Notifier';
import { parseJson } from '../parseJson';

export const TASK_ACTIONS: readonly NotificationAction[] = ['complete', 'snooze'];

/** Notifee reports a tap on an iOS notification with this action id. */
export const OPEN_ACTION_ID = 'default';

const payloadSchema = z.object({
  notification: z.object({
    id: z.string(),
    category: z.enum(['task', 'checkIn']),
    title: z.string(),
    body: z.string(),
    fireAt: z.number(),
    taskId: z.string().nullable(),
  }),
  /** The UTC offset at `fireAt` when the notification was scheduled. */
  utcOffset: z.number(),
});

type Payload = z.infer<typeof payloadSchema>;

function parsePayload(notification: Notification | undefined): Payload | null {
  const json = notification?.data?.payload;
  return typeof json === 'string' ? parseJson(json, payloadSchema) : null;
}

/** On Android, Notifee parses the title and the body as HTML. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function toNotifeeNotification(
  notification: LocalNotification,
  labels: NotificationLabels,
  zone: TimeZone,
): Notification {
  const payload: Payload = { notification, utcOffset: zone.getUtcOffset(notification.fireAt) };
  const actions = notification.category === 'task' ? TASK_ACTIONS : [];
  return {
    id: notification.id,
    title: toDisplayText(notification.title),
    body: toDisplayText(notification.body),
    data: { payload: JSON.stringify(payload) },
    ios: { categoryId: notification.category, sound: 'default' },
    android: {
      channelId: notification.category,
      smallIcon: 'ic_notification',
      color: '#BC4630',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: OPEN_ACTION_ID },
      actions: actions.map((id) => ({ title: labels.actionTitles[id], pressAction: { id } })),
    },
  };
}

/** Returns null for a notification that this app did not schedule, such as a group summary. */
export function toLocalNotification(
  notification: Notification | undefined,
): LocalNotification | null {
  return parsePayload(notification)?.notification ?? null;
}

/**
 * On iOS, Notifee schedules a wall-clock time without a time zone, so a zone change moves the
 * instant. Reporting the moved `fireAt` makes the caller schedule the notification again.
 */
export function toPendingNotification(
  notification: Notification,
  zone: TimeZone,
): LocalNotification | null {
  const payload = parsePayload(notification);
  if (payload === null || Platform.OS !== 'ios') {
    return payload?.notification ?? null;
  }
  const { fireAt } = payload.notification;
  const shiftMs = (payload.utcOffset - zone.getUtcOffset(fireAt)) * MINUTE_MS;
  return { ...payload.notification, fireAt: fireAt + shiftMs };
}
