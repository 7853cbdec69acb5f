import type { Coordinates } from '../records/garden';
import { computeShadeMask, isPointShaded, POINT_COUNT, type BedScene } from './bedScene';
import { computeStepWeight, sampleSun } from './sunSamples';

/** Returns the effective hours a day of each grid point, in the order of `getGridPoints`. */
export function computeLightMap(coordinates: Coordinates, scene: BedScene, monthIndex: number): number[] {
  const stepWeight = computeStepWeight(coordinates.lat);
  const pointHours = new Array<number>(POINT_COUNT).fill(0);
  for (const sun of sampleSun(coordinates, monthIndex)) {
    const mask = computeShadeMask(scene, sun);
    for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex++) {
      if (!isPointShaded(mask, pointIndex)) pointHours[pointIndex] += stepWeight * sun.up;
    }
  }
  return pointHours;
}
