import type { EpochDay } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import type { DayRange } from './dayRange';
import { ESTABLISHMENT_DAYS, filterByOpeningDay, type OutdoorPeriods } from './outdoorPeriod';
import type { SeasonCalendar } from './seasonCalendar';
import type { SowingTraits } from './sowingWindow';

const PLANTING_DAYS_AFTER_AUTUMN_MEDIAN = 42;
/** Where the first frost comes near midwinter, waiting for it leaves no autumn to root in. */
const LATEST_OPENING_DAYS_BEFORE_COLDEST = 60;
const FIRST_PLANTING_DAYS_BEFORE_COLDEST = 90;
const LAST_PLANTING_DAYS_BEFORE_COLDEST = 30;

/** These stand in for the spring median, so that garlic (DTM 80) ripens 150 or 110 days after the coldest day. */
const SPRING_DAYS_AFTER_COLDEST = 70;
const HOT_CLIMATE_SPRING_DAYS_AFTER_COLDEST = 30;

/** Without a month below this mean, the crop lacks the cold spell that makes it bulb or flower. */
const CHILLING_MEAN_C = 20;

function listPlantingRanges({ basis, frostFreeRanges, coldestDays }: SeasonCalendar): DayRange[] {
  if (basis === 'temperature') {
    return coldestDays.map((coldestDay) => ({
      startDay: coldestDay - FIRST_PLANTING_DAYS_BEFORE_COLDEST,
      endDay: coldestDay - LAST_PLANTING_DAYS_BEFORE_COLDEST,
    }));
  }
  return (frostFreeRanges ?? []).map(({ endDay: autumnMedianDay }) => {
    const coldestDay =
      coldestDays.find((day) => Math.abs(day - autumnMedianDay) < LATEST_OPENING_DAYS_BEFORE_COLDEST) ??
      Infinity;
    return {
      startDay: Math.min(autumnMedianDay, coldestDay - LATEST_OPENING_DAYS_BEFORE_COLDEST),
      endDay: autumnMedianDay + PLANTING_DAYS_AFTER_AUTUMN_MEDIAN,
    };
  });
}

export function computeOverwinteredPeriods(climate: GardenClimate, calendar: SeasonCalendar): OutdoorPeriods {
  if (Math.min(...climate.monthlyMeanC) >= CHILLING_MEAN_C) {
    return 'tooWarm';
  }
  const { frostDays } = calendar;
  if (frostDays && frostDays.autumnMedian - frostDays.springMedian < ESTABLISHMENT_DAYS) {
    return 'tooCold';
  }
  const ranges = filterByOpeningDay(listPlantingRanges(calendar), calendar.seasonRange);
  return ranges.length === 0
    ? 'tooCold'
    : ranges.map((range) => ({ ...range, harvestLimitDay: null, isMarginal: false }));
}

/** Converts `dtm`, which counts from the spring median, to days after an entry of `winterAnchorDays`. */
export function countDaysAfterAnchor({ basis, hotMonthCount }: SeasonCalendar, dtm: number): number {
  if (basis === 'frost') {
    return dtm;
  }
  return dtm + (hotMonthCount > 0 ? HOT_CLIMATE_SPRING_DAYS_AFTER_COLDEST : SPRING_DAYS_AFTER_COLDEST);
}

/** The crop ripens with the season, whenever it went in, provided that half of its spring growth is ahead. */
export function findRipeningAnchorDay(
  calendar: SeasonCalendar,
  { dtm }: SowingTraits,
  outdoorDay: EpochDay,
): EpochDay {
  const dayCount = countDaysAfterAnchor(calendar, dtm);
  return calendar.winterAnchorDays.find((day) => day + dayCount / 2 > outdoorDay) ?? outdoorDay;
}

export function computeOverwinteredHarvestDay(
  calendar: SeasonCalendar,
  traits: SowingTraits,
  outdoorDay: EpochDay,
): EpochDay {
  return findRipeningAnchorDay(calendar, traits, outdoorDay) + countDaysAfterAnchor(calendar, traits.dtm);
}
