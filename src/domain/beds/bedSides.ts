import type { BedShape, ObstacleShape } from '../records/bed';
import { RANGES } from '../records/limits';
import { normalizeBearing } from '../sun/angles';
import { clampValue } from '../units/measures';

/** Left and right are those of a gardener who stands at the front of the bed and looks at it. */
export const BED_SIDES = ['behind', 'left', 'right', 'front'] as const;
export type BedSide = (typeof BED_SIDES)[number];

const OFFSETS_FROM_FACING_DEG: Record<BedSide, number> = { front: 0, left: 90, behind: 180, right: 270 };

export function getSideBearing(bed: BedShape, side: BedSide): number {
  return normalizeBearing(bed.facingDeg + OFFSETS_FROM_FACING_DEG[side]);
}

/** Returns the distance from the centre of `bed` to its edge on `side`. */
export function getSideDistance(bed: BedShape, side: BedSide): number {
  return (side === 'left' || side === 'right' ? bed.widthM : bed.lengthM) / 2;
}

/** Returns null when `bearingDeg` is not square to a side. */
export function findSide(bed: BedShape, bearingDeg: number): BedSide | null {
  return BED_SIDES.find((side) => getSideBearing(bed, side) === bearingDeg) ?? null;
}

/** Keeps the gap to the bed's edge, so that a fence moved to the end of a long bed does not cross it. */
export function moveToSide(bed: BedShape, obstacle: ObstacleShape, side: BedSide): ObstacleShape {
  const currentSide = findSide(bed, obstacle.bearingDeg);
  const edgeShiftM = currentSide ? getSideDistance(bed, side) - getSideDistance(bed, currentSide) : 0;
  const { min, max } = RANGES.obstacleDistanceM;
  return {
    ...obstacle,
    bearingDeg: getSideBearing(bed, side),
    distanceM: clampValue(obstacle.distanceM + edgeShiftM, min, max),
  };
}
