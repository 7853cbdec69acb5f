import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import type { Planting } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';

type CropSeason = Pick<Planting, 'cropId' | 'season'>;

/** Returns the functions that turn crop ids and seasons into displayed text. */
export function useRecordText() {
  const { t } = useTranslation('tools');
  const cropsById = useAppState(selectCropsById);
  const hemisphere = useAppState(selectHemisphere);
  const getCropName = (cropId: string) => cropsById.get(cropId)?.name ?? cropId;
  const getSeasonName = (season: number) => formatSeason(hemisphere, season);
  const formatConflict = (later: CropSeason, earlier: CropSeason) =>
    t('rotation.conflict', {
      crop: getCropName(later.cropId),
      season: getSeasonName(later.season),
      earlierCrop: getCropName(earlier.cropId),
      earlierSeason: getSeasonName(earlier.season),
    });
  return { getCropName, getSeasonName, formatConflict };
}
