import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { openPreview, setPreviewOptions, test, type PreviewSetup } from './preview';
import { waitForStablePage } from './stablePage';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
/** Shows a scrolling page whole. */
const TALL_PHONE = { width: 390, height: 1700 };

const VARIANTS = {
  dark: { colorScheme: 'dark', viewport: PHONE, textScale: '1' },
  light: { colorScheme: 'light', viewport: PHONE, textScale: '1' },
  'dark-small': { colorScheme: 'dark', viewport: SMALL_PHONE, textScale: '1' },
  'light-small': { colorScheme: 'light', viewport: SMALL_PHONE, textScale: '1' },
  'large-text': { colorScheme: 'dark', viewport: PHONE, textScale: '2' },
  tall: { colorScheme: 'dark', viewport: TALL_PHONE, textScale: '1' },
} as const;

const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function applyVariant(page: Page, variantName: string) {
  const { colorScheme, viewport, textScale } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setPreviewOptions(page, { textScale });
  await waitForStablePage(page);
  await page.evaluate(() => document.fonts.ready);
}

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      rules: {
        // axe cannot read the gradients behind text; the theme's own test checks contrast.
        'color-contrast': { enabled: false },
        // These two concern a desktop keyboard's tab order, which react-native-web decides.
        'scrollable-region-focusable': { enabled: false },
        'aria-hidden-focus': { enabled: false },
      },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Captures one state of one screen in every variant, and checks its accessibility. */
export function defineScreenshot(
  name: string,
  setup: PreviewSetup,
  reachState?: (page: Page) => Promise<void>,
) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openPreview(page, { ...setup, settings: { theme: 'system', ...setup.settings } });
    await reachState?.(page);

    for (const variantName of variantNames) {
      await applyVariant(page, variantName);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
    }
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
