import { expect } from '@playwright/test';
import { chooseTown } from './support/location';
import {
  expectText,
  fillField,
  openPreview,
  pressButton,
  selectTab,
  setPreviewOptions,
  test,
} from './support/preview';

test('a typed town leads to a bed, a sowing and a journal entry, which survive a reload', async ({
  page,
}) => {
  await openPreview(page, { today: '2027-02-01' });
  await pressButton(page, 'Find my garden');
  await chooseTown(page, ' LEEDS ', 'Leeds, England, United Kingdom');
  await pressButton(page, 'Start my garden');

  await pressButton(page, 'Add a bed');
  await fillField(page, 'Name', 'Top bed');
  await fillField(page, 'Width', '3,5');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Add a fence');
  await pressButton(page, 'Save bed');
  await expectText(page, '3.5 × 1.2 m');

  await pressButton(page, 'Add Tomato');
  await pressButton(page, 'Save');
  await selectTab(page, 'Calendar');
  await setPreviewOptions(page, { today: '2027-04-05' });
  await page.getByRole('checkbox', { name: /^Start indoors: Tomato.*days late/ }).click();
  await expect(page.getByRole('checkbox', { name: /^Start indoors: Tomato/ })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Top bed, Full sun.*1 planting/ })).toBeVisible();
  await selectTab(page, 'Journal');
  await expect(page.getByRole('button', { name: 'Tomato, Top bed, Started indoors' })).toBeVisible();
});

test('the developer panel loads a sample into the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 920 });
  await page.goto('/');

  await pressButton(page, 'melbourne');

  await expect(page.frameLocator('iframe').getByText('Melbourne, Victoria')).toBeVisible();
});
