import type { Page } from '@playwright/test';
import { pressButton } from './preview';

/** A drawing that ships with the app stands in for a photo; `IDENTIFY_PHOTO_PATH` selects a real one. */
const PHOTO_PATH = process.env.IDENTIFY_PHOTO_PATH ?? 'assets/crops/png/tomato.png';

export async function submitPhoto(page: Page, buttonName = 'Choose a photo') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(PHOTO_PATH);
}
