import type { Page } from '@playwright/test';
import { createCropDraft } from '../../src/domain/crops/customCrop';
import { expectText, fillField, pressButton, selectTab, type PreviewSetup } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const LONG_NAME = 'Great-grandmother Winifred’s purple-podded climbing pea';
const SAMPLE: PreviewSetup = { sample: 'leeds' };
const SAMPLE_WITH_CUSTOM_CROP: PreviewSetup = {
  ...SAMPLE,
  records: {
    customCrops: [
      { ...createCropDraft({ name: LONG_NAME, scientificName: 'Pisum sativum' }), id: 'own-pea' },
    ],
  },
};

async function openPicker(page: Page) {
  await pressButton(page, /^Kitchen bed/);
  await selectTab(page, 'Plantings');
  await page.getByRole('button', { name: 'Add a planting' }).last().click();
  await page.getByRole('searchbox', { name: 'Search crops' }).waitFor();
}

async function searchCrops(page: Page, text: string) {
  await openPicker(page);
  await page.getByRole('searchbox', { name: 'Search crops' }).fill(text);
}

defineScreenshot('crop-picker-long-text', SAMPLE_WITH_CUSTOM_CROP, openPicker);

defineScreenshot('crop-picker-flowers', SAMPLE, async (page) => {
  await openPicker(page);
  await selectTab(page, 'Flowers');
});

defineScreenshot('crop-picker-search', SAMPLE, (page) => searchCrops(page, 'beans'));

defineScreenshot('crop-picker-empty', SAMPLE, (page) => searchCrops(page, 'Cucamelon'));

defineScreenshot('custom-crop-error', SAMPLE, async (page) => {
  await openPicker(page);
  await pressButton(page, 'Add your own crop');
  await fillField(page, 'Crop name', 'Tomato');
  await pressButton(page, 'Save crop');
  await expectText(page, /already a crop/);
});

defineScreenshot('custom-crop-filled', SAMPLE_WITH_CUSTOM_CROP, async (page) => {
  await openPicker(page);
  await pressButton(page, `Edit ${LONG_NAME}`);
});

defineScreenshot('custom-crop-chosen', SAMPLE, async (page) => {
  await searchCrops(page, 'Cucamelon');
  await pressButton(page, 'Add your own crop');
  await pressButton(page, 'Save crop');
  await page.getByRole('button', { name: 'Crop: Cucamelon' }).waitFor();
});
