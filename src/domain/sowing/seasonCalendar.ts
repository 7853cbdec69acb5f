import { monthsInYear } from 'date-fns/constants';
import { weakMapMemoize } from 'reselect';
import { toEpochDay, type EpochDay } from '../dates/isoDate';
import { getSeasonRange } from '../dates/season';
import type { FrostDates, GardenClimate } from '../frost/gardenClimate';
import { getSeasonFrostDates } from '../frost/seasonFrostDates';
import { getMonthRange, mergeRanges, toDayRange, type DayRange } from './dayRange';
import {
  findColdestDay,
  findWarmingPeriod,
  listFallbackMonthFlags,
  MIN_GROWING_TEMPERATURE_C,
} from './monthlyTemperatures';
import { countHotMonths, getSowingBasis, hasMildWinter, listHotMonthFlags } from './sowingBasis';
import type { SowingSchedule } from './sowingWindow';

/** A monthly mean from this value up rounds to `MIN_GROWING_TEMPERATURE_C`. */
const WARM_NIGHT_MIN_C = MIN_GROWING_TEMPERATURE_C - 0.5;

/** A window of one season can end in the next, and a southern season spans two calendar years. */
const YEAR_OFFSETS = [-1, 0, 1, 2];

/** What the windows of every crop have in common. The range lists cover the years of `YEAR_OFFSETS`. */
export interface SeasonCalendar {
  basis: SowingSchedule['basis'];
  seasonRange: DayRange;
  frostDays: FrostDates<EpochDay> | null;
  /** From the spring safe date to the autumn median date; null without frost dates. */
  frostFreeRanges: DayRange[] | null;
  hasMildWinter: boolean;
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
  coldestDays: EpochDay[];
  /** In date order: the spring median dates, or the coldest days on the temperature basis. */
  winterAnchorDays: EpochDay[];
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

/** Starts on the day that nights warm up when that is before the first warm month, so that 9.4 C does not cost a month. */
function listWarmNightRanges(climate: GardenClimate, season: number): DayRange[] {
  const monthFlags = climate.monthlyMeanMinC.map((minC) => minC >= WARM_NIGHT_MIN_C);
  const warmingRanges = YEAR_OFFSETS.flatMap(
    (yearOffset) => findWarmingPeriod(climate, season + yearOffset, WARM_NIGHT_MIN_C) ?? [],
  );
  return mergeRanges([...listMonthRanges(season, monthFlags), ...warmingRanges]);
}

function buildSeasonCalendar(climate: GardenClimate, season: number): SeasonCalendar {
  const basis = getSowingBasis(climate);
  const { startDate, endDate } = getSeasonRange(climate.hemisphere, season);
  const yearlyFrostDays = YEAR_OFFSETS.flatMap(
    (yearOffset) => getFrostDays(climate, season + yearOffset) ?? [],
  );
  const nonHotFlags = listHotMonthFlags(climate).map((isHot) => !isHot);
  const coldestDays = YEAR_OFFSETS.map((yearOffset) => findColdestDay(climate, season + yearOffset));
  const mildMeanFlags = climate.monthlyMeanC.map((meanC) => meanC >= MIN_GROWING_TEMPERATURE_C);
  return {
    basis,
    seasonRange: toDayRange(startDate, endDate),
    frostDays: getFrostDays(climate, season),
    frostFreeRanges:
      climate.frostDates &&
      yearlyFrostDays.map((days) => ({ startDay: days.springSafe, endDay: days.autumnMedian })),
    hasMildWinter: hasMildWinter(climate),
    hotMonthCount: countHotMonths(climate),
    nonHotRanges: listMonthRanges(season, nonHotFlags),
    warmNightRanges: listWarmNightRanges(climate, season),
    warmNightsDay: findWarmingPeriod(climate, season, MIN_GROWING_TEMPERATURE_C)?.startDay ?? null,
    mildMeanRanges: listMonthRanges(season, mildMeanFlags),
    fallbackRanges: listMonthRanges(season, listFallbackMonthFlags(climate)),
    horizonDay: getMonthRange(season + Math.max(...YEAR_OFFSETS), monthsInYear - 1).endDay,
    coldestDays,
    winterAnchorDays: basis === 'frost' ? yearlyFrostDays.map((days) => days.springMedian) : coldestDays,
  };
}

/** Memoised by the identity of `climate`, so that the whole catalogue shares one calendar a season. */
export const getSeasonCalendar = weakMapMemoize(buildSeasonCalendar);
