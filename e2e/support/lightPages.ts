import type { Page } from '@playwright/test';
import { pressButton } from './preview';

/** Half the slider's thumb, which the track leaves free at each end. */
const THUMB_INSET = 10;

export async function openBed(page: Page, bedName: string) {
  await pressButton(page, new RegExp(`^${bedName},`));
}

export async function openSunRibbon(page: Page, bedName: string) {
  await openBed(page, bedName);
  await pressButton(page, 'Sun ribbon');
  await page.getByRole('slider', { name: 'Time of day' }).waitFor();
}

/** `fraction` runs from 0 to 1. The slider of the preview responds only to a pointer. */
export async function dragSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + THUMB_INSET + fraction * (width - 2 * THUMB_INSET), y + height / 2, { steps: 3 });
  await page.mouse.up();
}
