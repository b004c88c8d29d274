import { entitlementSchema, type Entitlement } from '../models/entitlement';
import type { PersistedStoreDefinition } from './createPersistedStores';

export const entitlementCacheDefinition: PersistedStoreDefinition<Entitlement> = {
  key: 'entitlement',
  schema: entitlementSchema,
  initialState: {
    plusActive: false,
    expiresAt: null,
    lastVerifiedAt: 0,
    unverifiedMs: 0,
    lastReading: { time: 0, monotonicTime: 0 },
  },
};
