import { z } from 'zod';
import type { HealthMoodReading } from '../device/Health';
import type { PersistedStoreDefinition } from './createPersistedStores';

const healthSettingsSchema = z.object({ isConnected: z.boolean() });

export type HealthSettings = z.infer<typeof healthSettingsSchema>;

export const healthSettingsDefinition: PersistedStoreDefinition<HealthSettings> = {
  key: 'health',
  schema: healthSettingsSchema,
  initialState: { isConnected: false },
};

/** Lives in memory only, because health data may not enter the phone's backups. */
export interface HealthState {
  status: 'unsupported' | 'disconnected' | 'loading' | 'loaded' | 'failed';
  reading: HealthMoodReading | null;
}
