import type { HarvestUnit } from '../../domain/records/planting';
import type { UnitSystem } from '../../domain/settings/settings';
import type { GrowingPeriod } from '../../domain/sowing/growingPeriod';
import { roundToDecimals } from '../../domain/units/measures';
import { i18n } from '../../i18n/i18n';
import { formatHarvestAmount } from '../../shared/plantings/harvestText';
import { formatMonths } from '../../shared/sowing/suitabilityText';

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

/** "from Apr to Oct" */
export function formatPeriodMonths({ firstMonthIndex, monthlyDayCounts }: GrowingPeriod): string {
  return formatMonths({ firstMonthIndex, monthCount: monthlyDayCounts.length });
}
