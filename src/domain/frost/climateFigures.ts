import { countDaysBetween, getEarlierDate, getLaterDate, type IsoDate } from '../dates/isoDate';
import type { Hemisphere } from '../dates/season';
import { clampValue, convertFromCelsius } from '../units/measures';
import type { OutlookDates } from './frostOutlook';
import {
  countSeasonDays,
  FROST_YEAR_DAY_COUNT,
  getDateInFrostYear,
  getFrostYear,
  toDayOffset,
} from './frostYear';
import type { GardenClimate } from './gardenClimate';

/** Above this winter minimum, a small error in temperature moves a frost date by weeks. */
const LOW_PRECISION_WINTER_MIN_C = -10;

const FIRST_ZONE_MIN_F = -60;
const ZONE_WIDTH_F = 10;
const ZONE_COUNT = 13;

/** Returns the days between the median dates, or null without them. */
export function getSeasonDayCount({ hemisphere, frostDates }: GardenClimate): number | null {
  if (frostDates === null) {
    return null;
  }
  const springOffset = toDayOffset(hemisphere, frostDates.springMedian);
  const autumnOffset = toDayOffset(hemisphere, frostDates.autumnMedian);
  // Where frost is rare, logs from different winters can put the last frost before the first.
  return Math.min(countSeasonDays(springOffset, autumnOffset), FROST_YEAR_DAY_COUNT);
}

/** The estimate is less exact in mild winters, and in the south, where the model saw few stations. */
export function getEstimatePrecision({ hemisphere, winterMinC }: GardenClimate): 'normal' | 'low' {
  return hemisphere === 'south' || winterMinC > LOW_PRECISION_WINTER_MIN_C ? 'low' : 'normal';
}

/** Returns the USDA zone, 1 to 13. The winter minimum is too rough for the half zones a and b. */
export function getHardinessZone(winterMinC: number): number {
  const winterMinF = convertFromCelsius(winterMinC, 'imperial');
  return clampValue(Math.floor((winterMinF - FIRST_ZONE_MIN_F) / ZONE_WIDTH_F) + 1, 1, ZONE_COUNT);
}

interface RangeProgress {
  /** Negative once the safe date of the current frost year has passed. */
  daysToSafeDate: number;
  /** 0 on the earlier of the two dates and 1 on the later; null outside them. */
  todayProgress: number | null;
}

export function computeRangeProgress(
  hemisphere: Hemisphere,
  dates: OutlookDates,
  today: IsoDate,
): RangeProgress {
  const frostYear = getFrostYear(hemisphere, today);
  const medianDate = getDateInFrostYear(hemisphere, frostYear, dates.median);
  const safeDate = getDateInFrostYear(hemisphere, frostYear, dates.safe);
  const startDate = getEarlierDate(medianDate, safeDate);
  const endDate = getLaterDate(medianDate, safeDate);
  const isInside = startDate < endDate && today >= startDate && today <= endDate;
  return {
    daysToSafeDate: countDaysBetween(today, safeDate),
    todayProgress: isInside
      ? countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate)
      : null,
  };
}
