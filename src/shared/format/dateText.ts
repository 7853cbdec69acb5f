import { format } from 'date-fns/format';
import { getYear, parseIsoDate, type IsoDate, type MonthDay } from '../../domain/dates/isoDate';
import { i18n } from '../../i18n/i18n';

type DatePattern =
  'day' | 'shortDay' | 'fullDate' | 'weekdayDate' | 'monthYear' | 'month' | 'shortMonth' | 'narrowMonth';

/** Any year without 29 February serves for a date whose year is not shown. */
const COMMON_YEAR = 2001;

function formatDate(date: Date, pattern: DatePattern): string {
  return format(date, i18n.t(`datePatterns.${pattern}`));
}

function parseDay(day: IsoDate | MonthDay): Date {
  return parseIsoDate(day.length === 'MM-DD'.length ? `${COMMON_YEAR}-${day}` : day);
}

/** "15 April" */
export function formatDay(day: IsoDate | MonthDay): string {
  return formatDate(parseDay(day), 'day');
}

/** "15 Apr" */
export function formatShortDay(day: IsoDate | MonthDay): string {
  return formatDate(parseDay(day), 'shortDay');
}

/** "15 April 2027" */
export function formatFullDate(date: IsoDate): string {
  return formatDate(parseIsoDate(date), 'fullDate');
}

/** "15 April" in the year of `today`, and "15 April 2028" in any other. */
export function formatDayOrFullDate(date: IsoDate, today: IsoDate): string {
  return getYear(date) === getYear(today) ? formatDay(date) : formatFullDate(date);
}

/** "Thursday 15 April" */
export function formatWeekdayDate(date: IsoDate): string {
  return formatDate(parseIsoDate(date), 'weekdayDate');
}

/** "April 2027" */
export function formatMonthYear(date: IsoDate): string {
  return formatDate(parseIsoDate(date), 'monthYear');
}

/** "April", "Apr" or "A" for `monthIndex` 3. */
export function formatMonth(
  monthIndex: number,
  pattern: 'month' | 'shortMonth' | 'narrowMonth' = 'month',
): string {
  return formatDate(new Date(COMMON_YEAR, monthIndex), pattern);
}

/** "08:05" for 485. */
export function formatClockTime(minuteOfDay: number): string {
  return format(new Date(COMMON_YEAR, 0, 1, 0, Math.round(minuteOfDay)), i18n.t('datePatterns.clockTime'));
}
