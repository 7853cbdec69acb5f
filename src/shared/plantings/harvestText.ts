import { computeHarvestTotals, type HarvestAmount } from '../../domain/plantings/harvestTotals';
import type { Harvest } from '../../domain/records/planting';
import type { UnitSystem } from '../../domain/settings/settings';
import { roundToDecimals } from '../../domain/units/measures';
import { i18n } from '../../i18n/i18n';
import { formatWeight } from '../format/measureText';

/** "1.5 kg", "3.31 lb" or "2 bunches". */
export function formatHarvestAmount({ quantity, unit }: HarvestAmount, units: UnitSystem): string {
  return unit === 'kg'
    ? formatWeight(quantity, units)
    : i18n.t(`plantings:harvest.amounts.${unit}`, { count: roundToDecimals(quantity, 2) });
}

/** "4.2 kg + 2 bunches" */
export function formatHarvestTotals(harvests: readonly Harvest[], units: UnitSystem): string {
  return computeHarvestTotals(harvests)
    .map((total) => formatHarvestAmount(total, units))
    .join(' + ');
}
