import Svg, { G, Path } from 'react-native-svg';
import { getHemisphere } from '../../../domain/dates/season';
import type { BedShape, ObstacleShape } from '../../../domain/records/bed';
import { buildBedScene } from '../../../domain/sun/bedScene';
import { getMidsummerMonthIndex } from '../../../domain/sun/lightClass';
import { computeSunVector } from '../../../domain/sun/solarPosition';
import { computeSampleDay } from '../../../domain/sun/sunSamples';
import { selectGarden } from '../../../store/gardenSelectors';
import { useAppState } from '../../hooks/useAppContext';
import { usePlanColors } from '../../theme/planColors';
import { BedDrawing } from './BedDrawing';
import { Lawn } from './Lawn';
import { CanopyLayers, StructureLayers } from './ObstacleLayers';
import { buildObstaclePaths } from './obstaclePaths';
import { getFrontDownRotationDeg, PLAN_VIEW_BOX } from './planGeometry';
import { buildShadowPath } from './shadowPath';

/** Mid-afternoon, when shadows are long enough to show and short enough to leave sun. */
const SHADOW_MINUTES_FROM_NOON = 180;

interface StaticPlanProps {
  bed: BedShape;
  obstacles: readonly ObstacleShape[];
  scale: number;
  width: number;
  height: number;
  isDetailed: boolean;
}

/** The plan with the bed's front at the bottom and the shadows of a midsummer afternoon. */
export function StaticPlan({ bed, obstacles, scale, width, height, isDetailed }: StaticPlanProps) {
  const colors = usePlanColors();
  const garden = useAppState(selectGarden);
  const day = computeSampleDay(garden, getMidsummerMonthIndex(getHemisphere(garden.lat)));
  const sun = computeSunVector(day.path, SHADOW_MINUTES_FROM_NOON);
  const obstaclePaths = buildObstaclePaths(obstacles, scale);

  return (
    <Svg width={width} height={height} viewBox={PLAN_VIEW_BOX}>
      <Lawn isDetailed={isDetailed} />
      <G transform={`rotate(${getFrontDownRotationDeg(bed)})`}>
        <CanopyLayers paths={obstaclePaths} />
        <BedDrawing bed={bed} scale={scale} isDetailed={isDetailed} />
        <Path d={buildShadowPath(buildBedScene(bed, obstacles), sun, scale)} fill={colors.shadow} />
        <StructureLayers paths={obstaclePaths} />
      </G>
    </Svg>
  );
}
