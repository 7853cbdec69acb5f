import { HEAT_TOLERANT_CROP_IDS } from '../crops/catalog/heatTolerance';
import { RIPENING_DAYS_BY_CROP_ID } from '../crops/catalog/ripeningDays';
import type { Crop } from '../records/crop';
import type { SowingTraits } from './sowingWindow';

export function getSowingTraits(crop: Crop): SowingTraits {
  return {
    lifecycle: crop.lifecycle,
    temperatureClass: crop.temperatureClass,
    frostTender: crop.frostTender,
    dtm: crop.defaultDtm,
    germDays: crop.germDays,
    weeksIndoors: crop.weeksIndoors,
    harvestWindowDays: crop.harvestWindowDays,
    isHeatTolerant: HEAT_TOLERANT_CROP_IDS.has(crop.id),
    ripeningDays: RIPENING_DAYS_BY_CROP_ID.get(crop.id),
  };
}
