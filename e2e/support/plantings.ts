import type { Page } from '@playwright/test';
import { buildGarden } from '../../test/recordBuilders';
import { pressButton, selectTab } from './preview';

/** Replaces the sample's garden, so that dates do not depend on the climate table. The safe date is 4 May. */
export const GARDEN_WITH_OWN_DATES = buildGarden({
  name: 'Leeds, England',
  lat: 53.8,
  lon: -1.55,
  ownSpringMedian: '04-20',
  ownAutumnMedian: '10-25',
});

export async function openBedView(page: Page, viewName: 'Plantings' | 'History') {
  await pressButton(page, /^Kitchen bed/);
  await selectTab(page, viewName);
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

/** Starts on a bed's Plantings view. */
export async function openNewPlanting(page: Page, cropName: string) {
  await pressButton(page, 'Add a planting');
  await page.getByRole('searchbox', { name: 'Search crops' }).fill(cropName);
  await chooseOption(page, new RegExp(`^${cropName}`));
}
