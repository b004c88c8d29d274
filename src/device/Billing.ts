import type { Instant } from '../models/time';
import type { Unsubscribe } from './Unsubscribe';

export interface StorePrice {
  /** Localized by the store, for example `$2.99`. */
  displayPrice: string;
  period: 'week' | 'month' | 'year';
}

export interface StoreEntitlement {
  plusActive: boolean;
  /** The end of the paid period, or of the billing grace period when there is one. */
  expiresAt: Instant | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

/** The Plus subscription. A method rejects when the store cannot be reached. */
export interface Billing {
  /** False on a platform without a store integration. */
  readonly isAvailable: boolean;
  getPrice(): Promise<StorePrice>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  /** Opens the store's subscription management. */
  manage(): Promise<void>;
  getCurrentEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` on a renewal, a refund or an approved pending purchase. */
  subscribe(listener: () => void): Unsubscribe;
}
