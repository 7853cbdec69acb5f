import type { EpochDay } from '../dates/isoDate';
import type { FrostDates } from '../frost/gardenClimate';
import { intersectRanges, mergeRanges, shiftRanges, type DayRange } from './dayRange';
import { countLateSowingDays } from './lastSafeSow';
import {
  countMaturingDays,
  ESTABLISHMENT_DAYS,
  getSpringOpening,
  type OutdoorPeriods,
} from './outdoorPeriod';
import type { SeasonCalendar } from './seasonCalendar';
import type { SowingTraits } from './sowingWindow';

const SUMMER_BREAK_MIN_HOT_MONTHS = 2;

export function getFirstOutdoorDay(frostDays: FrostDates<EpochDay>, traits: SowingTraits): EpochDay {
  return traits.frostTender ? frostDays.springSafe : frostDays.springMedian;
}

/** With a mild winter, a warm-season annual stops with the last month of 10 C, weeks before the first frost. */
export function getSeasonEndDay(
  { hasMildWinter, mildMeanRanges }: SeasonCalendar,
  { springSafe, autumnMedian }: FrostDates<EpochDay>,
  traits: SowingTraits,
): EpochDay {
  if (!hasMildWinter || traits.temperatureClass !== 'warm' || traits.lifecycle !== 'annual') {
    return autumnMedian;
  }
  const growingRanges = intersectRanges([{ startDay: springSafe, endDay: autumnMedian }], mildMeanRanges);
  return growingRanges.at(0)?.endDay ?? autumnMedian;
}

/** A cool-season crop that matures in a hot month bolts, so a hot summer splits its window in two. */
function excludeSummer(calendar: SeasonCalendar, traits: SowingTraits, range: DayRange): DayRange[] {
  if (traits.temperatureClass !== 'cool' || calendar.hotMonthCount < SUMMER_BREAK_MIN_HOT_MONTHS) {
    return [range];
  }
  const coolMaturityRanges = shiftRanges(calendar.nonHotRanges, -countMaturingDays(traits));
  return intersectRanges([range], mergeRanges([getSpringOpening(range), ...coolMaturityRanges]));
}

/** Applies to annuals and perennials. */
export function computeFrostPeriods(calendar: SeasonCalendar, traits: SowingTraits): OutdoorPeriods {
  const { frostDays, warmNightRanges } = calendar;
  if (!frostDays) {
    return 'tooCold';
  }
  const isPerennial = traits.lifecycle === 'perennial';
  const startDay = getFirstOutdoorDay(frostDays, traits);
  const seasonEndDay = getSeasonEndDay(calendar, frostDays, traits);
  const endDay = seasonEndDay - (isPerennial ? ESTABLISHMENT_DAYS : countLateSowingDays(traits));
  if (endDay < startDay) {
    return 'seasonTooShort';
  }
  return excludeSummer(calendar, traits, { startDay, endDay }).map((range) => ({
    ...range,
    harvestLimitDay: isPerennial ? null : seasonEndDay,
    isMarginal: traits.temperatureClass === 'warm' && warmNightRanges.length === 0,
  }));
}
