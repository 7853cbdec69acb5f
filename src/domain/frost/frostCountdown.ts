import { countDaysBetween, type IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from './gardenClimate';
import { getSeasonFrostDates } from './seasonFrostDates';

/** In a mild climate the previous season's first frost can fall in this season. */
const SEASON_OFFSETS = [-1, 0, 1];
const MILESTONES = ['springSafe', 'autumnSafe', 'autumnMedian'] as const;

interface FrostCountdown {
  milestone: (typeof MILESTONES)[number];
  date: IsoDate;
  dayCount: number;
}

/** Returns the first frost date on or after `today`, or null where the climate has none. */
export function findFrostCountdown(climate: GardenClimate, today: IsoDate): FrostCountdown | null {
  const currentSeason = getSeasonOfDate(climate.hemisphere, today);
  for (const seasonOffset of SEASON_OFFSETS) {
    const dates = getSeasonFrostDates(climate, currentSeason + seasonOffset);
    const milestone = dates && MILESTONES.find((name) => dates[name] >= today);
    if (dates && milestone) {
      return { milestone, date: dates[milestone], dayCount: countDaysBetween(today, dates[milestone]) };
    }
  }
  return null;
}
