import { createFakeBilling, type FakeBillingScenario } from '../../dev/fakes/fakeBilling';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { SLOW_DELAY_MS } from '../../dev/fakes/fakeMode';
import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildHarvest, buildPlanting, buildTask } from '../../test/recordBuilders';
import { purchaseProduct, refreshBillingStatus, restorePurchases } from './billingActions';
import { loadStoredState } from './loadActions';

async function createContext(scenario: FakeBillingScenario, isPro = false) {
  const billing = createFakeBilling(createFakeClock(new Date('2027-01-10T12:00:00Z')));
  billing.scenario = scenario;
  const context = await createTestContext({
    services: { billing },
    settings: { isPro },
    records: {
      beds: [buildBed()],
      seedLots: [{ id: 'lot', cropId: 'tomato', label: 'Saved 2026', sown: 20, germinated: 17 }],
      plantings: [buildPlanting({ seedLotId: 'lot' })],
      tasks: [buildTask()],
      harvests: [buildHarvest()],
    },
  });
  return { context, billing, getSettings: () => context.store.getState().settings };
}

afterEach(() => jest.useRealTimers());

it.each([
  ['free', { isPro: false, hasBeenPro: false, trialEndsAt: null }],
  ['inTrial', { isPro: true, hasBeenPro: true, trialEndsAt: '2027-01-24T12:00:00.000Z' }],
  ['subscribed', { isPro: true, hasBeenPro: true, trialEndsAt: null }],
] as const)('stores the %s status across a restart', async (scenario, expectedSettings) => {
  const { context, getSettings } = await createContext(scenario);

  await refreshBillingStatus(context);
  await loadStoredState(context);

  expect(getSettings()).toMatchObject(expectedSettings);
});

it.each([
  ['free', 'purchased', true],
  ['purchasePending', 'pending', false],
  ['purchaseCancelled', 'cancelled', false],
] as const)('ends a purchase in the %s scenario as %s', async (scenario, expectedResult, isPro) => {
  const { context, getSettings } = await createContext(scenario);

  expect(await purchaseProduct(context, 'pro_yearly')).toBe(expectedResult);
  expect(getSettings().isPro).toBe(isPro);
});

describe.each(['unreachable', 'refusing'] as const)('when the store is %s', (mode) => {
  it.each([true, false])('leaves isPro at %s', async (isPro) => {
    const { context, billing, getSettings } = await createContext(isPro ? 'lapsed' : 'subscribed', isPro);
    billing.mode = mode;

    await refreshBillingStatus(context);

    expect(await purchaseProduct(context, 'pro_yearly')).toBe('failed');
    expect(await restorePurchases(context)).toBe('failed');
    expect(getSettings().isPro).toBe(isPro);
  });
});

it('leaves isPro unchanged when the status query times out', async () => {
  const { context, billing, getSettings } = await createContext('lapsed', true);
  billing.mode = 'slow';
  jest.useFakeTimers();

  await Promise.all([refreshBillingStatus(context), jest.advanceTimersByTimeAsync(SLOW_DELAY_MS)]);

  expect(getSettings().isPro).toBe(true);
});

it('waits past the service timeout for a purchase', async () => {
  const { context, billing } = await createContext('free');
  billing.mode = 'slow';
  jest.useFakeTimers();

  const purchase = purchaseProduct(context, 'pro_yearly');
  await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS);

  expect(await purchase).toBe('purchased');
});

it('ignores a status that was read before a purchase completed', async () => {
  const { context, billing, getSettings } = await createContext('free');
  const staleResult = await billing.getStatus();
  let deliverStatus = () => {};
  billing.getStatus = () => new Promise((resolve) => (deliverStatus = () => resolve(staleResult)));

  const refresh = refreshBillingStatus(context);
  await purchaseProduct(context, 'pro_yearly');
  deliverStatus();
  await refresh;

  expect(getSettings().isPro).toBe(true);
});

it('grants a purchase when the settings cannot be written', async () => {
  const { context, getSettings } = await createContext('free');
  context.services.settingsStorage.writeText = () => Promise.reject(new Error('ENOSPC'));

  await purchaseProduct(context, 'pro_yearly');

  expect(getSettings().isPro).toBe(true);
});

it('loses no record across a lapse and a restore', async () => {
  const { context, billing, getSettings } = await createContext('lapsed', true);
  const { records } = context.store.getState();

  await refreshBillingStatus(context);
  await loadStoredState(context);
  expect(getSettings()).toMatchObject({ isPro: false, hasBeenPro: true });
  expect(context.store.getState().records).toEqual(records);

  billing.scenario = 'restorable';
  expect(await restorePurchases(context)).toBe('restored');
  await loadStoredState(context);
  expect(getSettings().isPro).toBe(true);
  expect(context.store.getState().records).toEqual(records);
});
