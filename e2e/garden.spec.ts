import { expect } from '@playwright/test';
import { buildBed, buildClimateSummary, buildGarden } from '../test/recordBuilders';
import { expectText, openPreview, pressButton, selectTab, test } from './support/preview';

test('acceptance check 1: a new garden shows "Add your first bed" and no beds', async ({ page }) => {
  await openPreview(page, { records: { gardens: [buildGarden()] } });

  await expectText(page, 'Add your first bed');
  await expect(page.getByRole('button', { name: /over the year/ })).toHaveCount(0);
});

test('acceptance check 6: the last safe sow for a tomato is 8 June', async ({ page }) => {
  const summary = buildClimateSummary({ firstAutumnMedian: '10-10', firstAutumnSafe: '09-26' });
  await openPreview(page, {
    records: { gardens: [buildGarden()], climateSummaries: [summary], beds: [buildBed()] },
  });

  await pressButton(page, /^Kitchen bed/);
  await pressButton(page, 'See all');

  await expect(page.getByRole('img', { name: /^Tomato: .*Last safe sow 8 June$/ })).toBeVisible();
});

test('fetching climate data on a bed fills "Grows well here"', async ({ page }) => {
  await openPreview(page, { records: { gardens: [buildGarden()], beds: [buildBed()] } });

  await pressButton(page, /^Kitchen bed/);
  await pressButton(page, 'Fetch climate data');

  await expect(page.getByRole('button', { name: 'Add Tomato' })).toBeVisible();
});

test('a crop added from Sow now appears in its bed', async ({ page }) => {
  const records = { gardens: [buildGarden()], climateSummaries: [buildClimateSummary()], beds: [buildBed()] };
  await openPreview(page, { today: '2027-03-20', records });

  await pressButton(page, /^Sow now/);
  await pressButton(page, 'Add Tomato');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, /^Kitchen bed, .*1 planting$/);
  await selectTab(page, 'Plantings');

  await expect(page.getByRole('button', { name: /^Tomato, 2027/ })).toBeVisible();
});
