import type { ServiceResult } from './serviceResult';

export interface BillingStatus {
  isPro: boolean;
  /** ISO instant; null outside a free trial. */
  trialEndsAt: string | null;
}

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface BillingProduct {
  productId: string;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
  period: BillingPeriod;
  /** Null when the product has no free trial or the buyer has used it. */
  trialPeriod: BillingPeriod | null;
}

export type PurchaseOutcome =
  { outcome: 'purchased'; status: BillingStatus } | { outcome: 'pending' | 'cancelled' };

export interface Billing {
  /** The store's page for managing and cancelling subscriptions. */
  manageSubscriptionUrl: string;
  /** The store's terms, under which the subscription is sold. */
  termsUrl: string;
  getStatus(): Promise<ServiceResult<BillingStatus>>;
  getProducts(): Promise<ServiceResult<BillingProduct[]>>;
  purchaseProduct(productId: string): Promise<ServiceResult<PurchaseOutcome>>;
  /** The error code is `cancelled` when the buyer closes the store's sign-in prompt. */
  restorePurchases(): Promise<ServiceResult<BillingStatus>>;
}
