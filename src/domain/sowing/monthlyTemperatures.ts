import { monthsInYear } from 'date-fns/constants';
import type { EpochDay } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import { getMonthRange, type DayRange } from './dayRange';

/** A tender crop stalls in colder nights, and a cool-season crop in a colder mean temperature. */
export const MIN_GROWING_TEMPERATURE_C = 10;

const FALLBACK_MONTH_COUNT = 3;
const DAYS_PER_MONTH = 30;

function getCyclicValue(monthlyValues: readonly number[], monthIndex: number): number {
  return monthlyValues[(monthIndex + monthsInYear) % monthsInYear] ?? 0;
}

function getDayInMonth(year: number, monthIndex: number, monthFraction: number): EpochDay {
  return getMonthRange(year, monthIndex).startDay + Math.round(monthFraction * DAYS_PER_MONTH);
}

/** Selects the coolest months, or the warmest in a climate that is too cold all year. */
export function listFallbackMonthFlags({ monthlyMeanC }: GardenClimate): boolean[] {
  const totalsC = monthlyMeanC.map(
    (meanC, index) =>
      getCyclicValue(monthlyMeanC, index - 1) + meanC + getCyclicValue(monthlyMeanC, index + 1),
  );
  const isTooWarm = Math.min(...monthlyMeanC) >= MIN_GROWING_TEMPERATURE_C;
  const centerIndex = totalsC.indexOf(isTooWarm ? Math.min(...totalsC) : Math.max(...totalsC));
  return totalsC.map(
    (_, index) => (index - centerIndex + 1 + monthsInYear) % monthsInYear < FALLBACK_MONTH_COUNT,
  );
}

/** Takes the vertex of the parabola through the coldest monthly mean and its two neighbours. */
export function findColdestDay({ monthlyMeanC }: GardenClimate, year: number): EpochDay {
  const coldestC = Math.min(...monthlyMeanC);
  const monthIndex = monthlyMeanC.indexOf(coldestC);
  const riseBeforeC = getCyclicValue(monthlyMeanC, monthIndex - 1) - coldestC;
  const riseAfterC = getCyclicValue(monthlyMeanC, monthIndex + 1) - coldestC;
  const totalRiseC = riseBeforeC + riseAfterC;
  return getDayInMonth(year, monthIndex, totalRiseC === 0 ? 0.5 : riseBeforeC / totalRiseC);
}

/**
 * Returns the days from when nights rise through `thresholdC` in `season` to the end of the first month
 * above it, or null when they never cross it. A monthly mean is taken as the value at mid-month.
 */
export function findWarmingPeriod(
  { hemisphere, monthlyMeanMinC }: GardenClimate,
  season: number,
  thresholdC: number,
): DayRange | null {
  const firstMonthIndex = hemisphere === 'north' ? 0 : monthsInYear / 2;
  for (let monthIndex = firstMonthIndex; monthIndex < firstMonthIndex + monthsInYear; monthIndex++) {
    const minC = getCyclicValue(monthlyMeanMinC, monthIndex);
    const nextMinC = getCyclicValue(monthlyMeanMinC, monthIndex + 1);
    if (minC < thresholdC && nextMinC >= thresholdC) {
      const startDay = getDayInMonth(season, monthIndex, 0.5 + (thresholdC - minC) / (nextMinC - minC));
      return { startDay, endDay: getMonthRange(season, monthIndex + 1).endDay };
    }
  }
  return null;
}
