import type { IsoDate } from '../dates/isoDate';
import type { Crop } from '../records/crop';
import type { Planting } from '../records/planting';
import { countPossibleHarvestDays } from '../sowing/sowingDates';
import { getSowingTraits } from '../sowing/sowingTraits';
import type { NoWindowReason, SowingSchedule, SowingTraits } from '../sowing/sowingWindow';

type PlantingTraitFields = Pick<
  Planting,
  'dtm' | 'germDays' | 'weeksIndoors' | 'harvestWindowDays' | 'frostTender' | 'startMethod'
>;

/** Bought plants spend no time indoors, whatever the planting's `weeksIndoors`. */
export function getPlantingTraits(planting: PlantingTraitFields, crop: Crop): SowingTraits {
  return {
    ...getSowingTraits(crop),
    frostTender: planting.frostTender,
    dtm: planting.dtm,
    germDays: planting.germDays,
    weeksIndoors: planting.startMethod === 'boughtPlants' ? 0 : planting.weeksIndoors,
    harvestWindowDays: planting.harvestWindowDays,
  };
}

export interface PlantingWindow {
  outdoorDate: IsoDate;
  /** Null when the season allows only a partial harvest. */
  lastSafeSowDate: IsoDate | null;
  harvestLimitDate: IsoDate;
}

/** Returns the first window that is still open on `earliestOutdoorDate`, or else the season's last. */
export function findPlantingWindow(
  { windows, partialHarvest }: SowingSchedule,
  earliestOutdoorDate: IsoDate | null,
): PlantingWindow | null {
  if (partialHarvest) {
    return { ...partialHarvest, lastSafeSowDate: null };
  }
  const openWindow = windows.find(
    ({ lastSafeSowDate }) => earliestOutdoorDate === null || lastSafeSowDate >= earliestOutdoorDate,
  );
  return openWindow ?? windows[windows.length - 1] ?? null;
}

export type WindowFit =
  | { type: 'open' }
  | { type: 'partial'; harvestDayCount: number }
  | { type: 'closed' }
  | { type: 'noWindow'; reason: NoWindowReason };

/** Says how much of the season is left to a planting that goes outside on `outdoorDate`. */
export function assessWindowFit(
  schedule: SowingSchedule,
  traits: SowingTraits,
  outdoorDate: IsoDate,
): WindowFit {
  const window = findPlantingWindow(schedule, outdoorDate);
  if (!window) {
    return { type: 'noWindow', reason: schedule.noWindowReason ?? 'seasonTooShort' };
  }
  if (window.lastSafeSowDate !== null && outdoorDate <= window.lastSafeSowDate) {
    return { type: 'open' };
  }
  const isEndedByFrost = schedule.basis === 'frost' && traits.lifecycle === 'annual';
  const harvestDayCount = isEndedByFrost
    ? countPossibleHarvestDays(traits, outdoorDate, window.harvestLimitDate)
    : 0;
  return harvestDayCount > 0 ? { type: 'partial', harvestDayCount } : { type: 'closed' };
}
