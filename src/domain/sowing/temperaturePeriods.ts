import { countRangeDays, intersectRanges, mergeRanges, shiftRanges, type DayRange } from './dayRange';
import { countLateSowingDays } from './lastSafeSow';
import {
  ESTABLISHMENT_DAYS,
  filterByOpeningDay,
  type OutdoorPeriod,
  type OutdoorPeriods,
} from './outdoorPeriod';
import type { SeasonCalendar } from './seasonCalendar';
import type { SowingTraits } from './sowingWindow';

/** A warm-season crop flowers about this long after it goes out, and sets no fruit in a hot month. */
const FLOWERING_DAYS = 60;
const MAX_WINDOW_COUNT = 2;
const MONTH_COUNT = 12;

interface PeriodConstraints {
  /** The crop spends `requiredDays` inside one of these ranges. */
  growingRanges: DayRange[];
  requiredDays: number;
  /** The outdoor date lies in one of these ranges. */
  outdoorRanges: DayRange[];
}

function getWarmSeasonConstraints(calendar: SeasonCalendar, traits: SowingTraits): PeriodConstraints {
  const { nonHotRanges, hotMonthCount } = calendar;
  const growingRanges = traits.frostTender ? calendar.warmNightRanges : calendar.mildMeanRanges;
  const endsInCoolAutumn = hotMonthCount === 0 && traits.lifecycle === 'annual';
  return {
    growingRanges,
    requiredDays: endsInCoolAutumn ? countLateSowingDays(traits) : countMaturingDays(traits),
    outdoorRanges:
      hotMonthCount === MONTH_COUNT
        ? growingRanges
        : mergeRanges([...nonHotRanges, ...shiftRanges(nonHotRanges, -FLOWERING_DAYS)]),
  };
}

function getCoolSeasonConstraints(calendar: SeasonCalendar, traits: SowingTraits): PeriodConstraints {
  const { nonHotRanges, mildMeanRanges } = calendar;
  const requiredDays = countMaturingDays(traits);
  return {
    growingRanges: nonHotRanges,
    requiredDays,
    outdoorRanges: intersectRanges(mildMeanRanges, shiftRanges(mildMeanRanges, -requiredDays)),
  };
}

function countMaturingDays({ lifecycle, dtm }: SowingTraits): number {
  return lifecycle === 'perennial' ? ESTABLISHMENT_DAYS : dtm;
}

function excludeFrost(
  { frostFreeRanges }: SeasonCalendar,
  traits: SowingTraits,
  ranges: DayRange[],
): DayRange[] {
  return traits.frostTender && frostFreeRanges ? intersectRanges(ranges, frostFreeRanges) : ranges;
}

function listPeriods(calendar: SeasonCalendar, constraints: PeriodConstraints): OutdoorPeriod[] {
  const { seasonRange, horizonDay } = calendar;
  const periods = constraints.growingRanges.flatMap(({ startDay, endDay }) =>
    intersectRanges([{ startDay, endDay: endDay - constraints.requiredDays }], constraints.outdoorRanges).map(
      (range) => ({ ...range, harvestLimitDay: endDay === horizonDay ? null : endDay, isMarginal: false }),
    ),
  );
  const isOpenAllYear = periods.some(
    ({ startDay, endDay }) => startDay < seasonRange.startDay && endDay > seasonRange.endDay,
  );
  return isOpenAllYear
    ? [{ ...seasonRange, harvestLimitDay: null, isMarginal: false }]
    : filterByOpeningDay(periods, seasonRange);
}

function keepLongestPeriods(periods: OutdoorPeriod[]): OutdoorPeriod[] {
  return periods
    .sort((first, second) => countRangeDays(second) - countRangeDays(first))
    .slice(0, MAX_WINDOW_COUNT)
    .sort((first, second) => first.startDay - second.startDay);
}

/** Applies to annuals and perennials. */
export function computeTemperaturePeriods(calendar: SeasonCalendar, traits: SowingTraits): OutdoorPeriods {
  const isCoolSeason = traits.temperatureClass === 'cool';
  const constraints = (isCoolSeason ? getCoolSeasonConstraints : getWarmSeasonConstraints)(calendar, traits);
  const growingRanges = excludeFrost(calendar, traits, constraints.growingRanges);
  const periods = listPeriods(calendar, { ...constraints, growingRanges });
  if (periods.length > 0) {
    const isPerennial = traits.lifecycle === 'perennial';
    return keepLongestPeriods(periods).map((period) =>
      isPerennial ? { ...period, harvestLimitDay: null } : period,
    );
  }
  if (!isCoolSeason) {
    return growingRanges.length === 0 ? 'tooCold' : 'seasonTooShort';
  }
  const fallbackRanges = excludeFrost(calendar, traits, calendar.fallbackRanges);
  const fallbackPeriods = filterByOpeningDay(fallbackRanges, calendar.seasonRange).map((range) => ({
    ...range,
    harvestLimitDay: null,
    isMarginal: true,
  }));
  return fallbackPeriods.length > 0 ? fallbackPeriods : 'seasonTooShort';
}
