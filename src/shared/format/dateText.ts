import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import {
  countDaysBetween,
  getYear,
  parseIsoDate,
  toIsoDate,
  type IsoDate,
  type MonthDay,
} from '../../domain/dates/isoDate';
import { getOrCompute } from '../../domain/records/collections';
import type { common } from '../../i18n/en/common';
import { i18n } from '../../i18n/i18n';

type DatePattern = keyof typeof common.datePatterns;

/** Any year without 29 February serves for a date whose year is not shown. */
const COMMON_YEAR = 2001;

const DAY_UNIT = { name: 'day', dayCount: 1 } as const;
const RELATIVE_UNITS = [
  { name: 'month', dayCount: 30.4, fromDayCount: 70 },
  { name: 'week', dayCount: 7, fromDayCount: 21 },
] as const;

/** A list repeats a few dates many times, and date-fns parses the pattern on every call. */
const dateTexts = new Map<string, string>();

function formatDate(day: IsoDate | MonthDay, pattern: DatePattern): string {
  return getOrCompute(dateTexts, `${pattern} ${day}`, () => {
    const date = parseIsoDate(day.length === 'MM-DD'.length ? `${COMMON_YEAR}-${day}` : day);
    return format(date, i18n.t(`datePatterns.${pattern}`));
  });
}

/** "15 April" */
export function formatDay(day: IsoDate | MonthDay): string {
  return formatDate(day, 'day');
}

/** "15 Apr" */
export function formatShortDay(day: IsoDate | MonthDay): string {
  return formatDate(day, 'shortDay');
}

/** "15 April 2027" */
export function formatFullDate(date: IsoDate): string {
  return formatDate(date, 'fullDate');
}

/** "15 April" in the year of `today`, and "15 April 2028" in any other. */
export function formatDayOrFullDate(date: IsoDate, today: IsoDate): string {
  return getYear(date) === getYear(today) ? formatDay(date) : formatFullDate(date);
}

/** "Thursday 15 April", with the year when it is not that of `today`. */
export function formatWeekdayDate(date: IsoDate, today: IsoDate = date): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'weekdayDate' : 'fullDate');
}

/** "Today", "Yesterday", "In 3 days" or "5 weeks ago". */
export function formatRelativeDay(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return i18n.t('relativeDay.today');
  }
  const distance = Math.abs(dayCount);
  const unit = RELATIVE_UNITS.find(({ fromDayCount }) => distance >= fromDayCount) ?? DAY_UNIT;
  const direction = dayCount > 0 ? 'future' : 'past';
  return i18n.t(`relativeDay.${direction}.${unit.name}`, { count: Math.round(distance / unit.dayCount) });
}

/** "April 2027" */
export function formatMonthYear(date: IsoDate): string {
  return formatDate(date, 'monthYear');
}

/** "April", "Apr" or "A" for `monthIndex` 3. */
export function formatMonth(
  monthIndex: number,
  pattern: 'month' | 'shortMonth' | 'narrowMonth' = 'month',
): string {
  return formatDate(toIsoDate(new Date(COMMON_YEAR, monthIndex)), pattern);
}

/** "M" for `weekdayIndex` 1. Sunday is 0 and 7. */
export function formatWeekdayInitial(weekdayIndex: number): string {
  return formatDate(toIsoDate(setDay(new Date(COMMON_YEAR, 0), weekdayIndex)), 'weekdayInitial');
}

/** "08:05" for 485. */
export function formatClockTime(minuteOfDay: number): string {
  return format(new Date(COMMON_YEAR, 0, 1, 0, Math.round(minuteOfDay)), i18n.t('datePatterns.clockTime'));
}
