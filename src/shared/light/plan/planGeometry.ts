import type { BedShape, ObstacleShape } from '../../../domain/records/bed';
import { toRadians, toSignedAngle } from '../../../domain/sun/angles';
import type { GroundVector } from '../../../domain/sun/shadow';
import { clampValue } from '../../../domain/units/measures';

// A plan is drawn north up, in plan units, around the centre of the bed. A `scale` is plan units per metre.

export const PLAN_RADIUS = 100;
export const PLAN_VIEW_BOX = `${-PLAN_RADIUS} ${-PLAN_RADIUS} ${2 * PLAN_RADIUS} ${2 * PLAN_RADIUS}`;

/** How far the drawing reaches, so that it fills the corners of a wide, rotated view. */
export const PLAN_EXTENT = 2.6 * PLAN_RADIUS;

/** View radii, in multiples of the distance from the bed's centre to a corner. */
const MIN_VIEW_RATIO = 1.6;
const MAX_VIEW_RATIO = 3.9;
const OBSTACLE_MARGIN_RATIO = 1.3;

export interface PlanPoint {
  x: number;
  y: number;
}

export function projectPoint({ east, north }: GroundVector, scale: number): PlanPoint {
  'worklet';
  return { x: east * scale, y: -north * scale };
}

/** Rotates clockwise, as an SVG transform does. */
export function rotatePoint({ x, y }: PlanPoint, angleDeg: number): PlanPoint {
  'worklet';
  const sin = Math.sin(toRadians(angleDeg));
  const cos = Math.cos(toRadians(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function getPolarPoint(bearingDeg: number, radius: number): PlanPoint {
  'worklet';
  return rotatePoint({ x: 0, y: -radius }, bearingDeg);
}

/** Returns the rotation that puts the bed's front at the bottom, where the gardener stands. */
export function getFrontDownRotationDeg(bed: BedShape): number {
  return toSignedAngle(180 - bed.facingDeg);
}

/** Zooms out to include the obstacles while the bed stays legible, or to `reachM` if that is farther. */
export function computePlanScale(bed: BedShape, obstacles: readonly ObstacleShape[], reachM = 0): number {
  const bedRadiusM = Math.hypot(bed.widthM, bed.lengthM) / 2;
  const farthestM = Math.max(0, ...obstacles.map((obstacle) => obstacle.distanceM));
  const maxRadiusM = Math.max(bedRadiusM * MAX_VIEW_RATIO, reachM);
  return PLAN_RADIUS / clampValue(farthestM * OBSTACLE_MARGIN_RATIO, bedRadiusM * MIN_VIEW_RATIO, maxRadiusM);
}
