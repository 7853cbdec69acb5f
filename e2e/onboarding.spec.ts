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

test('a typed town becomes the garden, with its units, and survives a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Find my garden');
  await chooseTown(page, 'portland me', 'Portland, Maine, United States');
  await pressButton(page, 'Start my garden');
  await page.getByRole('tab', { name: 'Garden' }).waitFor();

  await page.reload();
  await pressButton(page, 'Settings');

  await expectText(page, 'Portland, Maine');
  await expect(page.getByRole('radio', { name: 'Feet, °F' })).toBeChecked();
});

test('pasted coordinates set the location while the search is unreachable', async ({ page }) => {
  await openPreview(page, { places: 'unreachable' });
  await pressButton(page, 'Find my garden');
  await page.getByRole('searchbox').fill('Leeds');
  await expectText(page, 'Needs a connection');

  await selectTab(page, 'Coordinates');
  await fillField(page, 'Latitude', '53°48′N 1°33′W');
  await pressButton(page, 'Use these coordinates');
  await pressButton(page, 'Start my garden');
  await pressButton(page, 'Settings');

  await expectText(page, '53.80° N, 1.55° W');
});

test('a failed climate lookup succeeds on retry', async ({ page }) => {
  await openPreview(page, { climate: 'refusing' });
  await pressButton(page, 'Find my garden');
  await chooseTown(page, 'leeds', 'Leeds, England, United Kingdom');
  await pressButton(page, 'Start my garden');
  await expectText(page, 'Needs a connection');

  await setPreviewOptions(page, { climate: 'bundled' });
  await pressButton(page, 'Try again');

  await expect(page.getByRole('tab', { name: 'Garden' })).toBeVisible();
});

test('the garden moves to another town from Settings', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Garden location/);
  await chooseTown(page, 'München', 'Munich, Bavaria, Germany');
  await pressButton(page, 'Move my garden');

  await expectText(page, 'Your garden is now at Munich, Bavaria.');
  await expect(page.getByRole('button', { name: 'Garden location, Munich, Bavaria' })).toBeVisible();
});

test('a fresh install offers to restore a backup', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Restore a backup');

  await expect(page.getByRole('heading', { name: /Restore/ }).first()).toBeVisible();
});
