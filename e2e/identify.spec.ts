import { expect, type Page } from '@playwright/test';
import { submitPhoto } from './support/identify';
import {
  expectText,
  openPreview,
  pressButton,
  selectTab,
  setPreviewOptions,
  test,
  type PreviewSetup,
} from './support/preview';

test('acceptance check 7: at idCount 10, tapping Identify opens the paywall', async ({ page }) => {
  await openPreview(page, { sample: 'leeds', settings: { idMonth: '2027-04', idCount: 10 } });
  await selectTab(page, 'Identify');
  await expectText(page, '0 of 10 left this month');

  await pressButton(page, 'Identify with camera');

  await expect(page.getByRole('heading', { name: 'Sowlight Pro' })).toBeVisible();
});

test('acceptance check 8: a genus reply shows the genus, no percentage and no variety', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await selectTab(page, 'Identify');

  for (const [reply, genus] of [
    ['genus', 'Allium'],
    ['variety', 'Rosa'],
    ['percentage', 'Salvia'],
  ] as const) {
    await setPreviewOptions(page, { reply });
    await submitPhoto(page);

    await expectText(page, /^Genus$/);
    await expectText(page, new RegExp(`^${genus}$`));
    await expect(page.getByText(/%|Peace|cultivar/).filter({ visible: true })).toHaveCount(0);
    await pressButton(page, 'Back');
  }
});

test('acceptance check 11: offline, "Needs a connection" is shown and idCount is unchanged', async ({
  page,
}) => {
  await openPreview(page, {
    sample: 'leeds',
    identifier: 'unreachable',
    settings: { idMonth: '2027-04', idCount: 4 },
  });
  await selectTab(page, 'Identify');

  await submitPhoto(page, 'Identify with camera');

  await expectText(page, 'Needs a connection');
  await pressButton(page, 'Cancel');
  await expectText(page, '6 of 10 left this month');
});

test.describe('Add as planting', () => {
  async function addAsPlanting(page: Page, reply: PreviewSetup['reply']) {
    await openPreview(page, { sample: 'leeds', reply });
    await selectTab(page, 'Identify');
    await submitPhoto(page);
    await pressButton(page, 'Add as planting');
  }

  test('opens the editor with the crop of a species', async ({ page }) => {
    await addAsPlanting(page, 'species');

    await expect(page.getByRole('button', { name: 'Crop: Tomato' })).toBeVisible();
  });

  test('offers a choice among the crops of a genus', async ({ page }) => {
    await addAsPlanting(page, 'genus');

    await expectText(page, /^Garlic$/);
    await expectText(page, /^Leek$/);
    await expect(page.getByText('Tomato', { exact: true }).filter({ visible: true })).toHaveCount(0);
  });

  test('fills in a custom crop when no crop matches', async ({ page }) => {
    await addAsPlanting(page, 'variety');

    await expect(page.getByRole('textbox', { name: 'Crop name' })).toHaveValue('Rose');
  });
});
