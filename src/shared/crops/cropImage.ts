import type { ImageSourcePropType } from 'react-native';
import { CROP_IMAGES } from '../../../assets/crops/cropImages';

const IMAGES_BY_CROP_ID = new Map<string, ImageSourcePropType>(
  Object.entries({
    ...CROP_IMAGES,
    // Close relatives that share a picture.
    'alpine-strawberry': CROP_IMAGES.strawberry,
    'autumn-onion': CROP_IMAGES.onion,
    'elephant-garlic': CROP_IMAGES.garlic,
    'herb-fennel': CROP_IMAGES.dill,
    marjoram: CROP_IMAGES.oregano,
    'sugar-snap-pea': CROP_IMAGES.pea,
  }),
);

/** A custom crop has no picture of its own and gets the seedling. */
export function getCropImage(cropId: string): ImageSourcePropType {
  return IMAGES_BY_CROP_ID.get(cropId) ?? CROP_IMAGES.seedling;
}
