import type { Page } from '@playwright/test';
import { buildHarvest, buildPlanting, buildTask } from '../../test/recordBuilders';
import { chooseOption, GARDEN_WITH_OWN_DATES, openBedView, openNewPlanting } from '../support/plantings';
import { fillField, pressButton, type PreviewSetup } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const LONG_VARIETY = 'Cœur de bœuf, "rosé", saved from the allotment open day and grown on every year since';

function buildSetup(today: string, variety = 'Sungold', season = 2027): PreviewSetup {
  const getPastDate = (monthDay: string) =>
    `${season}-${monthDay}` <= today ? `${season}-${monthDay}` : null;
  const harvestDates = ['07-26', '08-02', '08-09'].flatMap((monthDay) => getPastDate(monthDay) ?? []);
  const records = {
    gardens: [GARDEN_WITH_OWN_DATES],
    plantings: [buildPlanting({ bedId: 'kitchen-bed', variety, season })],
    tasks: [
      buildTask({
        kind: 'startIndoors',
        plannedDate: `${season}-03-16`,
        actualDate: getPastDate('03-19'),
        notes: 'On the heat mat',
      }),
      buildTask({ plannedDate: `${season}-05-07`, actualDate: getPastDate('05-12') }),
      buildTask({ kind: 'lastSow', plannedDate: `${season}-06-23` }),
      buildTask({ kind: 'harvestStart', plannedDate: `${season}-07-31`, actualDate: getPastDate('07-26') }),
    ],
    harvests: harvestDates.map((date, index) => buildHarvest({ date, quantity: 0.6 * (index + 1) })),
  };
  return { sample: 'leeds', today, records };
}

async function openTomato(page: Page) {
  await openBedView(page, 'Plantings');
  await pressButton(page, /^Tomato, /);
}

async function openEditor(page: Page, cropName = 'Tomato') {
  await openBedView(page, 'Plantings');
  await openNewPlanting(page, cropName);
}

defineScreenshot('planting-planned', buildSetup('2027-05-09'), openTomato);
defineScreenshot('planting-task-tile', buildSetup('2027-05-09'), async (page) => {
  await pressButton(page, /^Kitchen bed/);
  await page
    .getByRole('checkbox', { name: /^Transplant/ })
    .evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
});
defineScreenshot('planting-missed', { ...buildSetup('2027-03-01'), today: '2027-07-10' }, openTomato);
defineScreenshot('planting-harvested', buildSetup('2027-08-10'), openTomato);
defineScreenshot('planting-long-text', buildSetup('2027-05-09', LONG_VARIETY), openTomato);
defineScreenshot('planting-task-options', buildSetup('2027-05-09'), async (page) => {
  await openTomato(page);
  await pressButton(page, /^Options for Transplant/);
});
defineScreenshot('planting-task-superseded', buildSetup('2027-05-09'), async (page) => {
  await openTomato(page);
  await pressButton(page, /^Options for Transplant/);
  await pressButton(page, 'Skip this task');
  await pressButton(page, /^Options for First harvest/);
});
defineScreenshot('planting-harvest-error', buildSetup('2027-08-10'), async (page) => {
  await openTomato(page);
  await pressButton(page, 'Log a harvest');
  await fillField(page, 'Quantity', '1,5,2');
  await pressButton(page, 'Save');
});

defineScreenshot('planting-editor-empty', buildSetup('2027-03-01'), async (page) => {
  await openBedView(page, 'Plantings');
  await pressButton(page, 'Add a planting');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
});
defineScreenshot('planting-editor-error', buildSetup('2027-03-01'), async (page) => {
  await openEditor(page);
  await fillField(page, 'Days to maturity', '0');
  await pressButton(page, 'Save');
});
defineScreenshot('planting-editor-filled', buildSetup('2027-03-01'), openEditor);
defineScreenshot('planting-editor-late', buildSetup('2027-05-15'), async (page) => {
  await openEditor(page);
  await chooseOption(page, 'From seed');
});
defineScreenshot('planting-editor-climate-limit', buildSetup('2027-04-01'), (page) =>
  openEditor(page, 'Watermelon'),
);
defineScreenshot('planting-editor-overwintered', buildSetup('2027-10-28'), (page) =>
  openEditor(page, 'Garlic'),
);
defineScreenshot(
  'planting-editor-paid',
  { ...buildSetup('2027-03-01', 'Sungold', 2026), subscription: 'subscribed' },
  async (page) => {
    await openEditor(page);
    await fillField(page, 'Variety', 'Sungold');
  },
);
defineScreenshot('planting-editor-already-sown', buildSetup('2027-03-01'), async (page) => {
  await openEditor(page);
  await chooseOption(page, 'Already sown');
});
defineScreenshot('planting-reminder-prompt', { sample: 'leeds', reminders: 'refusing' }, async (page) => {
  await openEditor(page);
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor();
});
