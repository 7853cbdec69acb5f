import type { Crop } from '../records/crop';
import { convertRowToCrop } from './catalog/catalogRow';
import { FLOWER_ROWS } from './catalog/flowers';
import { FRUIT_ROWS } from './catalog/fruits';
import { HERB_ROWS } from './catalog/herbs';
import { VEGETABLE_ROWS } from './catalog/vegetables';

/** The crops that ship with the app, by category and then in order of popularity. */
export const CROP_CATALOG: readonly Crop[] = [
  ...VEGETABLE_ROWS.map((row) => convertRowToCrop(row, 'vegetable')),
  ...HERB_ROWS.map((row) => convertRowToCrop(row, 'herb')),
  ...FRUIT_ROWS.map((row) => convertRowToCrop(row, 'fruit')),
  ...FLOWER_ROWS.map((row) => convertRowToCrop(row, 'flower')),
];

/** The catalogue, then the gardener's own crops. */
export function listAllCrops(customCrops: readonly Crop[]): readonly Crop[] {
  return [...CROP_CATALOG, ...customCrops];
}
