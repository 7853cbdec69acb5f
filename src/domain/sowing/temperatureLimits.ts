import type { GardenClimate } from '../frost/gardenClimate';
import { countHotMonths } from './sowingBasis';

export type TemperatureLimit = 'coolSummer' | 'hotSummer' | 'coldWinter';

// Frost dates say how long a season is, not how warm. These model-compiled limits cover the catalogue
// crops for which the difference matters.

/** In the open, the crops below ripen poorly unless the warmest month reaches this mean. */
const MIN_WARMEST_MONTH_MEAN_C = 19;

export const HEAT_LOVING_CROP_IDS: ReadonlySet<string> = new Set([
  'aubergine',
  'black-eyed-bean',
  'butter-bean',
  'cape-gooseberry',
  'chilli',
  'edamame',
  'lemongrass',
  'melon',
  'okra',
  'peanut',
  'sweet-pepper',
  'sweet-potato',
  'watermelon',
]);

/** The perennials below weaken or die in a summer of this many hot months. */
const LONG_SUMMER_MIN_HOT_MONTHS = 4;

export const HEAT_SENSITIVE_CROP_IDS: ReadonlySet<string> = new Set([
  'alpine-strawberry',
  'blackcurrant',
  'gooseberry',
  'loganberry',
  'lovage',
  'raspberry',
  'redcurrant',
  'rhubarb',
  'tarragon',
]);

/** The lowest winter minimum that a crop survives in its bed without protection. */
export const HARDINESS_C_BY_CROP_ID: ReadonlyMap<string, number> = new Map([
  ['bay', -12],
  ['globe-artichoke', -12],
  ['rosemary', -12],
  ['autumn-onion', -20],
  ['elephant-garlic', -20],
  ['loganberry', -20],
  ['blackberry', -23],
  ['grape', -23],
  ['lavender', -26],
]);

export function findTemperatureLimit(climate: GardenClimate, cropId: string): TemperatureLimit | null {
  if (HEAT_LOVING_CROP_IDS.has(cropId) && Math.max(...climate.monthlyMeanC) < MIN_WARMEST_MONTH_MEAN_C) {
    return 'coolSummer';
  }
  if (HEAT_SENSITIVE_CROP_IDS.has(cropId) && countHotMonths(climate) >= LONG_SUMMER_MIN_HOT_MONTHS) {
    return 'hotSummer';
  }
  return climate.winterMinC < (HARDINESS_C_BY_CROP_ID.get(cropId) ?? -Infinity) ? 'coldWinter' : null;
}
