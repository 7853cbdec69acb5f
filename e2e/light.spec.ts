import { expect, type Page } from '@playwright/test';
import { buildGarden } from '../test/recordBuilders';
import { dragSlider, openBed, openSunRibbon } from './support/lightPages';
import { expectText, fillField, openPreview, pressButton, selectTab, test } from './support/preview';

const london = { records: { gardens: [buildGarden()] } };

async function addBed(page: Page, name: string, direction: string, addObstacles?: () => Promise<void>) {
  await page
    .getByRole('button', { name: /^Add (a|your first) bed$/ })
    .first()
    .click();
  await fillField(page, 'Name', name);
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: `Face ${direction}`, exact: true }).click();
  await pressButton(page, 'Next');
  await addObstacles?.();
  await pressButton(page, 'Save bed');
  await page.getByRole('button', { name: 'Sun ribbon' }).waitFor();
}

async function readJuneHours(page: Page): Promise<number> {
  const chart = page.getByRole('img', { name: /^Effective sun a day/ });
  return Number(/June ([\d.]+) hours/.exec((await chart.getAttribute('aria-label'))!)![1]);
}

test('acceptance check 2: an east bed beside a fence gets less June sun than an open south bed', async ({
  page,
}) => {
  await openPreview(page, london);
  await addBed(page, 'South bed', 'south');
  expect(await readJuneHours(page)).toBe(9.9);
  await pressButton(page, 'Back');

  await addBed(page, 'East bed', 'east', async () => {
    await pressButton(page, 'Add a fence');
    await fillField(page, 'Bearing', '270');
    await fillField(page, 'Distance', '1');
    await fillField(page, 'Height', '3');
  });

  expect(await readJuneHours(page)).toBe(6.1);
});

test('acceptance check 3: a tall tree to the south leaves 0% in sun at December noon', async ({ page }) => {
  await openPreview(page, { ...london, today: '2027-12-15' });
  await addBed(page, 'Shady bed', 'south', async () => {
    await pressButton(page, 'Add a tree');
    await page.getByRole('radio', { name: 'In front' }).click();
    await fillField(page, 'Distance', '2');
    await fillField(page, 'Height', '10');
  });

  await pressButton(page, 'Sun ribbon');

  await expectText(page, /^0%$/);
  const bedCorners = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x: x * 46, y: y * 23 })));
  const isBedCovered = await page
    .getByTestId('ribbon-shadows')
    .evaluate(
      (path: SVGPathElement, corners) => corners.every((corner) => path.isPointInFill(corner)),
      bedCorners,
    );
  expect(isBedCovered).toBe(true);
});

test('dragging an obstacle on the plan changes the light before it is released', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openBed(page, 'Kitchen bed');
  await pressButton(page, 'Edit bed');
  await selectTab(page, 'Shade');
  const initialHours = await readJuneHours(page);
  const plan = (await page.getByRole('img', { name: /^Plan of the bed/ }).boundingBox())!;

  await page.getByTestId('obstacle-handle-1').hover();
  await page.mouse.down();
  await page.mouse.move(plan.x + plan.width / 2, plan.y + plan.height / 2 + 24, { steps: 12 });

  await expect.poll(() => readJuneHours(page)).toBeLessThan(initialHours - 1);
  await page.mouse.up();
  await expectText(page, /^Tree to the south(-east)?$/);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the ribbon keeps the clock of a Melbourne garden', async ({ page }) => {
      await openPreview(page, { sample: 'melbourne', today: '2027-06-13' });
      await openSunRibbon(page, 'Kitchen bed');
      await expectText(page, /^12:20$/);

      await dragSlider(page, 'Day of year', 0);

      await expectText(page, /^1 January$/);
      await expectText(page, /^13:23$/);
    });
  });
}

test('the plan turns from the facing of the bed to north up', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openSunRibbon(page, 'Side passage');
  const plan = page.getByRole('img', { name: /^Plan of Side passage/ });
  const getLetterY = async (letter: string) =>
    (await plan.getByText(letter, { exact: true }).boundingBox())!.y;
  expect(await getLetterY('W')).toBeLessThan(await getLetterY('N'));

  await pressButton(page, 'Turn the plan north up');

  await expect.poll(async () => (await getLetterY('N')) < (await getLetterY('W'))).toBe(true);
});

test('playing the day runs to sunset, also with reduced motion', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openSunRibbon(page, 'Kitchen bed');

  await pressButton(page, 'Play the day');

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expectText(page, /^0°$/);
});

test('dragging on the compass turns the bed', async ({ page }) => {
  await openPreview(page, { sample: 'leeds' });
  await openBed(page, 'Kitchen bed');
  await pressButton(page, 'Edit bed');
  await selectTab(page, 'Facing');
  const { x, y, width, height } = (await page.getByRole('radiogroup').boundingBox())!;

  await page.mouse.move(x + width / 2, y + height / 2 + 60);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 60, y + height / 2 - 35, { steps: 6 });
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Facing' })).toHaveValue('60');
});
