import type { Page } from '@playwright/test';
import { openBed } from '../support/lightPages';
import { fillField, pressButton, selectTab } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const setup = { sample: 'leeds' } as const;

async function openFacingStep(page: Page) {
  await pressButton(page, 'Add a bed');
  await fillField(page, 'Name', 'Herb bed');
  await pressButton(page, 'Next');
}

defineScreenshot('bed-editor-size', setup, (page) => pressButton(page, 'Add a bed'));

defineScreenshot('bed-editor-errors', setup, async (page) => {
  await pressButton(page, 'Add a bed');
  await fillField(page, 'Width', '1,5,2');
  await pressButton(page, 'Next');
});

defineScreenshot('bed-editor-facing', setup, async (page) => {
  await openFacingStep(page);
  await page.getByRole('radio', { name: 'Face south-west' }).click();
});

defineScreenshot('bed-editor-shade-empty', setup, async (page) => {
  await openFacingStep(page);
  await pressButton(page, 'Next');
});

defineScreenshot('bed-editor-shade-filled', setup, async (page) => {
  await openFacingStep(page);
  await pressButton(page, 'Next');
  for (const type of ['building', 'wall', 'tree', 'fence']) await pressButton(page, `Add a ${type}`);
});

defineScreenshot('bed-editor-existing', setup, async (page) => {
  await openBed(page, 'Kitchen bed');
  await pressButton(page, 'Edit bed');
  await selectTab(page, 'Shade');
});

defineScreenshot('bed-editor-delete', setup, async (page) => {
  await openBed(page, 'Kitchen bed');
  await pressButton(page, 'Edit bed');
  await pressButton(page, 'Delete bed');
});
