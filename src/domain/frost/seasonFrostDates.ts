import type { IsoDate } from '../dates/isoDate';
import { getDateInFrostYear } from './frostYear';
import type { FrostDates, GardenClimate } from './gardenClimate';

/**
 * Returns the frosts that open and close `season`, in the order springMedian <= springSafe <
 * autumnSafe <= autumnMedian. In a mild climate a date may lie just outside the season's own range,
 * such as a first frost in January.
 */
export function getSeasonFrostDates(
  { hemisphere, frostDates }: GardenClimate,
  season: number,
): FrostDates<IsoDate> | null {
  if (frostDates === null) {
    return null;
  }
  const springFrostYear = hemisphere === 'north' ? season - 1 : season;
  const autumnFrostYear = springFrostYear + 1;
  return {
    springMedian: getDateInFrostYear(hemisphere, springFrostYear, frostDates.springMedian),
    springSafe: getDateInFrostYear(hemisphere, springFrostYear, frostDates.springSafe),
    autumnMedian: getDateInFrostYear(hemisphere, autumnFrostYear, frostDates.autumnMedian),
    autumnSafe: getDateInFrostYear(hemisphere, autumnFrostYear, frostDates.autumnSafe),
  };
}
