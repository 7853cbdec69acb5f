import type { BedShape, ObstacleShape } from '../records/bed';
import { buildPanel, castShadow, toGroundVector, type GroundVector, type Panel, type Shadow } from './shadow';
import type { SunVector } from './solarPosition';

export const GRID_SIZE = 5;
export const POINT_COUNT = GRID_SIZE * GRID_SIZE;

/** Rows and columns are numbered from `-GRID_RADIUS` to `GRID_RADIUS`. */
const GRID_RADIUS = (GRID_SIZE - 1) / 2;

/** Bit `i` is set when grid point `i` is shaded. Points run row by row from the back left, seen from the front. */
export type ShadeMask = number;
const FULL_SHADE_MASK: ShadeMask = (1 << POINT_COUNT) - 1;

/** A bed and its obstacles, with everything that does not depend on the sun computed once. */
export interface BedScene {
  /** From one grid point to the next on its right, seen from the bed's front. */
  columnStep: GroundVector;
  /** From one grid point to the next in front of it. */
  rowStep: GroundVector;
  panels: Panel[];
}

export function buildBedScene(bed: BedShape, obstacles: readonly ObstacleShape[]): BedScene {
  return {
    columnStep: toGroundVector(bed.facingDeg - 90, bed.widthM / GRID_SIZE),
    rowStep: toGroundVector(bed.facingDeg, bed.lengthM / GRID_SIZE),
    panels: obstacles.map(buildPanel),
  };
}

/** Returns the cell centres in the order of the bits of a `ShadeMask`. */
export function getGridPoints({ columnStep, rowStep }: BedScene): GroundVector[] {
  return Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const column = (pointIndex % GRID_SIZE) - GRID_RADIUS;
    const row = Math.floor(pointIndex / GRID_SIZE) - GRID_RADIUS;
    return {
      east: column * columnStep.east + row * rowStep.east,
      north: column * columnStep.north + row * rowStep.north,
    };
  });
}

export function computeCrossProduct(first: GroundVector, second: GroundVector): number {
  'worklet';
  return first.east * second.north - first.north * second.east;
}

/**
 * Expresses the grid in the (u, v) coordinates of `shadow`. Both are linear in row and column, so a grid
 * that lies wholly outside the shadow, the usual case, is rejected without visiting its points.
 */
export function computeShadowMask({ columnStep, rowStep }: BedScene, shadow: Shadow): ShadeMask {
  'worklet';
  const { origin, halfSpan, reach } = shadow;
  const determinant = computeCrossProduct(halfSpan, reach);
  if (determinant === 0) return 0;

  const centerV = computeCrossProduct(origin, halfSpan) / determinant;
  const columnV = computeCrossProduct(halfSpan, columnStep) / determinant;
  const rowV = computeCrossProduct(halfSpan, rowStep) / determinant;
  const spreadV = GRID_RADIUS * (Math.abs(columnV) + Math.abs(rowV));
  if (centerV + spreadV <= 0 || centerV - spreadV > 1) return 0;

  const centerU = computeCrossProduct(reach, origin) / determinant;
  const columnU = computeCrossProduct(columnStep, reach) / determinant;
  const rowU = computeCrossProduct(rowStep, reach) / determinant;
  const spreadU = GRID_RADIUS * (Math.abs(columnU) + Math.abs(rowU));
  if (Math.abs(centerU) - spreadU > 1) return 0;

  let mask = 0;
  let pointBit = 1;
  for (let row = -GRID_RADIUS; row <= GRID_RADIUS; row++) {
    for (let column = -GRID_RADIUS; column <= GRID_RADIUS; column++) {
      const u = centerU + column * columnU + row * rowU;
      const v = centerV + column * columnV + row * rowV;
      if (u >= -1 && u <= 1 && v > 0 && v <= 1) mask |= pointBit;
      pointBit <<= 1;
    }
  }
  return mask;
}

/** Every point is shaded while the sun is not above the horizon. */
export function computeShadeMask(scene: BedScene, sun: SunVector): ShadeMask {
  'worklet';
  if (sun.up <= 0) return FULL_SHADE_MASK;
  let mask = 0;
  for (let index = 0; index < scene.panels.length && mask !== FULL_SHADE_MASK; index++) {
    mask |= computeShadowMask(scene, castShadow(scene.panels[index], sun));
  }
  return mask;
}

export function isPointShaded(mask: ShadeMask, pointIndex: number): boolean {
  'worklet';
  return (mask & (1 << pointIndex)) !== 0;
}

/** Returns the shaded fraction of the grid, from 0 to 1. */
export function getShadedShare(mask: ShadeMask): number {
  'worklet';
  let shadedCount = 0;
  // Each iteration clears the lowest set bit.
  for (let remainingMask = mask; remainingMask !== 0; remainingMask &= remainingMask - 1) shadedCount++;
  return shadedCount / POINT_COUNT;
}

/** Returns the sunlit fraction of the grid, from 0 to 1. */
export function computeSunlitShare(scene: BedScene, sun: SunVector): number {
  'worklet';
  return 1 - getShadedShare(computeShadeMask(scene, sun));
}
