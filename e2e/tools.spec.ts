import { expect } from '@playwright/test';
import { expectText, fillField, openPreview, pressButton, test } from './support/preview';
import { openTool } from './support/tools';

test('a succession ladder is saved as plantings, and Undo removes them all', async ({ page }) => {
  await openPreview(page, { sample: 'fourSeasons', subscription: 'subscribed' });
  await openTool(page, 'Succession ladder');
  await pressButton(page, 'Pea');
  await fillField(page, 'Sow every', '21');
  await expect(page.getByRole('img', { name: /^Sowing \d+\./ })).toHaveCount(5);

  await pressButton(page, 'Add 5 sowings');

  await expectText(page, '5 sowings added to your calendar');
  // The Tools tab features the most often planted quick crop, which the ladder has changed.
  await expectText(page, /^Pea, every 14 days/);

  await pressButton(page, 'Undo');

  await expectText(page, /^Lettuce, every 14 days/);
});

test('a locked tool opens once the trial starts', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openTool(page, 'Fit check');
  await expectText(page, 'Fit check is part of Pro');

  await pressButton(page, 'Start free trial');

  await expectText(page, 'The tag says');
});
