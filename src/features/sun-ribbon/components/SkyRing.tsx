import { Path } from 'react-native-svg';
import { getPolarPoint, PLAN_RADIUS } from '../../../shared/light/plan/planGeometry';
import { buildPolylinePath } from '../../../shared/light/plan/svgPath';
import { usePlanColors } from '../../../shared/theme/planColors';
import { DIAL_RADIUS, DIAL_VIEW_BOX } from '../drawing/dialGeometry';
import type { SunState } from '../hooks/useSunState';
import { FadingCircle, SunGlow, type ElevationFade } from './FadingCircle';
import { SvgLayer } from './SvgLayer';

const TWILIGHT_FADE: ElevationFade = { elevationsDeg: [-7, 1], opacities: [0, 1] };
const DAY_FADE: ElevationFade = { elevationsDeg: [2, 24], opacities: [0, 1] };
const SUNSET_GLOW_FADE: ElevationFade = { elevationsDeg: [-14, 0, 12, 28], opacities: [0, 1, 0.9, 0] };
const DAY_GLOW_FADE: ElevationFade = { elevationsDeg: [12, 28], opacities: [0, 0.7] };

const TICK_STEP_DEG = 5;

/** Compass ticks, longer every 15 degrees, with a gap for each cardinal letter. */
const TICKS_PATH = Array.from({ length: 360 / TICK_STEP_DEG }, (_, index) => index * TICK_STEP_DEG)
  .filter((bearingDeg) => bearingDeg % 90 !== 0)
  .map((bearingDeg) => {
    const middleRadius = (PLAN_RADIUS + DIAL_RADIUS) / 2;
    const halfLength = bearingDeg % 15 === 0 ? 2.4 : 0.3;
    return buildPolylinePath([
      getPolarPoint(bearingDeg, middleRadius - halfLength),
      getPolarPoint(bearingDeg, middleRadius + halfLength),
    ]);
  })
  .join('');

/** The sky around the plan: night, twilight or day, brightest toward the sun. */
export function SkyRing({ sun }: Pick<SunState, 'sun'>) {
  const colors = usePlanColors();
  return (
    <SvgLayer viewBox={DIAL_VIEW_BOX}>
      <FadingCircle sun={sun} fade={TWILIGHT_FADE} radius={DIAL_RADIUS} color={colors.skyTwilight} />
      <FadingCircle sun={sun} fade={DAY_FADE} radius={DIAL_RADIUS} color={colors.skyDay} />
      <SunGlow sun={sun} fade={DAY_GLOW_FADE} radius={1.8 * PLAN_RADIUS} color={colors.skyGlow} />
      <SunGlow sun={sun} fade={SUNSET_GLOW_FADE} radius={1.8 * PLAN_RADIUS} color={colors.sunsetGlow} />
      <Path d={TICKS_PATH} stroke={colors.skyTick} strokeWidth={0.8} strokeLinecap="round" />
    </SvgLayer>
  );
}
