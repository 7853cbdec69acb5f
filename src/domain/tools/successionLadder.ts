import { addDays, formatEpochDay, toEpochDay, type IsoDate } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import { createPlantingDraft, type PlantingDraft } from '../plantings/plantingDraft';
import { groupBy } from '../records/collections';
import type { Crop } from '../records/crop';
import type { NumberRange } from '../records/limits';
import type { Planting } from '../records/planting';
import { countIndoorDays } from '../sowing/sowingDates';
import { getSowingTraits } from '../sowing/sowingTraits';
import { findOpenOrNextWindow } from '../sowing/upcomingWindow';

export const INTERVAL_DAYS_RANGE: NumberRange = { min: 3, max: 90 };
export const DEFAULT_INTERVAL_DAYS = 14;

/** Allows a weekly sowing for half a year, and bounds the tasks that one save creates. */
export const MAX_SOWING_COUNT = 26;

/** A crop is suggested when it matures within `dtm` days and is over within `harvestWindowDays`. */
const SUGGESTION_LIMITS = { dtm: 70, harvestWindowDays: 28 };

export interface Ladder {
  season: number;
  /** In date order; at least one and at most `MAX_SOWING_COUNT`. */
  outdoorDates: IsoDate[];
  lastSafeSowDate: IsoDate;
  /** True when `MAX_SOWING_COUNT` ended the ladder before `lastSafeSowDate`. */
  isTruncated: boolean;
}

interface LadderInput {
  climate: GardenClimate;
  crop: Crop;
  intervalDays: number;
  today: IsoDate;
}

/**
 * Plans the first season that still has a window, skipping the gap between two windows of that season.
 * Returns null for a crop that is not an annual or has no window.
 */
export function planLadder({ climate, crop, intervalDays, today }: LadderInput): Ladder | null {
  const { min, max } = INTERVAL_DAYS_RANGE;
  if (!Number.isInteger(intervalDays) || intervalDays < min || intervalDays > max) {
    throw new RangeError(`intervalDays must be an integer from ${min} to ${max}, received ${intervalDays}`);
  }
  const traits = getSowingTraits(crop);
  const readyDate = addDays(today, countIndoorDays(traits));
  const firstWindow = crop.lifecycle === 'annual' ? findOpenOrNextWindow(climate, traits, readyDate) : null;
  if (!firstWindow) {
    return null;
  }

  const { windows } = firstWindow.schedule;
  const outdoorDates: IsoDate[] = [];
  let day = toEpochDay(readyDate);
  for (const window of windows) {
    day = Math.max(day, toEpochDay(window.outdoorDate));
    for (; day <= toEpochDay(window.lastSafeSowDate); day += intervalDays) {
      outdoorDates.push(formatEpochDay(day));
    }
  }
  return {
    season: firstWindow.season,
    outdoorDates: outdoorDates.slice(0, MAX_SOWING_COUNT),
    lastSafeSowDate: windows[windows.length - 1].lastSafeSowDate,
    isTruncated: outdoorDates.length > MAX_SOWING_COUNT,
  };
}

/** Returns one ordinary planting draft a sowing. */
export function buildLadderDrafts(
  { season, outdoorDates }: Ladder,
  crop: Crop,
  { bedId, variety }: Pick<Planting, 'bedId' | 'variety'>,
): PlantingDraft[] {
  const draft = { ...createPlantingDraft(crop, bedId), variety, season };
  return outdoorDates.map((earliestOutdoorDate) => ({ ...draft, earliestOutdoorDate }));
}

/** Returns the quick annuals of `crops`, the most often planted first and otherwise in their given order. */
export function suggestLadderCrops(crops: readonly Crop[], plantings: readonly Planting[]): Crop[] {
  const plantingsByCropId = groupBy(plantings, (planting) => planting.cropId);
  const countPlantings = (crop: Crop) => plantingsByCropId.get(crop.id)?.length ?? 0;
  return crops
    .filter(
      ({ lifecycle, defaultDtm, harvestWindowDays }) =>
        lifecycle === 'annual' &&
        defaultDtm <= SUGGESTION_LIMITS.dtm &&
        harvestWindowDays > 0 &&
        harvestWindowDays <= SUGGESTION_LIMITS.harvestWindowDays,
    )
    .sort((first, second) => countPlantings(second) - countPlantings(first));
}
