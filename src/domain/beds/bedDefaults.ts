import type { Hemisphere } from '../dates/season';
import type { BedShape, ObstacleShape, ObstacleType } from '../records/bed';
import type { UnitSystem } from '../settings/settings';
import { convertToMetric, LENGTH_UNITS } from '../units/measures';
import { BED_SIDES, getSideBearing, getSideDistance, type BedSide } from './bedSides';

/** A round figure in each unit system, in metres and in feet. */
type TypicalLength = Record<UnitSystem, number>;

const BED_WIDTH: TypicalLength = { metric: 2.4, imperial: 8 };
const BED_LENGTH: TypicalLength = { metric: 1.2, imperial: 4 };

/** `gap` is measured from the edge of the bed. */
const TYPICAL_OBSTACLES: Record<ObstacleType, Record<'height' | 'width' | 'gap', TypicalLength>> = {
  fence: {
    height: { metric: 1.8, imperial: 6 },
    width: { metric: 6, imperial: 20 },
    gap: { metric: 1, imperial: 3 },
  },
  wall: {
    height: { metric: 2.4, imperial: 8 },
    width: { metric: 6, imperial: 20 },
    gap: { metric: 1, imperial: 3 },
  },
  tree: {
    height: { metric: 8, imperial: 25 },
    width: { metric: 6, imperial: 20 },
    gap: { metric: 4, imperial: 13 },
  },
  building: {
    height: { metric: 7, imperial: 24 },
    width: { metric: 9, imperial: 30 },
    gap: { metric: 3, imperial: 10 },
  },
};

function toMeters(length: TypicalLength, units: UnitSystem): number {
  return convertToMetric(length[units], LENGTH_UNITS[units]);
}

/** A common raised bed, facing the equator. */
export function getDefaultBedShape(hemisphere: Hemisphere, units: UnitSystem): BedShape {
  return {
    facingDeg: hemisphere === 'north' ? 180 : 0,
    widthM: toMeters(BED_WIDTH, units),
    lengthM: toMeters(BED_LENGTH, units),
  };
}

function findLeastOccupiedSide(bed: BedShape, obstacles: readonly ObstacleShape[]): BedSide {
  const counts = BED_SIDES.map(
    (side) => obstacles.filter((obstacle) => obstacle.bearingDeg === getSideBearing(bed, side)).length,
  );
  return BED_SIDES[counts.indexOf(Math.min(...counts))];
}

/** Returns a typical obstacle of `type`, clear of the bed and on a side that others have left free. */
export function getDefaultObstacle(
  type: ObstacleType,
  bed: BedShape,
  existingObstacles: readonly ObstacleShape[],
  units: UnitSystem,
): ObstacleShape {
  const { height, width, gap } = TYPICAL_OBSTACLES[type];
  const side = findLeastOccupiedSide(bed, existingObstacles);
  return {
    type,
    bearingDeg: getSideBearing(bed, side),
    distanceM: getSideDistance(bed, side) + toMeters(gap, units),
    heightM: toMeters(height, units),
    widthM: toMeters(width, units),
  };
}
