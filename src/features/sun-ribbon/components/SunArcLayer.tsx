import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import type { BedScene } from '../../../domain/sun/bedScene';
import { PLAN_RADIUS } from '../../../shared/light/plan/planGeometry';
import { usePlanColors } from '../../../shared/theme/planColors';
import { DIAL_VIEW_BOX } from '../drawing/dialGeometry';
import { buildDayArcPaths, buildSunRaysPath } from '../drawing/skyPaths';
import type { SunState } from '../hooks/useSunState';
import { FadingCircle, SunGlow, type ElevationFade } from './FadingCircle';
import { AnimatedPath, SvgLayer } from './SvgLayer';

const SUN_FADE: ElevationFade = { elevationsDeg: [-0.5, 0], opacities: [0, 1] };
const SUN_RADIUS = 8;

/** The horizon, the day's arc, and the sun on it. */
export function SunArcLayer({ scene, day, sun }: SunState & { scene: BedScene }) {
  const colors = usePlanColors();
  const arcPaths = useDerivedValue(() => buildDayArcPaths(scene, day.value));
  const wholeArcProps = useAnimatedProps(() => ({ d: arcPaths.value.wholeArc }));
  const sunlitArcProps = useAnimatedProps(() => ({ d: arcPaths.value.sunlitArc }));
  const rayProps = useAnimatedProps(() => ({ d: buildSunRaysPath(sun.value, SUN_RADIUS) }));
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <>
      <SvgLayer viewBox={DIAL_VIEW_BOX}>
        <Circle r={PLAN_RADIUS} fill="none" stroke={colors.horizon} strokeWidth={0.8} />
        <AnimatedPath
          {...lineProps}
          stroke={colors.shadedArc}
          strokeWidth={1.5}
          strokeDasharray="0.1 3.6"
          animatedProps={wholeArcProps}
        />
        <AnimatedPath
          {...lineProps}
          stroke={colors.sun}
          strokeOpacity={0.25}
          strokeWidth={6.5}
          animatedProps={sunlitArcProps}
        />
        <AnimatedPath {...lineProps} stroke={colors.sun} strokeWidth={2.6} animatedProps={sunlitArcProps} />
      </SvgLayer>
      <SvgLayer viewBox={DIAL_VIEW_BOX}>
        <SunGlow sun={sun} fade={SUN_FADE} radius={4 * SUN_RADIUS} color={colors.sunGlow} />
        <AnimatedPath {...lineProps} stroke={colors.sunCore} strokeWidth={1.3} animatedProps={rayProps} />
        <FadingCircle sun={sun} fade={SUN_FADE} radius={SUN_RADIUS} color={colors.sun} followsSun />
        <FadingCircle
          sun={sun}
          fade={SUN_FADE}
          radius={0.76 * SUN_RADIUS}
          color={colors.sunCore}
          followsSun
        />
      </SvgLayer>
    </>
  );
}
