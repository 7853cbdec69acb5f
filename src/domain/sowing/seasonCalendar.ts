import { weakMapMemoize } from 'reselect';
import { getSeasonRange } from '../dates/season';
import type { FrostDates, GardenClimate } from '../frost/gardenClimate';
import { getSeasonFrostDates } from '../frost/seasonFrostDates';
import { getMonthRange, mergeRanges, toEpochDay, type DayRange, type EpochDay } from './dayRange';
import { getSowingBasis, listHotMonthFlags } from './sowingBasis';

/** A tender crop stalls in colder nights, and a cool-season crop in a colder mean temperature. */
export const MIN_GROWING_TEMPERATURE_C = 10;
const FALLBACK_MONTH_COUNT = 3;
const MONTH_COUNT = 12;
const DAYS_PER_MONTH = 30;

/** A window of one season can end in the next, and a southern season spans two calendar years. */
const YEAR_OFFSETS = [-1, 0, 1, 2];

/** What the windows of every crop have in common. The range lists cover the years of `YEAR_OFFSETS`. */
export interface SeasonCalendar {
  basis: 'frost' | 'temperature';
  seasonRange: DayRange;
  frostDays: FrostDates<EpochDay> | null;
  /** From the spring safe date to the autumn median date; null without frost dates. */
  frostFreeRanges: DayRange[] | null;
  hotMonthCount: number;
  nonHotRanges: DayRange[];
  warmNightRanges: DayRange[];
  /** The day in spring on which nights typically reach 10 C; null when they never do or never drop below. */
  warmNightsDay: EpochDay | null;
  mildMeanRanges: DayRange[];
  /** The three consecutive months that suit a cool-season crop least badly. */
  fallbackRanges: DayRange[];
  /** The last day that the range lists cover. */
  horizonDay: EpochDay;
  /** In date order: the spring median dates, or the coldest days on the temperature basis. */
  winterAnchorDays: EpochDay[];
}

function getCyclicValue(monthlyValues: readonly number[], monthIndex: number): number {
  return monthlyValues[(monthIndex + MONTH_COUNT) % MONTH_COUNT] ?? 0;
}

function listMonthRanges(season: number, monthFlags: readonly boolean[]): DayRange[] {
  return mergeRanges(
    YEAR_OFFSETS.flatMap((yearOffset) =>
      monthFlags.flatMap((isIncluded, monthIndex) =>
        isIncluded ? [getMonthRange(season + yearOffset, monthIndex)] : [],
      ),
    ),
  );
}

function getFrostDays(climate: GardenClimate, season: number): FrostDates<EpochDay> | null {
  const dates = getSeasonFrostDates(climate, season);
  return (
    dates && {
      springMedian: toEpochDay(dates.springMedian),
      springSafe: toEpochDay(dates.springSafe),
      autumnMedian: toEpochDay(dates.autumnMedian),
      autumnSafe: toEpochDay(dates.autumnSafe),
    }
  );
}

/** Selects the coolest months, or the warmest in a climate that is too cold all year. */
function listFallbackMonthFlags({ monthlyMeanC }: GardenClimate): boolean[] {
  const totalsC = monthlyMeanC.map(
    (meanC, index) =>
      getCyclicValue(monthlyMeanC, index - 1) + meanC + getCyclicValue(monthlyMeanC, index + 1),
  );
  const isTooWarm = Math.min(...monthlyMeanC) >= MIN_GROWING_TEMPERATURE_C;
  const centerIndex = totalsC.indexOf(isTooWarm ? Math.min(...totalsC) : Math.max(...totalsC));
  return totalsC.map(
    (_, index) => (index - centerIndex + 1 + MONTH_COUNT) % MONTH_COUNT < FALLBACK_MONTH_COUNT,
  );
}

/** Takes the vertex of the parabola through the coldest monthly mean and its two neighbours. */
function listColdestDays({ monthlyMeanC }: GardenClimate, season: number): EpochDay[] {
  const coldestC = Math.min(...monthlyMeanC);
  const monthIndex = monthlyMeanC.indexOf(coldestC);
  const riseBeforeC = getCyclicValue(monthlyMeanC, monthIndex - 1) - coldestC;
  const riseAfterC = getCyclicValue(monthlyMeanC, monthIndex + 1) - coldestC;
  const totalRiseC = riseBeforeC + riseAfterC;
  const monthFraction = totalRiseC === 0 ? 0.5 : riseBeforeC / totalRiseC;
  const dayOffset = Math.round(monthFraction * DAYS_PER_MONTH);
  return YEAR_OFFSETS.map(
    (yearOffset) => getMonthRange(season + yearOffset, monthIndex).startDay + dayOffset,
  );
}

/** Interpolates between the monthly means, each taken as the value at the middle of its month. */
function findWarmNightsDay({ hemisphere, monthlyMeanMinC }: GardenClimate, season: number): EpochDay | null {
  const firstMonthIndex = hemisphere === 'north' ? 0 : MONTH_COUNT / 2;
  for (let monthIndex = firstMonthIndex; monthIndex < firstMonthIndex + MONTH_COUNT; monthIndex++) {
    const minC = getCyclicValue(monthlyMeanMinC, monthIndex);
    const nextMinC = getCyclicValue(monthlyMeanMinC, monthIndex + 1);
    if (minC < MIN_GROWING_TEMPERATURE_C && nextMinC >= MIN_GROWING_TEMPERATURE_C) {
      const monthFraction = 0.5 + (MIN_GROWING_TEMPERATURE_C - minC) / (nextMinC - minC);
      return getMonthRange(season, monthIndex).startDay + Math.round(monthFraction * DAYS_PER_MONTH);
    }
  }
  return null;
}

function buildSeasonCalendar(climate: GardenClimate, season: number): SeasonCalendar {
  const basis = getSowingBasis(climate);
  const { startDate, endDate } = getSeasonRange(climate.hemisphere, season);
  const yearlyFrostDays = YEAR_OFFSETS.flatMap(
    (yearOffset) => getFrostDays(climate, season + yearOffset) ?? [],
  );
  const hotFlags = listHotMonthFlags(climate);
  const nonHotFlags = hotFlags.map((isHot) => !isHot);
  const warmNightFlags = climate.monthlyMeanMinC.map((minC) => Math.round(minC) >= MIN_GROWING_TEMPERATURE_C);
  const mildMeanFlags = climate.monthlyMeanC.map((meanC) => meanC >= MIN_GROWING_TEMPERATURE_C);
  return {
    basis,
    seasonRange: { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) },
    frostDays: getFrostDays(climate, season),
    frostFreeRanges:
      climate.frostDates &&
      yearlyFrostDays.map((days) => ({ startDay: days.springSafe, endDay: days.autumnMedian })),
    hotMonthCount: hotFlags.filter(Boolean).length,
    nonHotRanges: listMonthRanges(season, nonHotFlags),
    warmNightRanges: listMonthRanges(season, warmNightFlags),
    warmNightsDay: findWarmNightsDay(climate, season),
    mildMeanRanges: listMonthRanges(season, mildMeanFlags),
    fallbackRanges: listMonthRanges(season, listFallbackMonthFlags(climate)),
    horizonDay: getMonthRange(season + Math.max(...YEAR_OFFSETS), MONTH_COUNT - 1).endDay,
    winterAnchorDays:
      basis === 'frost' ? yearlyFrostDays.map((days) => days.springMedian) : listColdestDays(climate, season),
  };
}

/** Memoised by the identity of `climate`, so that the whole catalogue shares one calendar a season. */
export const getSeasonCalendar = weakMapMemoize(buildSeasonCalendar);
