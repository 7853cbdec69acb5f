import { monthsInYear } from 'date-fns/constants';
import type { HarvestUnit } from '../../domain/records/planting';
import type { UnitSystem } from '../../domain/settings/settings';
import type { GrowingPeriod } from '../../domain/sowing/growingPeriod';
import { roundToDecimals } from '../../domain/units/measures';
import { i18n } from '../../i18n/i18n';
import { formatMonth } from '../../shared/format/dateText';
import { formatHarvestAmount } from '../../shared/plantings/harvestText';

/** "92%" for 0.917. */
export function formatPercent(fraction: number): string {
  return i18n.t('tools:percent', { percent: Math.round(fraction * 100) });
}

/** "8 days sooner" for -8. */
export function formatDayDifference(differenceDays: number): string {
  return differenceDays === 0
    ? i18n.t('tools:learned.same')
    : i18n.t(differenceDays < 0 ? 'tools:learned.sooner' : 'tools:learned.later', {
        count: Math.abs(differenceDays),
      });
}

/** A mean is shown with fewer decimals than a logged harvest, except for a weight under 1 kg. */
export function formatYield(quantity: number, unit: HarvestUnit, units: UnitSystem): string {
  const isRounded = unit !== 'kg' || (units === 'metric' && quantity >= 1);
  const shownQuantity = isRounded ? roundToDecimals(quantity, unit === 'kg' ? 2 : 1) : quantity;
  return formatHarvestAmount({ quantity: shownQuantity, unit }, units);
}

export function listMonthIndexes({ firstMonthIndex, monthlyDayCounts }: GrowingPeriod): number[] {
  return monthlyDayCounts.map((_, offset) => (firstMonthIndex + offset) % monthsInYear);
}

/** "from Apr to Oct" */
export function formatPeriodMonths(period: GrowingPeriod): string {
  const months = listMonthIndexes(period).map((monthIndex) => formatMonth(monthIndex, 'shortMonth'));
  if (months.length === monthsInYear) {
    return i18n.t('sowing:months.allYear');
  }
  return months.length === 1
    ? i18n.t('sowing:months.single', { month: months[0] })
    : i18n.t('sowing:months.range', { first: months[0], last: months[months.length - 1] });
}
