import { formatSeason } from '../../../domain/dates/season';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';

/** Returns the functions that give the displayed name of a crop id and of a season. */
export function useRecordNames() {
  const cropsById = useAppState(selectCropsById);
  const hemisphere = useAppState(selectHemisphere);
  return {
    getCropName: (cropId: string) => cropsById.get(cropId)?.name ?? cropId,
    getSeasonName: (season: number) => formatSeason(hemisphere, season),
  };
}
