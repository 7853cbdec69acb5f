import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pressButton } from './preview';

const BACKGROUND_COLOR = '#3F8F63';
const MARGIN_PX = 60;

/** A crop illustration on a plain ground stands in for a photo. */
async function createStandInPhoto() {
  const buffer = await sharp('assets/crops/png/tomato.png')
    .flatten({ background: BACKGROUND_COLOR })
    .extend({
      top: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      right: MARGIN_PX,
      background: BACKGROUND_COLOR,
    })
    .toBuffer();
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

/** Set `IDENTIFY_PHOTO_PATH` to submit a real photo. */
export async function submitPhoto(page: Page, buttonName = 'Choose a photo') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(process.env.IDENTIFY_PHOTO_PATH ?? (await createStandInPhoto()));
}
