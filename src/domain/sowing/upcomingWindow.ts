import type { IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import { computeSowingSchedule } from './sowingSchedule';
import type { SowingSchedule, SowingTraits, SowingWindow } from './sowingWindow';

/** The previous season comes first because its last window may still be open. */
const SEASON_OFFSETS = [-1, 0, 1];

export interface SeasonWindow {
  /** The season in which the window opens, which is the `season` of a planting made in it. */
  season: number;
  window: SowingWindow;
  schedule: SowingSchedule;
}

/** Returns the window that is open for going outside on `date`, or else the next to open. */
export function findOpenOrNextWindow(
  climate: GardenClimate,
  traits: SowingTraits,
  date: IsoDate,
): SeasonWindow | null {
  const currentSeason = getSeasonOfDate(climate.hemisphere, date);
  for (const seasonOffset of SEASON_OFFSETS) {
    const season = currentSeason + seasonOffset;
    const schedule = computeSowingSchedule(climate, traits, season);
    const window = schedule.windows.find(({ lastSafeSowDate }) => lastSafeSowDate >= date);
    if (window) {
      return { season, window, schedule };
    }
  }
  return null;
}
