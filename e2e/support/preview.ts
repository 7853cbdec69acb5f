import { test as baseTest, expect, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { PreviewSeed } from '../../dev/preview/startPreview';
import type { SampleName } from '../../dev/samples/sampleGardens';

/** Fails on any uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export interface PreviewSetup extends Partial<PreviewOptions>, PreviewSeed {
  sample?: SampleName;
}

export async function openPreview(page: Page, { records, settings, ...parameters }: PreviewSetup = {}) {
  await page.addInitScript((seed) => Object.assign(window, { previewSeed: seed }), { records, settings });
  await page.goto(`/?${new URLSearchParams({ sample: 'freshInstall', today: '2027-04-15', ...parameters })}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** Changes the date or a stand-in while the app runs, as a return to the foreground. */
export async function setPreviewOptions(page: Page, changes: Partial<PreviewOptions>) {
  await page.evaluate((options) => window.preview.setOptions(options), changes);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Selects a tab of the tab bar or a segment of the header. */
export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(`${label} picker`).fill(date);
}

/** Pages behind the current one stay mounted, so only visible text counts. */
export async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
