import { weakMapMemoize } from 'reselect';
import type { IsoDate } from '../dates/isoDate';
import type { GardenClimate } from '../frost/gardenClimate';
import type { Bed } from '../records/bed';
import type { Crop } from '../records/crop';
import {
  assessBedSuitability,
  computeCropRequirements,
  SUITABILITY_VERDICTS,
  type BedSuitability,
} from './bedSuitability';
import { getSowingTraits } from './sowingTraits';
import type { SowingWindow } from './sowingWindow';
import { findTemperatureLimit } from './temperatureLimits';
import { listNearbyWindows } from './upcomingWindow';

// Both are memoised by the identity of `climate` and `crop`, so that every bed and page shares one result.

export const getCropRequirements = weakMapMemoize((climate: GardenClimate, crop: Crop, season: number) =>
  computeCropRequirements({ climate, traits: getSowingTraits(crop), season, minEffHours: crop.minEffHours }),
);

export const getCropWindows = weakMapMemoize((climate: GardenClimate, crop: Crop, season: number) =>
  listNearbyWindows(climate, getSowingTraits(crop), season),
);

/** The garden's climate and current season, which together fix every crop's windows. */
export interface SowingContext {
  climate: GardenClimate;
  season: number;
}

/** Returns a year's windows, starting with the one that is open on `today` or opens next. */
export function listUpcomingWindows(
  { climate, season }: SowingContext,
  crop: Crop,
  today: IsoDate,
): SowingWindow[] {
  const upcoming = getCropWindows(climate, crop, season).filter(
    ({ window }) => window.lastSafeSowDate >= today,
  );
  return upcoming.slice(0, upcoming.at(0)?.schedule.windows.length).map(({ window }) => window);
}

export interface CropFit extends BedSuitability {
  crop: Crop;
  bed: Bed;
}

/** Without `windowIndex`, the crop's brightest window decides. */
export function assessCropFit(
  { climate, season }: SowingContext,
  crop: Crop,
  bed: Bed,
  windowIndex?: number,
): CropFit {
  const requirements = getCropRequirements(climate, crop, season);
  const suitability = assessBedSuitability(requirements, bed.monthlyEffHours, windowIndex);
  const limit = findTemperatureLimit(climate, crop.id);
  if (limit === 'coldSummer') {
    return { crop, bed, verdict: 'unsuited', reason: limit, light: suitability.light };
  }
  return limit && suitability.verdict === 'suited'
    ? { crop, bed, verdict: 'marginal', reason: limit, light: suitability.light }
    : { crop, bed, ...suitability };
}

/** Orders `beds` by verdict, and keeps their order within one verdict. */
export function rankBedsForCrop(
  context: SowingContext,
  crop: Crop,
  beds: readonly Bed[],
  windowIndex?: number,
): CropFit[] {
  const fits = beds.map((bed) => assessCropFit(context, crop, bed, windowIndex));
  return SUITABILITY_VERDICTS.flatMap((verdict) => fits.filter((fit) => fit.verdict === verdict));
}

export function canSowInSuccession({ climate, season }: SowingContext, { crop, verdict }: CropFit): boolean {
  const { windows } = getCropRequirements(climate, crop, season).schedule;
  return crop.lifecycle === 'annual' && verdict !== 'unsuited' && windows.length > 0;
}
