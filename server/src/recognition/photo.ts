import sharp from 'sharp';
import { CHANNEL_COUNT } from '../models/classifier.ts';

export const MAX_PIXEL_COUNT = 25_000_000;
const WORKING_SIDE_PX = 512;
/** The share of the short side that the models see, as in the quarrying model's training. */
const CROP_RATIO = 299 / 320;

// Uploads are untrusted, so only the three photo decoders are reachable.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// The operation cache would keep decoded photos in memory after their request.
sharp.cache(false);
sharp.concurrency(1);

export interface DecodedPhoto {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Reads only the header. Resolves with null when `bytes` is not a JPEG, PNG or WebP image. */
export async function readPixelCount(bytes: Uint8Array): Promise<number | null> {
  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    return width * height;
  } catch {
    return null;
  }
}

/** Resolves with upright, opaque sRGB pixels, or with null when the image data is corrupt. */
export async function decodePhoto(bytes: Uint8Array): Promise<DecodedPhoto | null> {
  try {
    // Phone cameras write JPEGs that raise harmless decoder warnings.
    const { data, info } = await sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
      .autoOrient()
      .resize(WORKING_SIDE_PX, WORKING_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}

export function cropCenterSquare(
  { pixels, width, height }: DecodedPhoto,
  sidePx: number,
): Promise<Uint8Array> {
  const cropSidePx = Math.round(Math.min(width, height) * CROP_RATIO);
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .extract({
      left: Math.floor((width - cropSidePx) / 2),
      top: Math.floor((height - cropSidePx) / 2),
      width: cropSidePx,
      height: cropSidePx,
    })
    .resize(sidePx, sidePx, { kernel: 'lanczos3' })
    .raw()
    .toBuffer();
}
