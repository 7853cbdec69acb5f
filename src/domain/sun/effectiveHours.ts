import type { BedShape, ObstacleShape } from '../records/bed';
import type { Coordinates } from '../records/garden';
import { buildBedScene, computeSunlitShare } from './bedScene';
import { computeStepWeight, MONTH_INDEXES, sampleSun, STEP_HOURS } from './sunSamples';

/** Hours a day, January first. */
export interface MonthlyLight {
  /** Weighted by the sun's energy on level ground. */
  effectiveHours: number[];
  /** Unweighted, as on a plant tag. */
  plainHours: number[];
}

/** Without obstacles, neither the size nor the facing of a bed affects its light. */
const UNIT_BED: BedShape = { facingDeg: 0, widthM: 1, lengthM: 1 };

export function computeMonthlyLight(
  coordinates: Coordinates,
  bed: BedShape,
  obstacles: readonly ObstacleShape[],
): MonthlyLight {
  const scene = buildBedScene(bed, obstacles);
  const stepWeight = computeStepWeight(coordinates.lat);
  const light: MonthlyLight = { effectiveHours: [], plainHours: [] };

  for (const monthIndex of MONTH_INDEXES) {
    let effectiveHours = 0;
    let plainHours = 0;
    for (const sun of sampleSun(coordinates, monthIndex)) {
      const sunlitShare = computeSunlitShare(scene, sun);
      effectiveHours += stepWeight * sun.up * sunlitShare;
      plainHours += STEP_HOURS * sunlitShare;
    }
    light.effectiveHours.push(effectiveHours);
    light.plainHours.push(plainHours);
  }
  return light;
}

export function computeMonthlyEffectiveHours(
  coordinates: Coordinates,
  bed: BedShape,
  obstacles: readonly ObstacleShape[],
): number[] {
  return computeMonthlyLight(coordinates, bed, obstacles).effectiveHours;
}

/** Returns the monthly effective hours of a bed that nothing shades. */
export function computeOpenSkyHours(coordinates: Coordinates): number[] {
  return computeMonthlyEffectiveHours(coordinates, UNIT_BED, []);
}
