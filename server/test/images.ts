import sharp from 'sharp';

export function createImage(width: number, height: number, background = 'green') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createJpeg(width = 64, height = 48): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await createImage(width, height).jpeg().toBuffer());
}
