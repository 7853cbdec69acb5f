import { CROP_IMAGES } from '../../../assets/crops/cropImages';
import { CROP_CATALOG } from '../../domain/crops/cropCatalog';
import { getCropImage } from './cropImage';

describe('getCropImage', () => {
  it('has a picture other than the seedling for every catalogue crop', () => {
    expect(CROP_CATALOG.filter((crop) => getCropImage(crop.id) === CROP_IMAGES.seedling)).toEqual([]);
  });

  it('returns the seedling for a custom crop', () => {
    expect(getCropImage('custom-crop')).toBe(CROP_IMAGES.seedling);
  });
});
