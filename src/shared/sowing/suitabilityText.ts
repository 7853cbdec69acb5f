import { monthsInYear } from 'date-fns/constants';
import type { BedSuitability, DecidingLight } from '../../domain/sowing/bedSuitability';
import { i18n } from '../../i18n/i18n';
import { formatMonth } from '../format/dateText';
import { formatHours } from '../format/measureText';

type MonthSpan = Pick<DecidingLight, 'firstMonthIndex' | 'monthCount'>;

/** "from Apr to Oct" */
export function formatMonths({ firstMonthIndex, monthCount }: MonthSpan): string {
  if (monthCount === monthsInYear) {
    return i18n.t('sowing:months.allYear');
  }
  const first = formatMonth(firstMonthIndex, 'shortMonth');
  const last = formatMonth((firstMonthIndex + monthCount - 1) % monthsInYear, 'shortMonth');
  return monthCount === 1
    ? i18n.t('sowing:months.single', { month: first })
    : i18n.t('sowing:months.range', { first, last });
}

/** "Too shady: gets 2.1 h from May to Oct; needs 4.8 h" */
export function formatSuitabilityReason({ reason, light }: BedSuitability): string {
  return i18n.t(`sowing:reasons.${reason}`, {
    hours: light ? formatHours(light.meanEffHours) : '',
    minHours: light ? formatHours(light.minEffHours) : '',
    months: light ? formatMonths(light) : '',
  });
}
