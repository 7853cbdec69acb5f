import type { Page } from '@playwright/test';
import {
  buildBed,
  buildClimateSummary,
  buildGarden,
  buildPlanting,
  buildTask,
} from '../../test/recordBuilders';
import { LONG_NAME } from '../support/longText';
import { pressButton, selectTab } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const plantings = [
  buildPlanting({ id: 'tomato-2027', bedId: 'kitchen-bed', variety: 'Sungold' }),
  buildPlanting({ id: 'pea-2027', bedId: 'kitchen-bed', cropId: 'pea' }),
  buildPlanting({
    id: 'leek-2026',
    bedId: 'kitchen-bed',
    cropId: 'leek',
    season: 2026,
    finishedDate: '2026-12-01',
  }),
  buildPlanting({
    id: 'potato-2025',
    bedId: 'kitchen-bed',
    cropId: 'potato',
    season: 2025,
    finishedDate: '2025-09-01',
  }),
];
const tasks = [
  buildTask({ plantingId: 'tomato-2027', kind: 'startIndoors', plannedDate: '2027-04-12' }),
  buildTask({ plantingId: 'pea-2027', kind: 'directSow', plannedDate: '2027-04-15' }),
];
const plantedGarden = { sample: 'leeds', records: { plantings, tasks } } as const;
const gardenWithoutClimate = { records: { gardens: [buildGarden()], beds: [buildBed()] } };
const gardenWithLongNames = {
  records: {
    gardens: [buildGarden({ name: LONG_NAME })],
    climateSummaries: [buildClimateSummary()],
    beds: [buildBed({ name: LONG_NAME })],
  },
};

function openBed(page: Page, bedName = 'Kitchen bed') {
  return pressButton(page, new RegExp(`^${bedName}`));
}

async function openCrops(page: Page) {
  await openBed(page);
  await pressButton(page, 'See all');
}

async function searchCrops(page: Page, text: string) {
  await openCrops(page);
  await page.getByRole('searchbox').fill(text);
}

async function openCrop(page: Page, cropName: string) {
  await searchCrops(page, cropName);
  await pressButton(page, new RegExp(`^${cropName}, `));
}

function openSowNow(page: Page) {
  return pressButton(page, /^Sow now/);
}

defineScreenshot('garden-empty', { records: { gardens: [buildGarden()] } });
defineScreenshot('garden-filled', plantedGarden);
defineScreenshot('garden-south', { sample: 'melbourne' });
defineScreenshot('garden-long-text', gardenWithLongNames);

defineScreenshot('bed-light', plantedGarden, openBed);
defineScreenshot('bed-long-text', gardenWithLongNames, (page) => openBed(page, LONG_NAME));
defineScreenshot('bed-no-climate', gardenWithoutClimate, openBed);
for (const segment of ['Plantings', 'History']) {
  const openSegment = async (page: Page) => {
    await openBed(page);
    await selectTab(page, segment);
  };
  defineScreenshot(`bed-${segment.toLowerCase()}`, plantedGarden, openSegment);
  defineScreenshot(`bed-${segment.toLowerCase()}-empty`, gardenWithoutClimate, openSegment);
}

defineScreenshot('bed-crops-suited', { sample: 'leeds' }, openCrops);
defineScreenshot('bed-crops-unsuited', { sample: 'singapore' }, async (page) => {
  await openCrops(page);
  await page.getByRole('tab', { name: /^Unsuited/ }).click();
});
defineScreenshot('bed-crops-search', { sample: 'phoenix' }, (page) => searchCrops(page, 'bean'));
defineScreenshot('bed-crops-no-match', { sample: 'leeds' }, (page) => searchCrops(page, 'yacon'));

defineScreenshot('crop-tomato', { sample: 'leeds' }, (page) => openCrop(page, 'Tomato'));
defineScreenshot('crop-overwintered', { sample: 'canberra' }, (page) => openCrop(page, 'Garlic'));
defineScreenshot('crop-two-windows', { sample: 'phoenix', subscription: 'subscribed' }, (page) =>
  openCrop(page, 'Tomato'),
);
defineScreenshot('crop-partial-harvest', { sample: 'tromso' }, (page) => openCrop(page, 'Cabbage'));
defineScreenshot('crop-needs-greenhouse', { sample: 'tromso' }, (page) => openCrop(page, 'Basil'));

defineScreenshot('sow-now-open', { sample: 'leeds' }, openSowNow);
defineScreenshot('sow-now-long-text', gardenWithLongNames, openSowNow);
defineScreenshot('sow-now-nothing-open', { sample: 'minneapolis', today: '2027-12-10' }, openSowNow);
defineScreenshot('sow-now-no-climate', gardenWithoutClimate, openSowNow);
