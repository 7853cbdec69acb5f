import { expect, type Page } from '@playwright/test';
import { buildGarden } from '../test/recordBuilders';
import { openFrost, openZoneCard } from './support/climatePages';
import { expectText, openPreview, pickDate, pressButton, setPreviewOptions, test } from './support/preview';

function getSpringRange(page: Page) {
  return page.getByRole('img', { name: /^Last spring frost/ });
}

async function logFrost(page: Page, date: string) {
  await pressButton(page, 'Log a frost');
  await pickDate(page, 'Date of the frost', date);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 4: Frost shows the spring even-money date and a later safe date', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openFrost(page);

  await expect(getSpringRange(page)).toHaveAccessibleName(/even money \d+ April, safe \d+ May$/);
});

test('acceptance check 5: three logged springs give their median, also after a reload', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openFrost(page);

  for (const date of ['2024-04-12', '2025-05-09', '2026-05-02']) {
    await logFrost(page, date);
  }
  await page.reload();
  await openFrost(page);

  await expect(getSpringRange(page)).toHaveAccessibleName(/even money 2 May,/);
});

test('a failed fetch offers a retry, which fills the zone card', async ({ page }) => {
  await openPreview(page, {
    records: { gardens: [buildGarden({ climateFetchedAt: null })] },
    climate: 'unreachable',
  });
  await openZoneCard(page);
  await pressButton(page, 'Fetch climate data');
  await expectText(page, 'Needs a connection');

  await setPreviewOptions(page, { climate: 'bundled' });
  await pressButton(page, 'Try again');

  await expectText(page, 'Winter minimum');
});

test('the light tile leads to the beds', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openZoneCard(page);

  await pressButton(page, /^Light per bed/);

  await expectText(page, 'Kitchen bed');
});
