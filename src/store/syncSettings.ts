import { z } from 'zod';
import { SYNC_TYPES, type SyncType } from '../models/record';
import type { PersistedStoreDefinition } from './createPersistedStores';

const syncTypeSchema = z.enum(SYNC_TYPES);

const syncSettingsSchema = z.object({
  toggles: z.record(syncTypeSchema, z.boolean()),
  /** The key that this device created, until the user confirms having saved it. */
  unsavedKeyId: z.string().nullable(),
});

export type SyncSettings = z.infer<typeof syncSettingsSchema>;
export type SyncToggles = SyncSettings['toggles'];

export const DISABLED_TOGGLES: SyncToggles = {
  tasks: false,
  checkins: false,
  plan: false,
  journal: false,
};

export const syncSettingsDefinition: PersistedStoreDefinition<SyncSettings> = {
  key: 'syncSettings',
  schema: syncSettingsSchema,
  initialState: { toggles: DISABLED_TOGGLES, unsavedKeyId: null },
};

export function listEnabledTypes({ toggles }: SyncSettings): SyncType[] {
  return SYNC_TYPES.filter((type) => toggles[type]);
}
