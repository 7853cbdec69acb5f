import { useMemo, useState } from 'react';
import { CROP_CATALOG } from '../../domain/crops/cropCatalog';
import { searchCrops } from '../../domain/crops/cropSearch';
import { CROP_CATEGORIES, type CropCategory } from '../../domain/records/crop';
import { selectCustomCrops } from '../../store/cropSelectors';
import { useAppState } from '../hooks/useAppContext';

/** Fewer crops than this are shown together. */
const MIN_CROP_COUNT_FOR_CATEGORIES = 13;

/** The picker's search text and category, and the crops that they leave. A search covers every category. */
export function useCropPicker(
  cropIds: readonly string[] | undefined,
  initialCategory: CropCategory | undefined,
) {
  const customCrops = useAppState(selectCustomCrops);
  const [searchText, setSearchText] = useState('');
  const [chosenCategory, setCategory] = useState(initialCategory);

  const offeredCrops = useMemo(
    () => [...customCrops, ...CROP_CATALOG].filter((crop) => cropIds?.includes(crop.id) ?? true),
    [cropIds, customCrops],
  );
  const categories = CROP_CATEGORIES.filter((name) => offeredCrops.some((crop) => crop.category === name));
  const hasCategories = searchText.trim() === '' && offeredCrops.length >= MIN_CROP_COUNT_FOR_CATEGORIES;
  const category = hasCategories
    ? (categories.find((name) => name === chosenCategory) ?? categories[0])
    : null;

  const crops = useMemo(
    () =>
      category
        ? offeredCrops.filter((crop) => crop.category === category)
        : searchCrops(offeredCrops, searchText),
    [category, offeredCrops, searchText],
  );

  return { crops, customCrops, searchText, setSearchText, categories, category, setCategory };
}
