import type { IsoDate } from '../dates/isoDate';
import { getSeasonOfDate } from '../dates/season';
import type { GardenClimate } from '../frost/gardenClimate';
import { computeSowingSchedule } from './sowingSchedule';
import type { SowingSchedule, SowingTraits, SowingWindow } from './sowingWindow';

/** The previous season's last window may still be open, and the next season's indoor start may have begun. */
const SEASON_OFFSETS = [-1, 0, 1];

export interface SeasonWindow {
  /** The season in which the window opens, which is the `season` of a planting made in it. */
  season: number;
  window: SowingWindow;
  schedule: SowingSchedule;
}

/** Returns the windows of `currentSeason` and of the seasons before and after it, in date order. */
export function listNearbyWindows(
  climate: GardenClimate,
  traits: SowingTraits,
  currentSeason: number,
): SeasonWindow[] {
  return SEASON_OFFSETS.flatMap((seasonOffset) => {
    const season = currentSeason + seasonOffset;
    const schedule = computeSowingSchedule(climate, traits, season);
    return schedule.windows.map((window) => ({ season, window, schedule }));
  });
}

/** Returns the window that is open for going outside on `date`, or else the next to open. */
export function findOpenOrNextWindow(
  climate: GardenClimate,
  traits: SowingTraits,
  date: IsoDate,
): SeasonWindow | null {
  const windows = listNearbyWindows(climate, traits, getSeasonOfDate(climate.hemisphere, date));
  return windows.find(({ window }) => window.lastSafeSowDate >= date) ?? null;
}
