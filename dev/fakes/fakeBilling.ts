import { addDays } from 'date-fns/addDays';
import type { Billing, BillingProduct, BillingStatus, PurchaseOutcome } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import { respondInMode, type FakeControls, type FakeMode } from './fakeMode';

export const FAKE_BILLING_SCENARIOS = [
  /** Never subscribed. A purchase starts the trial. */
  'free',
  /** Never subscribed. A purchase waits for approval or payment. */
  'purchasePending',
  /** Never subscribed. The buyer closes the purchase sheet. */
  'purchaseCancelled',
  /** Subscribed on another phone. The status is free until a restore. */
  'restorable',
  'inTrial',
  'subscribed',
  /** The subscription has ended and the trial is used. A purchase subscribes at once. */
  'lapsed',
] as const;
export type FakeBillingScenario = (typeof FAKE_BILLING_SCENARIOS)[number];

export interface FakeBilling extends Billing, FakeControls {
  /** The state of the store account. A purchase or restore changes it. */
  scenario: FakeBillingScenario;
  purchasedProductIds: string[];
}

const TRIAL_DAY_COUNT = 14;

const PRODUCTS: Omit<BillingProduct, 'trialPeriod'>[] = [
  { productId: 'pro_yearly', displayPrice: '£19.99', period: { unit: 'year', count: 1 } },
  { productId: 'pro_monthly', displayPrice: '£2.99', period: { unit: 'month', count: 1 } },
];

export function createFakeBilling(clock: Clock, mode: FakeMode = 'working'): FakeBilling {
  let trialEndsAt: string | undefined;

  function readStatus(): BillingStatus {
    if (billing.scenario !== 'inTrial') {
      return { isPro: billing.scenario === 'subscribed', trialEndsAt: null };
    }
    trialEndsAt ??= addDays(clock.getNow(), TRIAL_DAY_COUNT).toISOString();
    return { isPro: true, trialEndsAt };
  }

  function listProducts(): BillingProduct[] {
    const trialPeriod = { unit: 'day', count: TRIAL_DAY_COUNT } as const;
    return PRODUCTS.map((product) => ({
      ...product,
      trialPeriod: billing.scenario === 'lapsed' ? null : trialPeriod,
    }));
  }

  function completePurchase(productId: string): PurchaseOutcome {
    if (billing.scenario === 'purchasePending') {
      return { outcome: 'pending' };
    }
    if (billing.scenario === 'purchaseCancelled') {
      return { outcome: 'cancelled' };
    }
    billing.purchasedProductIds.push(productId);
    billing.scenario = billing.scenario === 'free' ? 'inTrial' : 'subscribed';
    return { outcome: 'purchased', status: readStatus() };
  }

  function completeRestore(): BillingStatus {
    if (billing.scenario === 'restorable') {
      billing.scenario = 'subscribed';
    }
    return readStatus();
  }

  const billing: FakeBilling = {
    mode,
    scenario: 'free',
    purchasedProductIds: [],
    manageSubscriptionUrl: 'about:blank#subscriptions',
    termsUrl: 'about:blank#terms',
    getStatus: () => respondInMode(billing.mode, readStatus),
    getProducts: () => respondInMode(billing.mode, listProducts),
    purchaseProduct: (productId) => respondInMode(billing.mode, () => completePurchase(productId)),
    restorePurchases: () => respondInMode(billing.mode, completeRestore),
  };
  return billing;
}
