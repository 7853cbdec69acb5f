import {
  addDays,
  countDaysBetween,
  getMonthDay,
  getYear,
  type IsoDate,
  type MonthDay,
} from '../dates/isoDate';
import type { Hemisphere } from '../dates/season';
import { clampValue } from '../units/measures';

// A frost year runs from midsummer to midsummer, so each winter lies inside one. Frost dates are
// computed as day offsets from its start, which keeps them ordered across New Year.

export const FROST_YEAR_DAY_COUNT = 365;
export const LAST_DAY_OFFSET = FROST_YEAR_DAY_COUNT - 1;

const FROST_YEAR_START: Record<Hemisphere, MonthDay> = { north: '07-01', south: '01-01' };
const MONTH_DAY_COUNTS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Neither this year nor the next has a leap day. */
const REFERENCE_YEAR = 2001;

/** A frost year is numbered by the calendar year in which it starts. */
export function getFrostYear(hemisphere: Hemisphere, date: IsoDate): number {
  const year = getYear(date);
  return getMonthDay(date) >= FROST_YEAR_START[hemisphere] ? year : year - 1;
}

export function getDateInFrostYear(hemisphere: Hemisphere, frostYear: number, monthDay: MonthDay): IsoDate {
  const year = monthDay >= FROST_YEAR_START[hemisphere] ? frostYear : frostYear + 1;
  return `${year}-${getMonthDay(`${year}-${monthDay}`)}`;
}

function getReferenceStartDate(hemisphere: Hemisphere): IsoDate {
  return `${REFERENCE_YEAR}-${FROST_YEAR_START[hemisphere]}`;
}

export function toDayOffset(hemisphere: Hemisphere, monthDay: MonthDay): number {
  const date = getDateInFrostYear(hemisphere, REFERENCE_YEAR, monthDay);
  return countDaysBetween(getReferenceStartDate(hemisphere), date);
}

/** Rounds `dayOffset` and clamps it to the frost year. */
export function toMonthDay(hemisphere: Hemisphere, dayOffset: number): MonthDay {
  const clampedOffset = clampValue(Math.round(dayOffset), 0, LAST_DAY_OFFSET);
  return getMonthDay(addDays(getReferenceStartDate(hemisphere), clampedOffset));
}

/** The days from a last spring frost to the first autumn frost of the following frost year. */
export function countSeasonDays(springOffset: number, autumnOffset: number): number {
  return FROST_YEAR_DAY_COUNT - springOffset + autumnOffset;
}

export interface MonthSpan {
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
}

/** Returns each month's day offsets, January first in both hemispheres. */
export function getMonthSpans(hemisphere: Hemisphere): MonthSpan[] {
  let startOffset = toDayOffset(hemisphere, '01-01');
  return MONTH_DAY_COUNTS.map((dayCount) => {
    const span = { startOffset, endOffset: startOffset + dayCount };
    startOffset = span.endOffset % FROST_YEAR_DAY_COUNT;
    return span;
  });
}
