import { z } from 'zod';
import { instantSchema, SYNC_TYPES } from '../models/record';
import type { PersistedStoreDefinition } from './createPersistedStores';

const syncQueueSchema = z.object({
  /** The queue of a type is its rows above this revision. Losing it only repeats pushes. */
  acknowledgedRevisions: z.record(z.enum(SYNC_TYPES), z.int().nonnegative()),
  lastSyncedAt: instantSchema.nullable(),
});

export type SyncQueueState = z.infer<typeof syncQueueSchema>;

export const syncQueueDefinition: PersistedStoreDefinition<SyncQueueState> = {
  key: 'syncQueue',
  schema: syncQueueSchema,
  initialState: {
    acknowledgedRevisions: { tasks: 0, checkins: 0, plan: 0, journal: 0 },
    lastSyncedAt: null,
  },
};
