import { monthsInYear } from 'date-fns/constants';
import { intersectRanges, mergeRanges, shiftRanges, type DayRange } from './dayRange';
import { countLateSowingDays } from './lastSafeSow';
import {
  countMaturingDays,
  filterByOpeningDay,
  getSpringOpening,
  keepLongestRanges,
  type OutdoorPeriod,
  type OutdoorPeriods,
} from './outdoorPeriod';
import type { SeasonCalendar } from './seasonCalendar';
import type { SowingTraits } from './sowingWindow';

/** A warm-season crop flowers between these days after it goes out, and sets no fruit if both are hot. */
const FLOWERING_DAYS = [30, 60];

interface PeriodConstraints {
  /** The crop spends `requiredDays` inside one of these ranges. */
  growingRanges: DayRange[];
  requiredDays: number;
  /** The outdoor date lies in one of these ranges. */
  outdoorRanges: DayRange[];
}

function getWarmSeasonConstraints(calendar: SeasonCalendar, traits: SowingTraits): PeriodConstraints {
  const { nonHotRanges, hotMonthCount, warmNightRanges, mildMeanRanges } = calendar;
  const growingRanges = excludeFrost(calendar, traits, traits.frostTender ? warmNightRanges : mildMeanRanges);
  const endsInCoolAutumn = hotMonthCount === 0 && traits.lifecycle === 'annual';
  const coolFloweringRanges = FLOWERING_DAYS.flatMap((dayCount) => shiftRanges(nonHotRanges, -dayCount));
  return {
    growingRanges,
    requiredDays: endsInCoolAutumn ? countLateSowingDays(traits) : countMaturingDays(traits),
    outdoorRanges:
      hotMonthCount === monthsInYear || traits.isHeatTolerant
        ? growingRanges
        : mergeRanges([...growingRanges.map(getSpringOpening), ...coolFloweringRanges]),
  };
}

function getCoolSeasonConstraints(calendar: SeasonCalendar, traits: SowingTraits): PeriodConstraints {
  const { nonHotRanges, mildMeanRanges } = calendar;
  const requiredDays = countMaturingDays(traits);
  return {
    growingRanges: excludeFrost(calendar, traits, nonHotRanges),
    requiredDays,
    outdoorRanges: intersectRanges(mildMeanRanges, shiftRanges(mildMeanRanges, -requiredDays)),
  };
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

/** Between a hot summer and light frosts, a tender cool-season crop grows through the winter under cover. */
function listCoveredPeriods(calendar: SeasonCalendar, traits: SowingTraits): OutdoorPeriod[] {
  const constraints = getCoolSeasonConstraints(calendar, { ...traits, frostTender: false });
  return listPeriods(calendar, constraints).map((period) => ({ ...period, needsFrostCover: true }));
}

/** Applies to annuals and perennials. */
export function computeTemperaturePeriods(calendar: SeasonCalendar, traits: SowingTraits): OutdoorPeriods {
  const isCoolSeason = traits.temperatureClass === 'cool';
  const constraints = (isCoolSeason ? getCoolSeasonConstraints : getWarmSeasonConstraints)(calendar, traits);
  const uncoveredPeriods = listPeriods(calendar, constraints);
  const needsCover = uncoveredPeriods.length === 0 && isCoolSeason && calendar.hotMonthCount > 0;
  const periods = needsCover ? listCoveredPeriods(calendar, traits) : uncoveredPeriods;
  if (periods.length > 0) {
    const isPerennial = traits.lifecycle === 'perennial';
    return keepLongestRanges(periods).map((period) =>
      isPerennial ? { ...period, harvestLimitDay: null } : period,
    );
  }
  if (!isCoolSeason) {
    return constraints.growingRanges.length === 0 ? 'tooCold' : 'seasonTooShort';
  }
  const fallbackRanges = excludeFrost(calendar, traits, calendar.fallbackRanges);
  const fallbackPeriods = filterByOpeningDay(fallbackRanges, calendar.seasonRange).map((range) => ({
    ...range,
    harvestLimitDay: null,
    isMarginal: true,
  }));
  return fallbackPeriods.length > 0 ? fallbackPeriods : 'seasonTooShort';
}
