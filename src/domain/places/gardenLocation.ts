import type { Coordinates, Garden } from '../records/garden';
import type { UnitSystem } from '../settings/settings';
import { computeDistanceKm } from './distance';

export type GardenLocation = Pick<Garden, 'name' | 'lat' | 'lon'>;

const IMPERIAL_COUNTRIES = new Set(['United States', 'Liberia', 'Bahamas', 'Belize', 'Cayman Islands']);

/** Within this distance the old garden's frosts still describe the new one better than an estimate does. */
const SAME_CLIMATE_RADIUS_KM = 10;

/** `country` is a name as the gazetteer gives it. */
export function getCustomaryUnits(country: string): UnitSystem {
  return IMPERIAL_COUNTRIES.has(country) ? 'imperial' : 'metric';
}

export function isSameLocalClimate(first: Coordinates, second: Coordinates): boolean {
  return computeDistanceKm(first, second) <= SAME_CLIMATE_RADIUS_KM;
}
