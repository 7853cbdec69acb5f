import { expectText, openPreview, pressButton, setPreviewOptions, test } from './support/preview';

test('a trial starts, survives an unreachable store, lapses and is restored', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Sowlight Pro/);

  await pressButton(page, 'Start free trial');
  await expectText(page, 'Free trial until 29 April');

  await setPreviewOptions(page, { billing: 'unreachable', subscription: 'lapsed' });
  await expectText(page, '14 days left');

  await setPreviewOptions(page, { billing: 'working' });
  await expectText(page, 'Everything you recorded is still here');

  await setPreviewOptions(page, { subscription: 'restorable' });
  await pressButton(page, 'Restore purchases');
  await expectText(page, 'You have Sowlight Pro');
});
