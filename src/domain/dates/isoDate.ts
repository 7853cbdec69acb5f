import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { getOrCompute } from '../records/collections';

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

/** Days since 1970-01-01. Day arithmetic in integers is exact in every time zone, and fast on Hermes. */
export type EpochDay = number;

export function toEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / millisecondsInDay;
}

/** A garden's dates share a few hundred days a year, and formatting one costs more than computing it. */
const datesByDay = new Map<EpochDay, IsoDate>();

export function formatEpochDay(day: EpochDay): IsoDate {
  return getOrCompute(datesByDay, day, () => new Date(day * millisecondsInDay).toISOString().slice(0, 10));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatEpochDay(toEpochDay(date) + dayCount);
}

export function subtractDays(date: IsoDate, dayCount: number): IsoDate {
  return addDays(date, -dayCount);
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonthsToDate(parseIsoDate(date), monthCount));
}

export function getMonthBounds(date: IsoDate): { startDate: IsoDate; endDate: IsoDate } {
  return { startDate: `${getYearMonth(date)}-01`, endDate: toIsoDate(lastDayOfMonth(parseIsoDate(date))) };
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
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

/** Returns `YYYY-MM`. */
export function getYearMonth(date: IsoDate): string {
  return date.slice(0, 7);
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
