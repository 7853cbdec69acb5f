import { clampValue, convertFromCelsius } from '../units/measures';
import { countSeasonDays, toDayOffset } from './frostYear';
import type { GardenClimate } from './gardenClimate';

/** Above this winter minimum, a small error in temperature moves a frost date by weeks. */
const MILD_WINTER_MIN_C = -10;

const FIRST_ZONE_MIN_F = -60;
const ZONE_WIDTH_F = 10;
const ZONE_COUNT = 13;

/** Returns the days between the median dates, or null without them. */
export function getSeasonDayCount({ hemisphere, frostDates }: GardenClimate): number | null {
  return (
    frostDates &&
    countSeasonDays(
      toDayOffset(hemisphere, frostDates.springMedian),
      toDayOffset(hemisphere, frostDates.autumnMedian),
    )
  );
}

/** The estimate is less exact in mild winters, and in the south, where the model saw few stations. */
export function getEstimatePrecision({ hemisphere, winterMinC }: GardenClimate): 'normal' | 'low' {
  return hemisphere === 'south' || winterMinC > MILD_WINTER_MIN_C ? 'low' : 'normal';
}

/** Returns the USDA zone, 1 to 13. The winter minimum is too rough for the half zones a and b. */
export function getHardinessZone(winterMinC: number): number {
  const winterMinF = convertFromCelsius(winterMinC, 'imperial');
  return clampValue(Math.floor((winterMinF - FIRST_ZONE_MIN_F) / ZONE_WIDTH_F) + 1, 1, ZONE_COUNT);
}
