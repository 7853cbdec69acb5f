import { getYear, type IsoDate, type MonthDay } from './isoDate';

export type Hemisphere = 'north' | 'south';

/** A season runs from midwinter to midwinter and is numbered by the year of its spring. */
const SEASON_START: Record<Hemisphere, MonthDay> = { north: '01-01', south: '07-01' };
const SEASON_END: Record<Hemisphere, MonthDay> = { north: '12-31', south: '06-30' };

export function getHemisphere(lat: number): Hemisphere {
  return lat < 0 ? 'south' : 'north';
}

export function getSeasonOfDate(hemisphere: Hemisphere, date: IsoDate): number {
  const year = getYear(date);
  return date >= `${year}-${SEASON_START[hemisphere]}` ? year : year - 1;
}

/** Returns the one date with `monthDay` that falls inside `season`. */
export function getDateInSeason(hemisphere: Hemisphere, season: number, monthDay: MonthDay): IsoDate {
  const year = monthDay >= SEASON_START[hemisphere] ? season : season + 1;
  return `${year}-${monthDay}`;
}

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function getSeasonRange(hemisphere: Hemisphere, season: number): DateRange {
  return {
    startDate: getDateInSeason(hemisphere, season, SEASON_START[hemisphere]),
    endDate: getDateInSeason(hemisphere, season, SEASON_END[hemisphere]),
  };
}

/** Returns "2027" in the north and "2027-28" in the south. */
export function formatSeason(hemisphere: Hemisphere, season: number): string {
  return hemisphere === 'north' ? String(season) : `${season}-${String(season + 1).slice(2)}`;
}
