import { useMemo } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { computeShadeMask } from '../../../domain/sun/bedScene';
import { BedDrawing, buildPlantPaths } from '../../../shared/light/plan/BedDrawing';
import { Lawn } from '../../../shared/light/plan/Lawn';
import { CanopyLayers, StructureLayers } from '../../../shared/light/plan/ObstacleLayers';
import { buildObstaclePaths } from '../../../shared/light/plan/obstaclePaths';
import { PLAN_RADIUS, PLAN_VIEW_BOX } from '../../../shared/light/plan/planGeometry';
import { buildShadowPath } from '../../../shared/light/plan/shadowPath';
import { usePlanColors } from '../../../shared/theme/planColors';
import { buildSolsticeBandPaths } from '../drawing/skyPaths';
import { buildSunlitPointsPath } from '../drawing/sunlitPointsPath';
import type { RibbonModel } from '../hooks/useRibbonModel';
import type { SunState } from '../hooks/useSunState';
import { FadingCircle, SunGlow, type ElevationFade } from './FadingCircle';
import { AnimatedPath, SvgLayer } from './SvgLayer';

const DUSK_FADE: ElevationFade = { elevationsDeg: [-4, 0, 16], opacities: [0.72, 0.26, 0] };
const GOLDEN_HOUR_FADE: ElevationFade = { elevationsDeg: [-3, 1, 12, 30], opacities: [0, 0.9, 0.75, 0] };
const DAYLIGHT_FADE: ElevationFade = { elevationsDeg: [4, 30], opacities: [0, 0.42] };

const SUNLIT_POINT_SIZE_RATIO = 0.62;

interface GroundLayersProps extends Pick<SunState, 'sun'> {
  model: RibbonModel;
  scale: number;
}

/** The garden inside the horizon, bottom to top: the ground, the moving light, what stands above both. */
export function GroundLayers({ model, sun, scale }: GroundLayersProps) {
  const { garden, bed, obstacles, scene } = model;
  const colors = usePlanColors();
  const obstaclePaths = useMemo(() => buildObstaclePaths(obstacles, scale), [obstacles, scale]);
  const pointPaths = useMemo(() => buildPlantPaths(bed, scale, SUNLIT_POINT_SIZE_RATIO, false), [bed, scale]);
  const { band, hourLines } = useMemo(() => buildSolsticeBandPaths(garden.lat), [garden.lat]);

  const shadowProps = useAnimatedProps(() => ({ d: buildShadowPath(scene, sun.value, scale) }));
  const sunlitPointProps = useAnimatedProps(() => ({
    d: buildSunlitPointsPath(pointPaths, computeShadeMask(scene, sun.value)),
  }));

  return (
    <>
      <SvgLayer viewBox={PLAN_VIEW_BOX}>
        <Lawn isDetailed />
        <Path d={band} fill={colors.solsticeBand} />
        <CanopyLayers paths={obstaclePaths} />
        <BedDrawing bed={bed} scale={scale} isDetailed />
      </SvgLayer>
      <SvgLayer viewBox={PLAN_VIEW_BOX}>
        <FadingCircle sun={sun} fade={DUSK_FADE} radius={PLAN_RADIUS} color={colors.skyNight} />
        <SunGlow sun={sun} fade={DAYLIGHT_FADE} radius={1.3 * PLAN_RADIUS} color={colors.sunGlow} />
        <SunGlow sun={sun} fade={GOLDEN_HOUR_FADE} radius={2.3 * PLAN_RADIUS} color={colors.goldenHour} />
        <AnimatedPath testID="ribbon-shadows" fill={colors.shadow} animatedProps={shadowProps} />
        <AnimatedPath fill={colors.sun} animatedProps={sunlitPointProps} />
      </SvgLayer>
      <SvgLayer viewBox={PLAN_VIEW_BOX}>
        <StructureLayers paths={obstaclePaths} />
        <Path d={band + hourLines} fill="none" stroke={colors.hourLine} strokeWidth={0.4} />
      </SvgLayer>
    </>
  );
}
