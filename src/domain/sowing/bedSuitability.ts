import type { GardenClimate } from '../frost/gardenClimate';
import { computeMeanHours, listGrowingPeriods, type GrowingPeriod } from './growingPeriod';
import { getSeasonCalendar } from './seasonCalendar';
import { computeSowingSchedule } from './sowingSchedule';
import type { NoWindowReason, SowingSchedule, SowingTraits } from './sowingWindow';
import type { TemperatureLimit } from './temperatureLimits';

/** Down to this share of the light that it needs, a crop still yields, but later and less. */
const MARGINAL_LIGHT_SHARE = 0.75;

export const SUITABILITY_VERDICTS = ['suited', 'marginal', 'unsuited'] as const;
export type SuitabilityVerdict = (typeof SUITABILITY_VERDICTS)[number];

type SuitabilityReason =
  | 'enoughLight'
  | 'lowLight'
  | 'tooShady'
  | 'marginalClimate'
  | 'needsFrostCover'
  | 'partialHarvest'
  | TemperatureLimit
  | NoWindowReason;

export interface DecidingLight {
  /** Rounded to the tenth of an hour that is shown, so that the verdict agrees with the figures. */
  meanEffHours: number;
  minEffHours: number;
  /** 0 for January. The months run on from it, across the year's end if need be. */
  firstMonthIndex: number;
  monthCount: number;
}

export interface BedSuitability {
  verdict: SuitabilityVerdict;
  reason: SuitabilityReason;
  /** Null when the climate leaves the crop no months in the ground. */
  light: DecidingLight | null;
}

/** What a crop needs in one season, in any bed. */
interface CropRequirements {
  minEffHours: number;
  schedule: SowingSchedule;
  growingPeriods: GrowingPeriod[];
}

interface CropRequirementsInput {
  climate: GardenClimate;
  traits: SowingTraits;
  season: number;
  minEffHours: number;
}

export function computeCropRequirements(input: CropRequirementsInput): CropRequirements {
  const { climate, traits, season, minEffHours } = input;
  const schedule = computeSowingSchedule(climate, traits, season);
  const growingPeriods = listGrowingPeriods(getSeasonCalendar(climate, season), traits, schedule);
  return { minEffHours, schedule, growingPeriods };
}

function findDecidingLight(
  { growingPeriods, minEffHours }: CropRequirements,
  monthlyEffHours: readonly number[],
  windowIndex: number | undefined,
): DecidingLight | null {
  const windowPeriod = windowIndex === undefined ? undefined : growingPeriods[windowIndex];
  let light: DecidingLight | null = null;
  for (const period of windowPeriod ? [windowPeriod] : growingPeriods) {
    const meanEffHours = Math.round(computeMeanHours(period, monthlyEffHours) * 10) / 10;
    if (!light || meanEffHours > light.meanEffHours) {
      const { firstMonthIndex, monthlyDayCounts } = period;
      light = { meanEffHours, minEffHours, firstMonthIndex, monthCount: monthlyDayCounts.length };
    }
  }
  return light;
}

/**
 * `requirements` comes from `computeCropRequirements` and serves any number of beds. The light is that of
 * `schedule.windows[windowIndex]`; without that window, of the brightest one.
 */
export function assessBedSuitability(
  requirements: CropRequirements,
  monthlyEffHours: readonly number[],
  windowIndex?: number,
): BedSuitability {
  const { schedule } = requirements;
  const light = findDecidingLight(requirements, monthlyEffHours, windowIndex);
  if (!light) {
    return { verdict: 'unsuited', reason: schedule.noWindowReason ?? 'seasonTooShort', light };
  }
  if (light.meanEffHours < light.minEffHours * MARGINAL_LIGHT_SHARE) {
    return { verdict: 'unsuited', reason: 'tooShady', light };
  }
  if (light.meanEffHours < light.minEffHours) {
    return { verdict: 'marginal', reason: 'lowLight', light };
  }
  if (schedule.partialHarvest) {
    return { verdict: 'marginal', reason: 'partialHarvest', light };
  }
  if (schedule.windows.some((window) => window.isMarginal)) {
    return { verdict: 'marginal', reason: 'marginalClimate', light };
  }
  if (schedule.windows.some((window) => window.needsFrostCover)) {
    return { verdict: 'marginal', reason: 'needsFrostCover', light };
  }
  return { verdict: 'suited', reason: 'enoughLight', light };
}
