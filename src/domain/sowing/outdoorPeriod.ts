import type { DayRange, EpochDay } from './dayRange';
import type { NoWindowReason } from './sowingWindow';

/** A perennial needs time to root before its first winter or summer, but need not crop by then. */
export const ESTABLISHMENT_DAYS = 42;

/** The days on which a crop can go outside: a sowing window before its other dates are derived. */
export interface OutdoorPeriod extends DayRange {
  /** Null where nothing in the climate ends the harvest. */
  harvestLimitDay: EpochDay | null;
  isMarginal: boolean;
}

/** Holds at least one period, or the reason why there is none. */
export type OutdoorPeriods = OutdoorPeriod[] | NoWindowReason;

export function filterByOpeningDay<Range extends DayRange>(ranges: Range[], seasonRange: DayRange): Range[] {
  return ranges.filter(({ startDay }) => startDay >= seasonRange.startDay && startDay <= seasonRange.endDay);
}
