import { CROP_CATALOG } from '../crops/cropCatalog';
import type { GardenClimate } from '../frost/gardenClimate';
import { countHotMonths } from './sowingBasis';

export type TemperatureLimit = 'coldSummer' | 'coolSummer' | 'hotSummer' | 'coldWinter';

// Frost dates say how long a season is, not how warm. These model-compiled limits cover the catalogue
// crops for which the difference matters.

/** The mean of the warmest month that a crop needs to yield well in the open. */
export const SUMMER_NEEDS: readonly { meanC: number; cropIds: readonly string[] }[] = [
  { meanC: 21, cropIds: ['black-eyed-bean', 'butter-bean', 'okra', 'peanut'] },
  { meanC: 19, cropIds: ['aubergine', 'lemongrass', 'melon', 'sweet-potato', 'watermelon'] },
  { meanC: 18, cropIds: ['cape-gooseberry', 'chilli', 'edamame', 'sweet-pepper'] },
  { meanC: 17, cropIds: ['grape'] },
  { meanC: 15.5, cropIds: ['basil', 'butternut-squash', 'cucumber', 'sweetcorn', 'tomatillo', 'tomato'] },
  {
    meanC: 13.5,
    cropIds: ['asparagus', 'bay', 'blackberry', 'echinacea', 'globe-artichoke', 'lavender', 'rosemary'],
  },
];

/** Applies to the catalogue's other warm-season crops. */
const WARM_SEASON_SUMMER_NEED_C = 13.5;

const SUMMER_NEED_C_BY_CROP_ID: ReadonlyMap<string, number> = new Map([
  ...CROP_CATALOG.filter((crop) => crop.temperatureClass === 'warm').map(
    ({ id }) => [id, WARM_SEASON_SUMMER_NEED_C] as const,
  ),
  ...SUMMER_NEEDS.flatMap(({ meanC, cropIds }) => cropIds.map((cropId) => [cropId, meanC] as const)),
]);

/** Down to this far below its need, a crop still yields in a good year or a sheltered bed. */
const MARGINAL_SUMMER_DEFICIT_C = 2;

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
  const summerDeficitC =
    (SUMMER_NEED_C_BY_CROP_ID.get(cropId) ?? -Infinity) - Math.max(...climate.monthlyMeanC);
  if (summerDeficitC > 0) {
    return summerDeficitC > MARGINAL_SUMMER_DEFICIT_C ? 'coldSummer' : 'coolSummer';
  }
  if (HEAT_SENSITIVE_CROP_IDS.has(cropId) && countHotMonths(climate) >= LONG_SUMMER_MIN_HOT_MONTHS) {
    return 'hotSummer';
  }
  return climate.winterMinC < (HARDINESS_C_BY_CROP_ID.get(cropId) ?? -Infinity) ? 'coldWinter' : null;
}
