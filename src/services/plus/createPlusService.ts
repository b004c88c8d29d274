import { createStore } from 'zustand/vanilla';
import type { PurchaseResult, StoreEntitlement, StorePrice } from '../../device/Billing';
import type { Unsubscribe } from '../../device/Unsubscribe';
import {
  ageEntitlement,
  getPlusAccess,
  NO_PLUS_ACCESS,
  type ClockReading,
  type Entitlement,
  type PlusAccess,
} from '../../models/entitlement';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { entitlementCacheDefinition } from '../../store/entitlementCache';
import { combineSubscriptions } from '../combineSubscriptions';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToForeground } from '../subscribeToForeground';

export type PurchaseStatus = PurchaseResult['status'];
export type RestoreStatus = 'restored' | 'nothingToRestore' | 'failed';

export interface PlusService {
  store: ReadonlyStore<PlusAccess>;
  getPrice(): Promise<StorePrice>;
  purchase(): Promise<PurchaseStatus>;
  restore(): Promise<RestoreStatus>;
  manage(): Promise<void>;
  /** Asks the store for the entitlement, and ages the cached one when it cannot answer. */
  verify(): Promise<void>;
  start(): Unsubscribe;
}

export function createPlusService({ device, persistedStores }: ServiceContext): PlusService {
  const { billing, clock } = device;
  const cache = persistedStores.create(entitlementCacheDefinition);
  const store = createStore<PlusAccess>(() => NO_PLUS_ACCESS);
  let entitlement = cache.getState();
  let latestRequestId = 0;

  function readClocks(): ClockReading {
    return { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
  }

  async function setEntitlement(next: Entitlement): Promise<void> {
    entitlement = next;
    store.setState(getPlusAccess(next));
    // A failed cache write must not undo a purchase. The next verification writes it again.
    await cache.update(next).catch(() => undefined);
  }

  function acceptStoreAnswer(answer: StoreEntitlement): Promise<void> {
    latestRequestId += 1;
    const lastReading = readClocks();
    return setEntitlement({
      ...answer,
      lastVerifiedAt: lastReading.time,
      unverifiedMs: 0,
      lastReading,
    });
  }

  async function verify(): Promise<void> {
    if (!billing.isAvailable) {
      return;
    }
    latestRequestId += 1;
    const requestId = latestRequestId;
    const answer = await billing.getCurrentEntitlement().catch(() => null);
    if (requestId !== latestRequestId) {
      return;
    }
    await (answer === null
      ? setEntitlement(ageEntitlement(entitlement, readClocks()))
      : acceptStoreAnswer(answer));
  }

  /** Covers an app that stays in the foreground while its access or its paid period ends. */
  function verifyWhenDue(): void {
    const { isPlusActive, expiresAt } = store.getState();
    const reading = readClocks();
    const hasTrustEnded = !getPlusAccess(ageEntitlement(entitlement, reading)).isPlusActive;
    const hasPeriodEnded = expiresAt !== null && expiresAt <= reading.time;
    if (isPlusActive && (hasTrustEnded || hasPeriodEnded)) {
      void verify();
    }
  }

  return {
    store,
    verify,
    getPrice: () => billing.getPrice(),
    manage: () => billing.manage(),
    async purchase() {
      const result = await billing.purchase().catch((): PurchaseResult => ({ status: 'failed' }));
      if (result.status === 'purchased') {
        await acceptStoreAnswer(result.entitlement);
      }
      return result.status;
    },
    async restore() {
      const answer = await billing.restore().catch(() => null);
      if (answer === null) {
        return 'failed';
      }
      await acceptStoreAnswer(answer);
      return answer.plusActive ? 'restored' : 'nothingToRestore';
    },
    start() {
      entitlement = ageEntitlement(cache.getState(), readClocks());
      store.setState(getPlusAccess(entitlement));
      void verify();
      return combineSubscriptions([
        subscribeToForeground(device.lifecycle, () => void verify()),
        billing.subscribe(() => void verify()),
        clock.subscribe(verifyWhenDue),
      ]);
    },
  };
}
