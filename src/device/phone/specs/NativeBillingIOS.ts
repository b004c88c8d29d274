import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Finishes transactions that arrive outside `purchase`, and enables `onTransactionUpdate`. */
  startObservingTransactions(): void;
  getPrice(): Promise<{ displayPrice: string; period: string }>;
  /** Resolves with the `status` of a `PurchaseResult`. */
  purchase(): Promise<string>;
  /** Resolves also when the user cancels the App Store's sign-in prompt. */
  restore(): Promise<void>;
  manage(): Promise<void>;
  /** The end of the current entitlement, including a grace period, or null without one. */
  getEntitlementEnd(): Promise<number | null>;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('EvenlarkBillingIOS');
