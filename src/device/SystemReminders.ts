import type { CalendarDate, Instant } from '../models/time';
import type { PermissionStatus } from './Permission';

export type RemindersAccess = PermissionStatus | 'unsupported';

export interface SystemReminderFields {
  title: string;
  /** At most one of `dueDate` and `dueAt` is set. */
  dueDate: CalendarDate | null;
  dueAt: Instant | null;
  isCompleted: boolean;
}

/** `unknown` means that access is missing or the lookup failed; `deleted` is confirmed. */
export type SystemReminderStatus = 'open' | 'completed' | 'deleted' | 'unknown';

/** The system's reminders app. A link id is opaque and valid on this device only. */
export interface SystemReminders {
  getAccess(): Promise<RemindersAccess>;
  requestAccess(): Promise<RemindersAccess>;
  /** Resolves with the link id. */
  create(fields: SystemReminderFields): Promise<string>;
  update(linkId: string, fields: SystemReminderFields): Promise<void>;
  remove(linkId: string): Promise<void>;
  getStatus(linkId: string): Promise<SystemReminderStatus>;
}
