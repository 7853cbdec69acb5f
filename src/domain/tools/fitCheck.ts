import { monthsInYear } from 'date-fns/constants';
import {
  addDays,
  addMonths,
  getEarlierDate,
  getMonthBounds,
  toEpochDay,
  type IsoDate,
} from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import { getSeasonFrostDates } from '../frost/seasonFrostDates';
import type { Bed } from '../records/bed';
import type { Crop } from '../records/crop';
import type { NumberRange } from '../records/limits';
import { buildGrowingPeriod, computeMeanHours, type GrowingPeriod } from '../sowing/growingPeriod';
import { computeHarvestStartDate } from '../sowing/sowingDates';
import { getSowingTraits } from '../sowing/sowingTraits';
import { findOpenOrNextWindow } from '../sowing/upcomingWindow';
import {
  classifyLight,
  FULL_SUN_MIN_HOURS,
  LIGHT_CLASSES,
  PART_SUN_MIN_HOURS,
  type LightClass,
} from '../sun/lightClass';

/** A season's first autumn frost can fall just outside the season's own range. */
const SEASON_OFFSETS = [-1, 0, 1];

const RATING_HOURS: Record<LightClass, NumberRange> = {
  full: { min: FULL_SUN_MIN_HOURS, max: Infinity },
  part: { min: PART_SUN_MIN_HOURS, max: FULL_SUN_MIN_HOURS },
  shade: { min: 0, max: PART_SUN_MIN_HOURS },
};

export type FitVerdict = 'fits' | 'tooShady' | 'tooSunny';

export interface LightFit {
  verdict: FitVerdict;
  meanEffHours: number;
  lightClass: LightClass;
}

export interface BedFit extends LightFit {
  bed: Bed;
}

export interface FitQuery {
  tagRating: LightClass;
  /** Null for a plant that is not among the crops. */
  crop: Crop | null;
  plantingDate: IsoDate;
}

export interface FitCheck {
  period: GrowingPeriod;
  /** The result for a bed that nothing shades. */
  openSkyFit: LightFit;
  /** The beds that fit, brightest first, then the others by how far they miss the tag's rating. */
  bedFits: BedFit[];
  /** The day on which the crop's next window opens, when `plantingDate` is outside its windows. */
  nextWindowDate: IsoDate | null;
}

function findNextAutumnFrostDate(climate: GardenClimate, date: IsoDate): IsoDate | undefined {
  const season = getSeasonOfDate(climate.hemisphere, date);
  return SEASON_OFFSETS.flatMap(
    (offset) => getSeasonFrostDates(climate, season + offset)?.autumnMedian ?? [],
  ).find((frostDate) => frostDate >= date);
}

/** A crop's season ends with its harvest, unless frost kills it first. Any other plant's ends with the frost. */
export function computeSeasonEndDate(climate: GardenClimate, crop: Crop | null, date: IsoDate): IsoDate {
  const frostDate = findNextAutumnFrostDate(climate, date);
  if (!crop || crop.lifecycle === 'perennial') {
    // Without frost, the period ends with its twelfth calendar month.
    return frostDate ?? getMonthBounds(addMonths(date, monthsInYear - 1)).endDate;
  }
  const harvestStartDate = computeHarvestStartDate(climate, getSowingTraits(crop), date);
  const harvestEndDate = addDays(harvestStartDate, crop.harvestWindowDays);
  return crop.frostTender && frostDate ? getEarlierDate(harvestEndDate, frostDate) : harvestEndDate;
}

export function assessLightFit(tagRating: LightClass, meanEffHours: number): LightFit {
  const lightClass = classifyLight(meanEffHours);
  if (lightClass === tagRating) {
    return { verdict: 'fits', meanEffHours, lightClass };
  }
  const isShadier = LIGHT_CLASSES.indexOf(lightClass) > LIGHT_CLASSES.indexOf(tagRating);
  return { verdict: isShadier ? 'tooShady' : 'tooSunny', meanEffHours, lightClass };
}

/** Returns the hours by which `fit` misses the range of `tagRating`: 0 only when it fits. */
function computeMissedHours({ verdict, meanEffHours }: LightFit, tagRating: LightClass): number {
  const { min, max } = RATING_HOURS[tagRating];
  return verdict === 'fits' ? 0 : Math.max(min - meanEffHours, meanEffHours - max, Number.EPSILON);
}

interface FitCheckInput extends FitQuery {
  climate: GardenClimate;
  beds: readonly Bed[];
  openSkyHours: readonly number[];
}

export function checkFit(input: FitCheckInput): FitCheck {
  const { climate, beds, openSkyHours, tagRating, crop, plantingDate } = input;
  const endDate = computeSeasonEndDate(climate, crop, plantingDate);
  const period = buildGrowingPeriod({ startDay: toEpochDay(plantingDate), endDay: toEpochDay(endDate) });
  const assessHours = (monthlyHours: readonly number[]) =>
    assessLightFit(tagRating, computeMeanHours(period, monthlyHours));
  const windowDate =
    crop && findOpenOrNextWindow(climate, getSowingTraits(crop), plantingDate)?.window.outdoorDate;
  return {
    period,
    openSkyFit: assessHours(openSkyHours),
    bedFits: beds
      .map((bed) => ({ bed, ...assessHours(bed.monthlyEffHours) }))
      .sort(
        (first, second) =>
          computeMissedHours(first, tagRating) - computeMissedHours(second, tagRating) ||
          second.meanEffHours - first.meanEffHours,
      ),
    nextWindowDate: windowDate && windowDate > plantingDate ? windowDate : null,
  };
}

export function countFittingBeds({ bedFits }: FitCheck): number {
  return bedFits.filter((fit) => fit.verdict === 'fits').length;
}
