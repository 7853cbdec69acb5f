import type { GardenClimate } from '../frost/gardenClimate';
import type { SowingSchedule } from './sowingWindow';

const HOT_MONTH_MIN_HEAT_DAYS = 15;
const HOT_CLIMATE_MIN_HOT_MONTHS = 3;
const MILD_WINTER_MIN_C = -6;
/** Above this winter minimum, the first frost comes near midwinter, months after growth has stopped. */
const LIGHT_FROST_WINTER_MIN_C = -3;

export function listHotMonthFlags(climate: GardenClimate): boolean[] {
  return climate.monthlyHeatDays.map((heatDays) => heatDays >= HOT_MONTH_MIN_HEAT_DAYS);
}

export function countHotMonths(climate: GardenClimate): number {
  return listHotMonthFlags(climate).filter(Boolean).length;
}

export function hasMildWinter(climate: GardenClimate): boolean {
  return climate.winterMinC > MILD_WINTER_MIN_C;
}

/** Frost alone gives wrong advice where it is rare or light, or summers are hot, such as lettuce in a Phoenix July. */
export function getSowingBasis(climate: GardenClimate): SowingSchedule['basis'] {
  if (climate.frostPattern !== 'regular') {
    return climate.frostPattern === 'rare' ? 'temperature' : 'frost';
  }
  const isHotClimate = hasMildWinter(climate) && countHotMonths(climate) >= HOT_CLIMATE_MIN_HOT_MONTHS;
  return isHotClimate || climate.winterMinC > LIGHT_FROST_WINTER_MIN_C ? 'temperature' : 'frost';
}
