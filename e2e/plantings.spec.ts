import { expect, type Page } from '@playwright/test';
import { GARDEN_WITH_OWN_DATES, openBedView, openNewPlanting } from './support/plantings';
import {
  expectText,
  fillField,
  openPreview,
  pickDate,
  pressButton,
  selectTab,
  setPreviewOptions,
  test,
  type PreviewSetup,
} from './support/preview';

async function openPlantings(page: Page, setup: PreviewSetup) {
  await openPreview(page, { sample: 'leeds', records: { gardens: [GARDEN_WITH_OWN_DATES] }, ...setup });
  await openBedView(page, 'Plantings');
}

function findTask(page: Page, name: RegExp) {
  return page.getByRole('checkbox', { name });
}

test('a tomato goes from a February plan past the first frost and into the next season', async ({ page }) => {
  await openPlantings(page, { today: '2027-02-01' });
  await openNewPlanting(page, 'Tomato');
  await fillField(page, 'Variety', 'Sungold');
  await pressButton(page, 'Save');
  await pressButton(page, /^Tomato, Sungold · 2027, Start indoors, 16 Mar/);

  await setPreviewOptions(page, { today: '2027-03-19' });
  await findTask(page, /^Start indoors.*3 days late/).click();
  await expectText(page, 'Planned 7 May');

  await setPreviewOptions(page, { today: '2027-05-12' });
  await pressButton(page, /^Options for Transplant/);
  await pickDate(page, 'Done on', '2027-05-10');
  await expectText(page, 'Planned 29 July');
  await expect(findTask(page, /^Last safe sow/)).toHaveCount(0);

  for (const [today, quantity] of [
    ['2027-08-02', '1,5'],
    ['2027-08-20', '2'],
  ]) {
    await setPreviewOptions(page, { today });
    await pressButton(page, 'Log a harvest');
    await fillField(page, 'Quantity', quantity);
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expectText(page, '3.5 kg');
  await expect(findTask(page, /^First harvest.*Done 2 Aug/)).toBeChecked();

  await setPreviewOptions(page, { today: '2027-10-28' });
  await pressButton(page, /^Finish planting/);
  await pressButton(page, 'Back');
  await expectText(page, 'Nothing planted yet');

  await pressButton(page, 'Back');
  await pressButton(page, /^Zone card/);
  await pressButton(page, /^Frost dates/);
  await pressButton(page, 'Log a frost');
  await pressButton(page, 'Save');
  await expectText(page, '1 of 3 autumns');

  await setPreviewOptions(page, { today: '2028-02-01' });
  await selectTab(page, 'Garden');
  await openBedView(page, 'History');
  await pressButton(page, /^Repeat Tomato/);
  await pressButton(page, 'Save');
  await selectTab(page, 'Plantings');
  await expect(
    page.getByRole('button', { name: 'Tomato, Sungold · 2028, Start indoors, 16 Mar' }),
  ).toBeVisible();
});

test('tomatoes added on 10 June start as bought plants and are transplanted today', async ({ page }) => {
  await openPlantings(page, { today: '2027-06-10' });

  await openNewPlanting(page, 'Tomato');
  await expectText(page, 'too late to raise it from seed');
  await pressButton(page, 'Save');

  await pressButton(page, 'Tomato, 2027, Transplant, Today');
  await expectText(page, 'Planned 29 August');
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a task rescheduled to 10 May shows 10 May', async ({ page }) => {
    await openPlantings(page, { today: '2027-04-01' });
    await openNewPlanting(page, 'Carrot');
    await pressButton(page, 'Save');
    await pressButton(page, /^Carrot, 2027/);

    await pressButton(page, /^Options for Sow outside/);
    await pickDate(page, 'Reschedule to', '2027-05-10');

    await expectText(page, 'Planned 10 May');
  });
});

test('closing the editor with a typed variety asks first', async ({ page }) => {
  await openPlantings(page, {});
  await openNewPlanting(page, 'Pea');
  await fillField(page, 'Variety', 'Alderman');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Variety' })).toHaveValue('Alderman');
});

test('the editor keeps its contents while Seed lots is open', async ({ page }) => {
  await openPlantings(page, { subscription: 'subscribed' });
  await openNewPlanting(page, 'Pea');
  await fillField(page, 'Variety', 'Alderman');

  await pressButton(page, /^Seed lot:/);
  await expectText(page, 'No seed lots yet');
  await pressButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Variety' })).toHaveValue('Alderman');
});
