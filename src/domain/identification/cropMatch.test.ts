import { CROP_CATALOG } from '../crops/cropCatalog';
import { findMatchingCrops } from './cropMatch';

function findCropIds(scientificName: string | null, crops = CROP_CATALOG) {
  return findMatchingCrops(crops, { scientificName }).map((crop) => crop.id);
}

it('matches a species to its one crop', () => {
  expect(findCropIds('Solanum lycopersicum')).toEqual(['tomato']);
});

it('matches a species to every crop that is a variety of it', () => {
  expect(findCropIds('Brassica oleracea')).toEqual(expect.arrayContaining(['cabbage', 'kale']));
});

it('matches a genus to all its crops', () => {
  expect(findCropIds('Allium')).toEqual(expect.arrayContaining(['garlic', 'onion', 'leek']));
});

it('ignores the hybrid sign', () => {
  expect(findCropIds('Fragaria ananassa')).toEqual(['strawberry']);
});

it('matches a species to a crop that is recorded only by genus', () => {
  const customCrop = { ...CROP_CATALOG[0], id: 'rose', scientificName: 'rosa spp.' };

  expect(findCropIds('Rosa canina', [customCrop])).toEqual(['rose']);
});

it.each(['Solanum nigrum', 'Conium maculatum', null])('matches %p to no crop', (scientificName) => {
  expect(findCropIds(scientificName)).toEqual([]);
});
