import { monthsInYear } from 'date-fns/constants';
import { formatEpochDay, getMonthIndex, getYear, toEpochDay } from '../dates/isoDate';
import { getMonthRange, toDayRange, type DayRange } from './dayRange';
import { findRipeningAnchorDay } from './overwinteredPeriods';
import type { SeasonCalendar } from './seasonCalendar';
import { computeLastHarvestDate } from './sowingDates';
import type { SowingSchedule, SowingTraits, SowingWindow } from './sowingWindow';

/** The frost-free months that a crop spends in the ground, which decide whether a bed has enough light. */
export interface GrowingPeriod {
  /** 0 for January. */
  firstMonthIndex: number;
  /** From the first month on, at most twelve: the days of the period that fall in each month. */
  monthlyDayCounts: number[];
}

export function buildGrowingPeriod({ startDay, endDay }: DayRange): GrowingPeriod {
  const startDate = formatEpochDay(startDay);
  const year = getYear(startDate);
  const firstMonthIndex = getMonthIndex(startDate);
  const monthlyDayCounts: number[] = [];
  for (let day = startDay; day <= endDay && monthlyDayCounts.length < monthsInYear;) {
    const nextMonthDay = getMonthRange(year, firstMonthIndex + monthlyDayCounts.length).endDay + 1;
    monthlyDayCounts.push(Math.min(nextMonthDay, endDay + 1) - day);
    day = nextMonthDay;
  }
  return { firstMonthIndex, monthlyDayCounts };
}

function getGrowingRange(calendar: SeasonCalendar, traits: SowingTraits, window: SowingWindow): DayRange {
  const { frostDays, seasonRange } = calendar;
  const outdoorDay = toEpochDay(window.outdoorDate);
  switch (traits.lifecycle) {
    case 'perennial':
      return frostDays ? { startDay: frostDays.springMedian, endDay: frostDays.autumnMedian } : seasonRange;
    case 'overwintered':
      return {
        startDay: Math.max(outdoorDay, findRipeningAnchorDay(calendar, traits, outdoorDay)),
        endDay: toEpochDay(window.harvestStartDate),
      };
    case 'annual':
      return { startDay: outdoorDay, endDay: toEpochDay(computeLastHarvestDate(traits, window)) };
  }
}

/** Returns one period a window, or that of the partial harvest; none when the crop cannot be grown. */
export function listGrowingPeriods(
  calendar: SeasonCalendar,
  traits: SowingTraits,
  { windows, partialHarvest }: SowingSchedule,
): GrowingPeriod[] {
  const ranges = partialHarvest
    ? [toDayRange(partialHarvest.outdoorDate, partialHarvest.harvestLimitDate)]
    : windows.map((window) => getGrowingRange(calendar, traits, window));
  return ranges.map(buildGrowingPeriod);
}

/** Weights each month by its days. `period` must hold at least one day. */
export function computeMeanHours(period: GrowingPeriod, monthlyHours: readonly number[]): number {
  let totalHours = 0;
  let totalDayCount = 0;
  period.monthlyDayCounts.forEach((dayCount, monthOffset) => {
    totalHours += dayCount * (monthlyHours[(period.firstMonthIndex + monthOffset) % monthsInYear] ?? 0);
    totalDayCount += dayCount;
  });
  return totalHours / totalDayCount;
}
