import type { Page } from '@playwright/test';
import { expectText, pressButton, setPreviewOptions, type PreviewSetup } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

function definePaywallScreenshot(
  state: string,
  setup: PreviewSetup,
  expectedText: string,
  reachState?: (page: Page) => Promise<void>,
) {
  defineScreenshot(`paywall-${state}`, { sample: 'leeds', ...setup }, async (page) => {
    await pressButton(page, 'Settings');
    await pressButton(page, /^Sowlight Pro/);
    await reachState?.(page);
    await expectText(page, expectedText);
  });
}

const startTrial = (page: Page) => pressButton(page, 'Start free trial');

definePaywallScreenshot('offer', {}, 'Start free trial');
definePaywallScreenshot('allowance-used', { settings: { idMonth: '2027-04', idCount: 10 } }, 'Renews until');
definePaywallScreenshot('loading', { billing: 'slow' }, 'Asking the store');
definePaywallScreenshot('unreachable', { billing: 'unreachable' }, 'Needs a connection');
definePaywallScreenshot('pending', { subscription: 'purchasePending' }, 'Waiting for approval', startTrial);
definePaywallScreenshot('cancelled', { subscription: 'purchaseCancelled' }, 'Purchase cancelled', startTrial);
definePaywallScreenshot('failed', {}, 'did not confirm', async (page) => {
  await expectText(page, 'Start free trial');
  await setPreviewOptions(page, { billing: 'unreachable' });
  await startTrial(page);
});
definePaywallScreenshot('trial', { subscription: 'inTrial' }, '14 days left');
definePaywallScreenshot('subscribed', { subscription: 'subscribed' }, 'Manage subscription');
definePaywallScreenshot('lapsed', { subscription: 'lapsed', settings: { hasBeenPro: true } }, 'Renews until');
