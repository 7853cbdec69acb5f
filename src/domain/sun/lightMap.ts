import { mean } from 'simple-statistics';
import type { Coordinates } from '../records/garden';
import { computeShadeMask, GRID_SIZE, isPointShaded, POINT_COUNT, type BedScene } from './bedScene';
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

/** The bed in thirds each way, seen from its front, back row first. */
const BED_AREAS = [
  ['backLeft', 'back', 'backRight'],
  ['left', 'middle', 'right'],
  ['frontLeft', 'front', 'frontRight'],
] as const;
type BedArea = (typeof BED_AREAS)[number][number];

/** Points this close to the target count as equal to it, so that a uniform edge is not named by a corner. */
const AREA_TOLERANCE_HOURS = 0.15;

function getThirdIndex(gridIndexes: number[]): number {
  return Math.round((2 * mean(gridIndexes)) / (GRID_SIZE - 1));
}

/** Returns the area around the points of `pointHours` that get `targetHours`, which must be one of its values. */
export function findBedArea(pointHours: readonly number[], targetHours: number): BedArea {
  const pointIndexes = pointHours.flatMap((hours, pointIndex) =>
    Math.abs(hours - targetHours) <= AREA_TOLERANCE_HOURS ? [pointIndex] : [],
  );
  const rowThird = getThirdIndex(pointIndexes.map((pointIndex) => Math.floor(pointIndex / GRID_SIZE)));
  const columnThird = getThirdIndex(pointIndexes.map((pointIndex) => pointIndex % GRID_SIZE));
  return BED_AREAS[rowThird][columnThird];
}
