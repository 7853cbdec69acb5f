import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { expectText, openPreview, pressButton, selectTab, test } from './support/preview';
import { chooseBackup, downloadFile, openRecordsPage } from './support/records';

test('acceptance check 10: the free plan exports tasks, plantings, harvests and frosts', async ({ page }) => {
  await openPreview(page, { sample: 'fourSeasons', subscription: 'free' });
  await pressButton(page, 'Settings');

  const rows = parse(await downloadFile(page, /^Export CSV/), { bom: true, columns: true });

  const storedCounts = await page.evaluate(() =>
    Promise.all(
      ['tasks', 'plantings', 'harvests', 'frostLogs'].map(
        async (table) =>
          (await window.preview.services.database.selectRows(`SELECT id FROM ${table}`)).length,
      ),
    ),
  );
  const exportedCounts = ['task', 'planting', 'harvest', 'frost_log'].map(
    (type) => rows.filter((row) => row.record_type === type).length,
  );
  expect(exportedCounts).toEqual(storedCounts);
  expect(rows).toContainEqual(
    expect.objectContaining({
      planned_date: expect.stringMatching(/^2026-/),
      actual_date: expect.stringMatching(/^2026-/),
    }),
  );
});

test('a backup brings the garden and its photos back after all data is deleted', async ({ page }) => {
  await openPreview(page, { sample: 'fourSeasons' });
  await openRecordsPage(page);
  const backup = await downloadFile(page, 'Save a backup');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');

  await pressButton(page, 'Restore a backup');
  await chooseBackup(page, backup);
  await pressButton(page, 'Restore');
  await expectText(page, 'Kitchen bed');
  await page.reload();

  await selectTab(page, 'Journal');
  const photo = page
    .getByRole('button', { name: /^Note, Seedlings/ })
    .locator('img')
    .first();
  await expect(photo).toHaveJSProperty('naturalWidth', 960);
});
