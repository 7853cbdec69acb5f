import type { EpochDay } from '../dates/isoDate';
import { countRangeDays, type DayRange } from './dayRange';
import type { NoWindowReason, SowingTraits } from './sowingWindow';

/** A crop that stays in over winter needs this long to root, but need not yield by then. */
export const ESTABLISHMENT_DAYS = 42;

/** However early the heat arrives, a crop can go out for this long once spring allows it. */
const SPRING_OPENING_DAYS = 14;

/** A shorter second window comes from rounding to whole months, not from the climate. */
const MIN_SECOND_WINDOW_DAYS = 7;

/** The days on which a crop can go outside: a sowing window before its other dates are derived. */
export interface OutdoorPeriod extends DayRange {
  /** Null where nothing in the climate ends the harvest. */
  harvestLimitDay: EpochDay | null;
  isMarginal: boolean;
  needsFrostCover?: boolean;
}

/** Holds at least one period, or the reason why there is none. */
export type OutdoorPeriods = OutdoorPeriod[] | NoWindowReason;

export function countMaturingDays({ lifecycle, dtm }: SowingTraits): number {
  return lifecycle === 'perennial' ? ESTABLISHMENT_DAYS : dtm;
}

export function getSpringOpening({ startDay }: DayRange): DayRange {
  return { startDay, endDay: startDay + SPRING_OPENING_DAYS - 1 };
}

export function filterByOpeningDay<Range extends DayRange>(ranges: Range[], seasonRange: DayRange): Range[] {
  return ranges.filter(({ startDay }) => startDay >= seasonRange.startDay && startDay <= seasonRange.endDay);
}

/** Keeps the longest of `ranges` and, unless it is negligible, the second longest, in date order. */
export function keepLongestRanges<Range extends DayRange>(ranges: readonly Range[]): Range[] {
  const [longest, second] = [...ranges].sort((first, other) => countRangeDays(other) - countRangeDays(first));
  return ranges.filter(
    (range) => range === longest || (range === second && countRangeDays(range) >= MIN_SECOND_WINDOW_DAYS),
  );
}
