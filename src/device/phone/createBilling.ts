import { z } from 'zod';
import type { Billing, StoreEntitlement } from '../Billing';
import type { Spec as NativeBilling } from './specs/NativeBillingIOS';

const priceSchema = z.object({
  displayPrice: z.string(),
  period: z.enum(['week', 'month', 'year']),
});
const purchaseStatusSchema = z.enum(['purchased', 'cancelled', 'pending', 'failed']);

const NO_ENTITLEMENT: StoreEntitlement = { plusActive: false, expiresAt: null };

function rejectUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing is unavailable on this platform'));
}

const UNAVAILABLE_BILLING: Billing = {
  isAvailable: false,
  getPrice: rejectUnavailable,
  purchase: rejectUnavailable,
  restore: rejectUnavailable,
  manage: rejectUnavailable,
  getCurrentEntitlement: () => Promise.resolve(NO_ENTITLEMENT),
  subscribe: () => () => undefined,
};

/** `nativeBilling` is null on Android, where Google Play requires its billing library. */
export function createBilling(nativeBilling: NativeBilling | null): Billing {
  if (nativeBilling === null) {
    return UNAVAILABLE_BILLING;
  }
  nativeBilling.startObservingTransactions();

  const getCurrentEntitlement = async (): Promise<StoreEntitlement> => {
    const expiresAt = await nativeBilling.getEntitlementEnd();
    // React Native resolves a native nil as undefined.
    return typeof expiresAt === 'number' ? { plusActive: true, expiresAt } : NO_ENTITLEMENT;
  };

  return {
    isAvailable: true,
    getCurrentEntitlement,
    getPrice: async () => priceSchema.parse(await nativeBilling.getPrice()),
    async purchase() {
      const status = purchaseStatusSchema.parse(await nativeBilling.purchase());
      return status === 'purchased'
        ? { status, entitlement: await getCurrentEntitlement() }
        : { status };
    },
    async restore() {
      await nativeBilling.restore();
      return getCurrentEntitlement();
    },
    manage: () => nativeBilling.manage(),
    subscribe(listener) {
      const subscription = nativeBilling.onTransactionUpdate(() => listener());
      return () => subscription.remove();
    },
  };
}
