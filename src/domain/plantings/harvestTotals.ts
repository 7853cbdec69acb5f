import { sum } from 'simple-statistics';
import { HARVEST_UNITS, type Harvest } from '../records/planting';

export type HarvestAmount = Pick<Harvest, 'quantity' | 'unit'>;

/** Returns one total for each unit that occurs, since weights and counts do not add up. */
export function computeHarvestTotals(harvests: readonly Harvest[]): HarvestAmount[] {
  return HARVEST_UNITS.flatMap((unit) => {
    const quantities = harvests.filter((harvest) => harvest.unit === unit).map((harvest) => harvest.quantity);
    return quantities.length > 0 ? [{ unit, quantity: sum(quantities) }] : [];
  });
}
