import { createFakeClock } from '../../../dev/fakes/fakeClock';
import type { Spec, StoreProduct } from './specs/NativeStoreBilling';
import { createStoreBilling } from './storeBilling';

const NOW = new Date('2027-01-10T12:00:00Z');
const ENTITLEMENT = {
  purchasedAtMs: Date.parse('2027-01-05T09:00:00Z'),
  trialEndsAtMs: null,
  trialPeriod: null,
};
const YEARLY: StoreProduct = {
  productId: 'pro_yearly',
  displayPrice: '£20',
  period: 'P1Y',
  trialPeriod: 'P2W',
};
const MONTHLY: StoreProduct = {
  productId: 'pro_monthly',
  displayPrice: '£3',
  period: 'P1M',
  trialPeriod: null,
};

function createBilling(overrides: Partial<Spec>) {
  const storeModule: Spec = {
    getProducts: async () => [],
    getEntitlement: async () => null,
    purchaseProduct: async () => 'purchased',
    syncPurchases: async () => true,
    ...overrides,
  };
  return createStoreBilling({ storeModule, platform: 'android', clock: createFakeClock(NOW) });
}

it.each([
  ['no entitlement', null, false, null],
  ['a paid period', ENTITLEMENT, true, null],
  [
    'an App Store trial',
    { ...ENTITLEMENT, trialEndsAtMs: Date.parse('2027-01-19T09:00:00Z') },
    true,
    '2027-01-19T09:00:00.000Z',
  ],
  ['a Google Play trial', { ...ENTITLEMENT, trialPeriod: 'P2W' }, true, '2027-01-19T09:00:00.000Z'],
  [
    'a Google Play trial in two units',
    { ...ENTITLEMENT, trialPeriod: 'P1W3D' },
    true,
    '2027-01-15T09:00:00.000Z',
  ],
  ['a Google Play trial that has become paid', { ...ENTITLEMENT, trialPeriod: 'P3D' }, true, null],
])('reports the status of %s', async (_, entitlement, isPro, trialEndsAt) => {
  const billing = createBilling({ getEntitlement: async () => entitlement });

  expect(await billing.getStatus()).toEqual({ isOk: true, value: { isPro, trialEndsAt } });
});

it('rejects instead of reporting the free tier when the store fails', async () => {
  const billing = createBilling({ getEntitlement: () => Promise.reject(new Error('play_billing_2')) });

  await expect(billing.getStatus()).rejects.toThrow('play_billing_2');
});

it('lists the yearly product first, with parsed periods', async () => {
  const billing = createBilling({ getProducts: async () => [MONTHLY, YEARLY] });

  expect(await billing.getProducts()).toEqual({
    isOk: true,
    value: [
      { ...YEARLY, period: { unit: 'year', count: 1 }, trialPeriod: { unit: 'week', count: 2 } },
      { ...MONTHLY, period: { unit: 'month', count: 1 }, trialPeriod: null },
    ],
  });
});

it('refuses when the store sells none of the products', async () => {
  expect(await createBilling({}).getProducts()).toEqual({ isOk: false, errorCode: 'noProducts' });
});

it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (outcome) => {
  const billing = createBilling({ purchaseProduct: async () => outcome });

  expect(await billing.purchaseProduct('pro_yearly')).toEqual({ isOk: true, value: { outcome } });
});

it('grants the paid tier when the entitlement query fails after a purchase', async () => {
  const billing = createBilling({ getEntitlement: () => Promise.reject(new Error('play_billing_2')) });

  expect(await billing.purchaseProduct('pro_yearly')).toEqual({
    isOk: true,
    value: { outcome: 'purchased', status: { isPro: true, trialEndsAt: null } },
  });
});

it('reports a cancelled sign-in during a restore', async () => {
  const billing = createBilling({ syncPurchases: async () => false });

  expect(await billing.restorePurchases()).toEqual({ isOk: false, errorCode: 'cancelled' });
});
