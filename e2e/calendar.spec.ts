import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { buildPlanting, buildTask } from '../test/recordBuilders';
import { openBed } from './support/lightPages';
import { expectText, openPreview, pressButton, selectTab, setPreviewOptions, test } from './support/preview';
import { downloadFile } from './support/records';

function buildDueRecords(cropIds: string[], plannedDate = '2027-04-15') {
  return {
    plantings: cropIds.map((cropId) => buildPlanting({ id: cropId, cropId, bedId: 'kitchen-bed' })),
    tasks: cropIds.map((cropId) => buildTask({ plantingId: cropId, plannedDate })),
  };
}

test('acceptance check 9: three tasks due today give one notification at 08:00', async ({ page }) => {
  const records = buildDueRecords(['lettuce', 'onion', 'kale']);
  await openPreview(page, { sample: 'leeds', today: '2027-04-15', records, settings: { reminderHour: 8 } });
  await page.waitForFunction(
    () => window.preview.services.reminderScheduler.getPendingNotifications().length > 0,
  );

  await setPreviewOptions(page, { today: '2027-04-16' });

  const delivered = await page.evaluate(() =>
    window.preview.services.reminderScheduler
      .getDeliveredNotifications()
      .map(({ date, fireAt, lines }) => ({ date, hour: fireAt.getHours(), lines: [...lines].sort() })),
  );
  expect(delivered).toEqual([
    {
      date: '2027-04-15',
      hour: 8,
      lines: ['Kale', 'Lettuce', 'Onion'].map((crop) => `Transplant: ${crop} (Kitchen bed)`),
    },
  ]);
});

test('acceptance check 12: deleting a bed with two plantings removes its tasks from Calendar', async ({
  page,
}) => {
  await openPreview(page, { sample: 'leeds', records: buildDueRecords(['lettuce', 'onion']) });
  await selectTab(page, 'Calendar');
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await selectTab(page, 'Garden');
  await openBed(page, 'Kitchen bed');
  await pressButton(page, /^Edit/);
  await pressButton(page, 'Delete bed');
  await expectText(page, '2 plantings, 2 tasks and 0 harvests');
  await pressButton(page, 'Delete');

  await selectTab(page, 'Calendar');
  await expectText(page, 'Plan your first sowing');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

for (const timezoneId of ['America/Chicago', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('10 May in the month grid is shown and exported as 10 May', async ({ page }) => {
      const records = buildDueRecords(['tomato'], '2027-05-10');
      await openPreview(page, { sample: 'minneapolis', today: '2027-05-03', records });
      await selectTab(page, 'Calendar');

      await page.getByRole('radio', { name: '10 May 2027, 1 task' }).click();

      await expect(page.getByRole('radio', { name: /^10 May 2027/ })).toBeChecked();
      await expectText(page, 'Monday 10 May');
      await pressButton(page, 'Settings');
      const rows = parse(await downloadFile(page, /^Export CSV/), { bom: true, columns: true });
      expect(rows).toContainEqual(
        expect.objectContaining({ record_type: 'task', planned_date: '2027-05-10' }),
      );
    });
  });
}
