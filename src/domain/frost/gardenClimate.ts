import type { MonthDay } from '../dates/isoDate';
import type { Hemisphere } from '../dates/season';
import type { FrostPattern } from '../records/garden';

export interface FrostDates<DateType = MonthDay> {
  springMedian: DateType;
  springSafe: DateType;
  autumnMedian: DateType;
  autumnSafe: DateType;
}

/** The climate that sowing dates use: the estimate after the gardener's own dates and logged frosts. */
export interface GardenClimate {
  hemisphere: Hemisphere;
  frostPattern: FrostPattern;
  /**
   * For the `rare` pattern: null, unless the gardener's own dates or logs give both medians.
   * For `yearRound`: the dates refer to -4 C, and are null where that is rare.
   */
  frostDates: FrostDates | null;
  /** From the earliest to the latest known frost of the frost year; null when none is known. */
  frostPeriod: { start: MonthDay; end: MonthDay } | null;
  winterMinC: number;
  /** The monthly arrays start with January in both hemispheres. */
  monthlyMeanC: readonly number[];
  monthlyMeanMinC: readonly number[];
  monthlyHeatDays: readonly number[];
}
