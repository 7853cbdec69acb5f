import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`, never an instant. String order is date order. */
export type IsoDate = string;

/** A day that recurs every year, as `MM-DD`. */
export type MonthDay = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(parseIsoDate(date), dayCount));
}

export function subtractDays(date: IsoDate, dayCount: number): IsoDate {
  return addDays(date, -dayCount);
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonthsToDate(parseIsoDate(date), monthCount));
}

export function getMonthBounds(date: IsoDate): { startDate: IsoDate; endDate: IsoDate } {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: toIsoDate(lastDayOfMonth(parseIsoDate(date))) };
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January to 11 for December. */
export function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** 29 February maps to 28 February, so that the result exists in every year. */
export function getMonthDay(date: IsoDate): MonthDay {
  const monthDay = date.slice(5);
  return monthDay === '02-29' ? '02-28' : monthDay;
}
