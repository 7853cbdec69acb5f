import type { ObstacleShape } from '../../../domain/records/bed';
import { clampValue } from '../../../domain/units/measures';
import { PLAN_EXTENT, rotatePoint, type PlanPoint } from './planGeometry';
import { buildCirclePath, buildPolygonPath, buildPolylinePath, buildRosettePath } from './svgPath';

// Lengths are in plan units. Each layer is one path for all obstacles, so 50 cost no more views than four.

export const CANOPY_LAYERS = ['canopy', 'canopyMiddle', 'canopyTop'] as const;
export const STRUCTURE_LAYERS = ['roofFar', 'roofNear', 'brick', 'fence', 'fencePost', 'trunk'] as const;
export const LINE_LAYERS = ['roofLine', 'mortar', 'canopyOutline'] as const;

type PlanLayer = (typeof CANOPY_LAYERS | typeof STRUCTURE_LAYERS | typeof LINE_LAYERS)[number];
export type ObstaclePaths = Partial<Record<PlanLayer, string>>;

const FENCE = { thickness: 2.6, postSize: 4.6, postSpacing: 16 };
const WALL = { thickness: 6, brickLength: 8 };
const ROOF = { depthToWidthRatio: 0.6, maxDepth: 110, courseCount: 10 };
const TREE = { lobeCount: 9, minRadius: 4, trunkRatio: 0.07, maxTrunkRadius: 5 };
const CANOPY_RADIUS_RATIOS = { canopy: 1, canopyMiddle: 0.74, canopyTop: 0.42 };

/** An obstacle in plan units. `along` runs across its width and `away` runs outward from the bed. */
interface Footprint {
  halfWidth: number;
  getPoint(along: number, away: number): PlanPoint;
}

function buildRectangle(
  { getPoint }: Footprint,
  start: number,
  end: number,
  near: number,
  far: number,
): string {
  return buildPolygonPath([
    getPoint(start, near),
    getPoint(end, near),
    getPoint(end, far),
    getPoint(start, far),
  ]);
}

/** Returns evenly spaced positions from one end of `footprint` to the other, about `spacing` apart. */
function divideWidth({ halfWidth }: Footprint, spacing: number): number[] {
  const gapCount = Math.max(1, Math.round((2 * halfWidth) / spacing));
  return Array.from({ length: gapCount + 1 }, (_, index) => halfWidth * ((2 * index) / gapCount - 1));
}

function buildFence(footprint: Footprint): ObstaclePaths {
  const { halfWidth } = footprint;
  const halfPost = FENCE.postSize / 2;
  return {
    fence: buildRectangle(footprint, -halfWidth, halfWidth, -FENCE.thickness / 2, FENCE.thickness / 2),
    fencePost: divideWidth(footprint, FENCE.postSpacing)
      .map((along) => buildRectangle(footprint, along - halfPost, along + halfPost, -halfPost, halfPost))
      .join(''),
  };
}

function buildWall(footprint: Footprint): ObstaclePaths {
  const { halfWidth, getPoint } = footprint;
  const halfThickness = WALL.thickness / 2;
  const joints = divideWidth(footprint, WALL.brickLength / 2).map((along, index) =>
    buildPolylinePath([
      getPoint(along, 0),
      getPoint(along, index % 2 === 0 ? halfThickness : -halfThickness),
    ]),
  );
  return {
    brick: buildRectangle(footprint, -halfWidth, halfWidth, -halfThickness, halfThickness),
    mortar: buildPolylinePath([getPoint(-halfWidth, 0), getPoint(halfWidth, 0)]) + joints.join(''),
  };
}

/** Only the near face casts the shadow; the roof behind it identifies the obstacle. */
function buildBuilding(footprint: Footprint): ObstaclePaths {
  const { halfWidth, getPoint } = footprint;
  const depth = Math.min(2 * halfWidth * ROOF.depthToWidthRatio, ROOF.maxDepth);
  const courses = Array.from({ length: ROOF.courseCount + 1 }, (_, index) => {
    const away = (depth * index) / ROOF.courseCount;
    return buildPolylinePath([getPoint(-halfWidth, away), getPoint(halfWidth, away)]);
  });
  const hipLength = Math.min(depth / 2, halfWidth);
  const ridge = [getPoint(halfWidth - hipLength, depth / 2), getPoint(hipLength - halfWidth, depth / 2)];
  return {
    roofFar: buildRectangle(footprint, -halfWidth, halfWidth, 0, depth),
    roofNear: buildPolygonPath([getPoint(-halfWidth, 0), getPoint(halfWidth, 0), ...ridge]),
    roofLine:
      courses.join('') +
      buildPolylinePath([getPoint(halfWidth, depth), ...ridge, getPoint(-halfWidth, depth)]),
  };
}

function buildTree({ halfWidth, getPoint }: Footprint): ObstaclePaths {
  const center = getPoint(0, 0);
  const radius = Math.max(halfWidth, TREE.minRadius);
  const paths: ObstaclePaths = {
    canopyOutline: buildCirclePath(center, radius),
    trunk: buildCirclePath(center, clampValue(radius * TREE.trunkRatio, 1, TREE.maxTrunkRadius)),
  };
  for (const layer of CANOPY_LAYERS) {
    paths[layer] = buildRosettePath(center, radius * CANOPY_RADIUS_RATIOS[layer], TREE.lobeCount);
  }
  return paths;
}

const PATH_BUILDERS = { fence: buildFence, wall: buildWall, building: buildBuilding, tree: buildTree };

export function buildObstaclePaths(obstacles: readonly ObstacleShape[], scale: number): ObstaclePaths {
  const paths: ObstaclePaths = {};
  for (const { type, bearingDeg, distanceM, widthM } of obstacles) {
    const distance = distanceM * scale;
    if (distance > PLAN_EXTENT) continue;
    const obstaclePaths = PATH_BUILDERS[type]({
      halfWidth: Math.min((widthM * scale) / 2, 2 * PLAN_EXTENT),
      getPoint: (along, away) => rotatePoint({ x: along, y: -(distance + away) }, bearingDeg),
    });
    for (const layer of Object.keys(obstaclePaths) as PlanLayer[]) {
      paths[layer] = (paths[layer] ?? '') + obstaclePaths[layer];
    }
  }
  return paths;
}
