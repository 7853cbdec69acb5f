import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeBilling, type FakeBillingScenario } from '../../../../dev/fakes/fakeBilling';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import type { FakeMode } from '../../../../dev/fakes/fakeMode';
import { pressButton, pressControl, renderPage } from '../../../../test/renderApp';
import type { Settings } from '../../../domain/settings/settings';
import { SERVICE_TIMEOUT_MS } from '../../../services/serviceResult';

interface PaywallOptions {
  scenario?: FakeBillingScenario;
  mode?: FakeMode;
  settings?: Partial<Settings>;
}

async function renderPaywall({ scenario = 'free', mode, settings }: PaywallOptions = {}) {
  const billing = createFakeBilling(createFakeClock(new Date('2027-03-01T07:00')), mode);
  billing.scenario = scenario;
  const { store } = await renderPage('Paywall', undefined, { services: { billing }, settings });
  return { billing, getIsPro: () => store.getState().settings.isPro };
}

it("shows the store's price, the trial length and the renewal terms", async () => {
  await renderPaywall();

  expect(screen.getByText('14 days free, then £19.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  expect(screen.getByText(/renews automatically unless you cancel/)).toBeOnTheScreen();
  expect(screen.getByText('The free plan has 10 a month.')).toBeOnTheScreen();
});

it('shows progress and no price while the store is slow, then a retry after the timeout', async () => {
  await renderPaywall({ mode: 'slow' });
  expect(screen.getByText('Asking the store for prices')).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it.each(['unreachable', 'refusing'] as const)(
  'loads the plans on a retry after the store was %s',
  async (mode) => {
    const { billing } = await renderPaywall({ mode });
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    billing.mode = 'working';
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  },
);

it('buys the selected plan and shows when the trial ends', async () => {
  const { billing } = await renderPaywall();

  await pressControl('radio', /^Monthly/);
  await pressButton('Start free trial');

  expect(await screen.findByText('Free trial until 15 March')).toBeOnTheScreen();
  expect(screen.getByText('14 days left')).toBeOnTheScreen();
  expect(billing.purchasedProductIds).toEqual(['pro_monthly']);
});

it('grants a pending purchase only once the store confirms it', async () => {
  const { billing, getIsPro } = await renderPaywall({ scenario: 'purchasePending' });

  await pressButton('Start free trial');
  await pressButton('Check again');
  expect(screen.getByText('The store has not confirmed it yet.')).toBeOnTheScreen();
  expect(getIsPro()).toBe(false);

  billing.scenario = 'subscribed';
  await pressButton('Check again');
  expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
});

it('keeps the plans on offer after a cancelled purchase', async () => {
  await renderPaywall({ scenario: 'purchaseCancelled' });

  await pressButton('Start free trial');

  expect(screen.getByText('Purchase cancelled. You have not been charged.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

it('reports a purchase that fails', async () => {
  const { billing, getIsPro } = await renderPaywall();
  billing.mode = 'unreachable';

  await pressButton('Start free trial');

  expect(screen.getByText(/did not confirm the purchase/)).toBeOnTheScreen();
  expect(getIsPro()).toBe(false);
});

it("links a subscriber to the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { billing } = await renderPaywall({ scenario: 'subscribed', settings: { isPro: true } });

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(billing.manageSubscriptionUrl);
});

it('shows no trial whose stored end date has passed', async () => {
  await renderPaywall({ settings: { isPro: true, trialEndsAt: '2027-02-20T12:00:00.000Z' } });

  expect(screen.queryByText(/Free trial until/)).toBeNull();
});

it('says when the free identifications return once they are used', async () => {
  await renderPaywall({ settings: { idMonth: '2027-03', idCount: 10 } });

  expect(screen.getByText(/They start again on 1 April/)).toBeOnTheScreen();
});

it('offers no second trial after a lapse', async () => {
  await renderPaywall({ scenario: 'lapsed', settings: { hasBeenPro: true } });

  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

it.each([
  ['restorable', 'Your subscription is back.', true],
  ['free', 'This store account has no active subscription.', false],
] as const)('reports the result of a restore in the %s scenario', async (scenario, message, isPro) => {
  const { getIsPro } = await renderPaywall({ scenario });

  await pressButton('Restore purchases');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getIsPro()).toBe(isPro);
});
