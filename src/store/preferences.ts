import { z } from 'zod';
import type { PersistedStoreDefinition } from './createPersistedStores';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  hasFinishedOnboarding: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesDefinition: PersistedStoreDefinition<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  initialState: { appearance: 'system', hasFinishedOnboarding: false },
};
