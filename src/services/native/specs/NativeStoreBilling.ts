import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Periods are ISO 8601 durations with one unit, such as `P1Y` or `P2W`. */
export interface StoreProduct {
  productId: string;
  displayPrice: string;
  period: string;
  /** Null unless the buyer is eligible for a free trial. */
  trialPeriod: string | null;
}

export interface StoreEntitlement {
  purchasedAtMs: number;
  /** App Store only: the end of the current period, when that period is the free trial. */
  trialEndsAtMs: number | null;
  /** Google Play only: the free trial of the offer that was bought on this phone. */
  trialPeriod: string | null;
}

/** Implemented by ios/Sowlight/StoreBilling.swift and android's StoreBillingModule.kt. A store error rejects. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Resolves with null when no subscription among `productIds` is active. */
  getEntitlement(productIds: string[]): Promise<StoreEntitlement | null>;
  /** Shows the store's purchase sheet. Resolves with `purchased`, `pending` or `cancelled`. */
  purchaseProduct(productId: string): Promise<string>;
  /** Resolves with false when the buyer cancels the store's sign-in prompt. */
  syncPurchases(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
