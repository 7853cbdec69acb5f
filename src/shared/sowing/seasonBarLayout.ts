import { monthsInYear } from 'date-fns/constants';
import { formatEpochDay, getMonthIndex, getYear, toEpochDay, type IsoDate } from '../../domain/dates/isoDate';
import { getSeasonOfDate, type DateRange } from '../../domain/dates/season';
import { getDateInFrostYear } from '../../domain/frost/frostYear';
import type { GardenClimate } from '../../domain/frost/gardenClimate';
import { getSeasonFrostDates } from '../../domain/frost/seasonFrostDates';
import { countRangeDays, getMonthRange, toDayRange } from '../../domain/sowing/dayRange';

/** A horizontal extent in percent of the axis. */
interface BarExtent {
  left: `${number}%`;
  width: `${number}%`;
}

/** Returns null when `span` lies outside `axis`; otherwise it is clipped to it. */
export function getBarExtent(axis: DateRange, span: DateRange): BarExtent | null {
  const axisDays = toDayRange(axis.startDate, axis.endDate);
  const startDay = Math.max(toEpochDay(span.startDate), axisDays.startDay);
  const endDay = Math.min(toEpochDay(span.endDate), axisDays.endDay);
  if (startDay > endDay) {
    return null;
  }
  const percentPerDay = 100 / countRangeDays(axisDays);
  return {
    left: `${(startDay - axisDays.startDay) * percentPerDay}%`,
    width: `${countRangeDays({ startDay, endDay }) * percentPerDay}%`,
  };
}

function getMonthDates(date: IsoDate, monthOffset: number): DateRange {
  const { startDay, endDay } = getMonthRange(getYear(date), getMonthIndex(date) + monthOffset);
  return { startDate: formatEpochDay(startDay), endDate: formatEpochDay(endDay) };
}

export function listAxisMonths({ startDate, endDate }: DateRange): DateRange[] {
  const yearCount = getYear(endDate) - getYear(startDate);
  const monthCount = yearCount * monthsInYear + getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
  return Array.from({ length: monthCount }, (_, monthOffset) => getMonthDates(startDate, monthOffset));
}

/** Returns `season` when it holds `dates`, and otherwise at least twelve whole months that do. */
export function fitAxis(season: DateRange, dates: DateRange): DateRange {
  if (dates.startDate >= season.startDate && dates.endDate <= season.endDate) {
    return season;
  }
  const twelfthMonth = getMonthDates(dates.startDate, monthsInYear - 1);
  const lastMonth = dates.endDate > twelfthMonth.endDate ? getMonthDates(dates.endDate, 0) : twelfthMonth;
  return { startDate: getMonthDates(dates.startDate, 0).startDate, endDate: lastMonth.endDate };
}

/** Returns where frost is possible, then where it is likely, in the winter before the spring of `season`. */
function listWinterBands(climate: GardenClimate, season: number): DateRange[] {
  const before = getSeasonFrostDates(climate, season - 1);
  const after = getSeasonFrostDates(climate, season);
  if (before && after) {
    return [
      { startDate: before.autumnSafe, endDate: after.springSafe },
      { startDate: before.autumnMedian, endDate: after.springMedian },
    ];
  }
  const { hemisphere, frostPeriod } = climate;
  if (!frostPeriod) {
    return [];
  }
  const frostYear = hemisphere === 'north' ? season - 1 : season;
  const startDate = getDateInFrostYear(hemisphere, frostYear, frostPeriod.start);
  return [{ startDate, endDate: getDateInFrostYear(hemisphere, frostYear, frostPeriod.end) }];
}

export function listFrostBands(climate: GardenClimate, axis: DateRange): DateRange[] {
  const firstSeason = getSeasonOfDate(climate.hemisphere, axis.startDate);
  const winterCount = getSeasonOfDate(climate.hemisphere, axis.endDate) - firstSeason + 2;
  return Array.from({ length: winterCount }, (_, offset) =>
    listWinterBands(climate, firstSeason + offset),
  ).flat();
}
