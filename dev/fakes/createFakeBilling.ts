import type { Billing, StoreEntitlement } from '../../src/device/Billing';
import type { Clock } from '../../src/device/Clock';
import { DAY_MS, type Instant } from '../../src/models/time';
import { createEmitter } from './createEmitter';
import type { FakeContext } from './FakeContext';
import { createMemoryState, createStoredState } from './fakeState';
import { waitForDelay } from './responseMode';

export const STORE_MODES = ['online', 'slow', 'offline', 'unavailable'] as const;
export const PURCHASE_OUTCOMES = ['success', 'cancelled', 'pending', 'failed'] as const;
export const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export type StoreMode = (typeof STORE_MODES)[number];
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  getMode(): StoreMode;
  setMode(mode: StoreMode): void;
  getPurchaseOutcome(): PurchaseOutcome;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** What the store holds, whether or not the app can reach it. */
  getStoreEntitlement(): StoreEntitlement;
  /** Changes the store without an update event, as happens while the app is closed. */
  setExpiresAt(expiresAt: Instant | null): void;
  hasPendingPurchase(): boolean;
  approvePendingPurchase(): void;
  /** Starts the subscription or adds one period to it, and sends an update event. */
  renewSubscription(): void;
  /** Ends the subscription now, and sends an update event. */
  expireSubscription(): void;
  getManageCount(): number;
}

interface StoreState {
  mode: StoreMode;
  purchaseOutcome: PurchaseOutcome;
  expiresAt: Instant | null;
  hasPendingPurchase: boolean;
}

export function createFakeBilling(
  context: FakeContext,
  clock: Pick<Clock, 'getTime'>,
): FakeBilling {
  const store = createStoredState<StoreState>(context, 'billing', {
    mode: 'online',
    purchaseOutcome: 'success',
    expiresAt: null,
    hasPendingPurchase: false,
  });
  const calls = createMemoryState(context, { manageCount: 0 });
  const updates = createEmitter();

  async function callStore<Result>(operation: () => Result): Promise<Result> {
    const { mode } = store.get();
    if (mode === 'offline' || mode === 'unavailable') throw new Error(`The store is ${mode}`);
    if (mode === 'slow') await waitForDelay(context.slowResponseMs);
    return operation();
  }

  function getStoreEntitlement(): StoreEntitlement {
    const { expiresAt } = store.get();
    return { plusActive: expiresAt !== null && expiresAt > clock.getTime(), expiresAt };
  }

  function addPeriod(): void {
    const periodStart = Math.max(store.get().expiresAt ?? 0, clock.getTime());
    store.update({ expiresAt: periodStart + SUBSCRIPTION_PERIOD_MS, hasPendingPurchase: false });
  }

  function renewSubscription(): void {
    addPeriod();
    updates.emit();
  }

  return {
    get isAvailable() {
      return store.get().mode !== 'unavailable';
    },
    getPrice: () => callStore(() => ({ displayPrice: '$2.99', period: 'month' })),
    purchase: () =>
      callStore(() => {
        const outcome = store.get().purchaseOutcome;
        if (outcome === 'pending') store.update({ hasPendingPurchase: true });
        if (outcome !== 'success') return { status: outcome };
        addPeriod();
        return { status: 'purchased', entitlement: getStoreEntitlement() };
      }),
    restore: () => callStore(getStoreEntitlement),
    manage: () => callStore(() => calls.update({ manageCount: calls.get().manageCount + 1 })),
    getCurrentEntitlement: () => callStore(getStoreEntitlement),
    subscribe: updates.subscribe,
    getMode: () => store.get().mode,
    setMode: (mode) => store.update({ mode }),
    getPurchaseOutcome: () => store.get().purchaseOutcome,
    setPurchaseOutcome: (purchaseOutcome) => store.update({ purchaseOutcome }),
    getStoreEntitlement,
    setExpiresAt: (expiresAt) => store.update({ expiresAt }),
    hasPendingPurchase: () => store.get().hasPendingPurchase,
    approvePendingPurchase() {
      if (!store.get().hasPendingPurchase) throw new Error('No purchase is pending');
      renewSubscription();
    },
    renewSubscription,
    expireSubscription() {
      store.update({ expiresAt: clock.getTime() });
      updates.emit();
    },
    getManageCount: () => calls.get().manageCount,
  };
}
