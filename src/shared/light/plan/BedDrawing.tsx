import { Path, Rect } from 'react-native-svg';
import type { BedShape } from '../../../domain/records/bed';
import { buildBedScene, getGridPoints, GRID_SIZE } from '../../../domain/sun/bedScene';
import { clampValue } from '../../../domain/units/measures';
import { usePlanColors } from '../../theme/planColors';
import { projectPoint } from './planGeometry';
import { buildCirclePath, buildRosettePath } from './svgPath';

// In plan units.
const MIN_SIDE = 3;
const FRAME_WIDTH = 2.6;
const MIN_PLANT_RADIUS = 1;
const MAX_PLANT_RADIUS = 8;

const PLANT_TO_CELL_RATIO = 0.46;
const HEART_TO_PLANT_RATIO = 0.4;
const LEAF_COUNT = 6;

function getPlantRadius(bed: BedShape, scale: number): number {
  const cellSize = (Math.min(bed.widthM, bed.lengthM) * scale) / GRID_SIZE;
  return clampValue(cellSize * PLANT_TO_CELL_RATIO, MIN_PLANT_RADIUS, MAX_PLANT_RADIUS);
}

/** Returns a plant's outline for each grid point, at `sizeRatio` of its full size. */
export function buildPlantPaths(
  bed: BedShape,
  scale: number,
  sizeRatio: number,
  hasLeaves: boolean,
): string[] {
  const radius = getPlantRadius(bed, scale) * sizeRatio;
  return getGridPoints(buildBedScene(bed, []))
    .map((point) => projectPoint(point, scale))
    .map((point) =>
      hasLeaves ? buildRosettePath(point, radius, LEAF_COUNT) : buildCirclePath(point, radius),
    );
}

interface BedDrawingProps {
  bed: BedShape;
  scale: number;
  isDetailed: boolean;
}

/** The bed from above, with a plant on each point that the light model samples. */
export function BedDrawing({ bed, scale, isDetailed }: BedDrawingProps) {
  const colors = usePlanColors();
  const width = Math.max(bed.widthM * scale, MIN_SIDE) + FRAME_WIDTH;
  const length = Math.max(bed.lengthM * scale, MIN_SIDE) + FRAME_WIDTH;

  return (
    <>
      <Rect
        x={-width / 2}
        y={-length / 2}
        width={width}
        height={length}
        rx={FRAME_WIDTH / 2}
        transform={`rotate(${bed.facingDeg})`}
        fill={colors.soil}
        stroke={colors.timber}
        strokeWidth={FRAME_WIDTH}
      />
      <Path d={buildPlantPaths(bed, scale, 1, isDetailed).join('')} fill={colors.leaf} />
      {isDetailed && (
        <Path d={buildPlantPaths(bed, scale, HEART_TO_PLANT_RATIO, false).join('')} fill={colors.leafHeart} />
      )}
    </>
  );
}
