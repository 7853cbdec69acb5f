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
  };
}
