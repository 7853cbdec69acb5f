import { buildBed, buildObstacle } from '../../test/recordBuilders';
import { dragSlider, openSunRibbon } from '../support/lightPages';
import { pressButton, type PreviewSetup } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const DAY_FRACTIONS = { dawn: 0.06, noon: 0.5, afternoon: 0.76, dusk: 0.95 };

function defineRibbonScreenshot(state: string, setup: PreviewSetup, bedName: string, dayFraction: number) {
  defineScreenshot(`sun-ribbon-${state}`, setup, async (page) => {
    await openSunRibbon(page, bedName);
    await dragSlider(page, 'Time of day', dayFraction);
  });
}

for (const [time, dayFraction] of Object.entries(DAY_FRACTIONS)) {
  defineRibbonScreenshot(`north-${time}`, { sample: 'leeds' }, 'Kitchen bed', dayFraction);
  defineRibbonScreenshot(`south-${time}`, { sample: 'melbourne' }, 'Under the apple', dayFraction);
}
defineRibbonScreenshot('tropics', { sample: 'singapore' }, 'Side passage', 0.4);
defineRibbonScreenshot('polar-day', { sample: 'tromso', today: '2027-06-21' }, 'Kitchen bed', 0.97);
defineRibbonScreenshot('polar-night', { sample: 'tromso', today: '2027-12-21' }, 'Kitchen bed', 0.5);

const pot = {
  beds: [buildBed({ name: 'Basil pot', widthM: 0.1, lengthM: 0.1 })],
  obstacles: [buildObstacle({ type: 'wall', bearingDeg: 180, distanceM: 2, heightM: 2.09 })],
};
defineRibbonScreenshot('pot', { sample: 'leeds', records: pot }, 'Basil pot', 0.5);

const plot = {
  beds: [buildBed({ name: 'Field', facingDeg: 140, widthM: 50, lengthM: 50 })],
  obstacles: [
    buildObstacle({ type: 'building', bearingDeg: 230, distanceM: 32, heightM: 9, widthM: 24 }),
    buildObstacle({ type: 'tree', bearingDeg: 290, distanceM: 40, heightM: 18, widthM: 14 }),
  ],
};
defineRibbonScreenshot('plot', { sample: 'leeds', records: plot }, 'Field', 0.8);

defineScreenshot('sun-ribbon-legend', { sample: 'leeds' }, async (page) => {
  await openSunRibbon(page, 'Kitchen bed');
  await pressButton(page, 'Reading the ribbon');
});
