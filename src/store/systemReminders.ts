import { z } from 'zod';
import type { PersistedStoreDefinition } from './createPersistedStores';

const systemReminderSettingsSchema = z.object({ isConnected: z.boolean() });

export type SystemReminderSettings = z.infer<typeof systemReminderSettingsSchema>;

export const systemReminderSettingsDefinition: PersistedStoreDefinition<SystemReminderSettings> = {
  key: 'systemReminders',
  schema: systemReminderSettingsSchema,
  initialState: { isConnected: false },
};
