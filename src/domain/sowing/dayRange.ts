import { millisecondsInDay } from 'date-fns/constants';
import { toEpochDay, type EpochDay, type IsoDate } from '../dates/isoDate';

/** Both ends are inclusive. */
export interface DayRange {
  startDay: EpochDay;
  endDay: EpochDay;
}

export function toDayRange(startDate: IsoDate, endDate: IsoDate): DayRange {
  return { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) };
}

/** `monthIndex` counts from January of `year` and may lie outside 0 to 11. */
export function getMonthRange(year: number, monthIndex: number): DayRange {
  return {
    startDay: Date.UTC(year, monthIndex, 1) / millisecondsInDay,
    endDay: Date.UTC(year, monthIndex + 1, 0) / millisecondsInDay,
  };
}

export function countRangeDays({ startDay, endDay }: DayRange): number {
  return endDay - startDay + 1;
}

export function shiftRanges(ranges: readonly DayRange[], dayCount: number): DayRange[] {
  return ranges.map(({ startDay, endDay }) => ({ startDay: startDay + dayCount, endDay: endDay + dayCount }));
}

/** Returns the days that are in both lists. Each list is sorted and free of overlaps, as is the result. */
export function intersectRanges(first: readonly DayRange[], second: readonly DayRange[]): DayRange[] {
  const intersections: DayRange[] = [];
  for (const firstRange of first) {
    for (const secondRange of second) {
      const startDay = Math.max(firstRange.startDay, secondRange.startDay);
      const endDay = Math.min(firstRange.endDay, secondRange.endDay);
      if (startDay <= endDay) {
        intersections.push({ startDay, endDay });
      }
    }
  }
  return intersections;
}

/** Returns the days that are in any of `ranges`, sorted, with adjacent and overlapping ranges joined. */
export function mergeRanges(ranges: readonly DayRange[]): DayRange[] {
  const merged: DayRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startDay - second.startDay)) {
    const previous = merged[merged.length - 1];
    if (previous && range.startDay <= previous.endDay + 1) {
      previous.endDay = Math.max(previous.endDay, range.endDay);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}
