import { z } from 'zod';
import type { PersistedStoreDefinition } from './createPersistedStores';

const MINUTES_PER_DAY = 24 * 60;

const reminderSettingsSchema = z.object({
  isCheckInReminderOn: z.boolean(),
  checkInMinuteOfDay: z.int().min(0).lt(MINUTES_PER_DAY),
  /** The kind of alarm behind the pending notifications. Android drops exact ones it revokes. */
  usesExactAlarms: z.boolean(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export type CheckInReminder = Omit<ReminderSettings, 'usesExactAlarms'>;

export const reminderSettingsDefinition: PersistedStoreDefinition<ReminderSettings> = {
  key: 'reminders',
  schema: reminderSettingsSchema,
  initialState: { isCheckInReminderOn: false, checkInMinuteOfDay: 20 * 60, usesExactAlarms: true },
};
