import type { Instant } from '../models/time';
import type { PermissionStatus } from './Permission';
import type { Unsubscribe } from './Unsubscribe';

export type NotificationAction = 'complete' | 'snooze';

/** `task` notifications have the Complete and Snooze actions; `checkIn` ones have none. */
export type NotificationCategory = 'task' | 'checkIn';

export interface LocalNotification {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** Must be in the future when the notification is scheduled. */
  fireAt: Instant;
  /** Set when `category` is `task`. */
  taskId: string | null;
}

export interface NotificationResponse {
  action: NotificationAction | 'open';
  notification: LocalNotification;
}

export interface NotificationSettings {
  permission: PermissionStatus;
  /** False when Android refuses exact alarms; `schedule` then uses an inexact alarm. */
  allowsExactAlarms: boolean;
}

export interface NotificationLabels {
  categoryNames: Record<NotificationCategory, string>;
  actionTitles: Record<NotificationAction, string>;
}

export interface Notifier {
  /** The platform's limit on pending notifications. */
  readonly maxPendingCount: number;
  /** Registers the Android channels and the iOS categories. Call it before `schedule`. */
  configure(labels: NotificationLabels): Promise<void>;
  getSettings(): Promise<NotificationSettings>;
  requestPermission(): Promise<PermissionStatus>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces the pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  listPending(): Promise<LocalNotification[]>;
  listDisplayed(): Promise<LocalNotification[]>;
  /** Removes the pending and the displayed notifications that have these ids. */
  cancel(ids: string[]): Promise<void>;
  /**
   * Delivers taps and actions, also those that launched the app. Responses are queued until a
   * handler is set, and a background task stays alive until the handler's promise settles.
   */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): Unsubscribe;
}
