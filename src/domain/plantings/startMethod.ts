import type { IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import type { Crop } from '../records/crop';
import { findNextOpportunity, listOpportunities } from '../sowing/sowingOpportunity';
import { getSowingTraits } from '../sowing/sowingTraits';
import { listNearbyWindows } from '../sowing/upcomingWindow';

/** True when the crop's next window can still be met by planting out, but no longer by an indoor start. */
export function isTooLateForSeed(climate: GardenClimate, crop: Crop, today: IsoDate): boolean {
  const traits = getSowingTraits(crop);
  const windows = listNearbyWindows(climate, traits, getSeasonOfDate(climate.hemisphere, today));
  const opportunity = findNextOpportunity(listOpportunities(traits, windows), today);
  return crop.weeksIndoors > 0 && opportunity?.method === 'plantOut';
}
