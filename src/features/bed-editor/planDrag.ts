import type { BedShape } from '../../domain/records/bed';
import { RANGES } from '../../domain/records/limits';
import { normalizeBearing, toDegrees } from '../../domain/sun/angles';
import { clampValue, convertToMetric, roundToDecimals, type DisplayUnit } from '../../domain/units/measures';
import { getFrontDownRotationDeg, type PlanPoint } from '../../shared/light/plan/planGeometry';
import type { ObstaclePosition } from './hooks/useBedLayout';

/** Most fences and walls are square to the bed, so a drag that ends this close to square becomes square. */
const SQUARE_SNAP_DEG = 5;

/** Returns the clockwise angle of `point` from straight up, in whole degrees from 0 to 359. */
export function getPointBearing({ x, y }: PlanPoint): number {
  return normalizeBearing(Math.round(toDegrees(Math.atan2(x, -y))));
}

/** `point` is in dp from the centre of a plan that has the front of `bed` at the bottom. */
export function toObstaclePosition(
  point: PlanPoint,
  bed: BedShape,
  dpPerMeter: number,
  unit: DisplayUnit,
): ObstaclePosition {
  const screenAngleDeg = getPointBearing(point);
  const squareAngleDeg = Math.round(screenAngleDeg / 90) * 90;
  const isNearlySquare = Math.abs(screenAngleDeg - squareAngleDeg) <= SQUARE_SNAP_DEG;
  const displayDistance = roundToDecimals(Math.hypot(point.x, point.y) / dpPerMeter / unit.metricPerUnit, 1);
  const { min, max } = RANGES.obstacleDistanceM;
  return {
    bearingDeg: normalizeBearing(
      (isNearlySquare ? squareAngleDeg : screenAngleDeg) - getFrontDownRotationDeg(bed),
    ),
    distanceM: clampValue(convertToMetric(displayDistance, unit), min, max),
  };
}
