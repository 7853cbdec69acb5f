import { getCropImage } from '../../src/shared/crops/cropImage';
import type { AppContext } from '../../src/store/appContext';
import { getPhotoDirectoryPath } from '../../src/store/photoFiles';
import type { MemoryFileStorage } from '../files/memoryFileStorage';

const WIDTH_PX = 960;
const HEIGHT_PX = 640;
const PLANT_SIZE_PX = 300;
const PLANT_POSITIONS = [
  [40, 230],
  [620, 230],
  [330, 170],
];

/** Draws a row of the crop's illustration in a bed, which stands in for a photo. */
async function drawCropPhoto(cropId: string): Promise<Uint8Array> {
  const image = await createImageBitmap(await (await fetch(getCropImage(cropId) as string)).blob());
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const painter = canvas.getContext('2d')!;
  const gradient = painter.createLinearGradient(0, 0, 0, HEIGHT_PX);
  ['#BFE3F2', '#CFE8B5', '#7FB069', '#6B4A32', '#47301F'].forEach((color, index, colors) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  painter.fillStyle = gradient;
  painter.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  for (const [x, y] of PLANT_POSITIONS) {
    painter.drawImage(image, x, y, PLANT_SIZE_PX, PLANT_SIZE_PX);
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves with the file name. */
export async function storeSamplePhoto(context: AppContext, cropId: string): Promise<string> {
  const fileStorage = context.services.fileStorage as MemoryFileStorage;
  const directory = getPhotoDirectoryPath(context);
  const fileName = `sample-${cropId}.jpg`;
  await fileStorage.createDirectory(directory);
  await fileStorage.writeBinaryFile(`${directory}/${fileName}`, await drawCropPhoto(cropId));
  return fileName;
}
