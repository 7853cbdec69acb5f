import { memo } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';
import { usePlanColors } from '../../theme/planColors';
import { getPolarPoint, PLAN_EXTENT, PLAN_RADIUS } from './planGeometry';
import { buildCirclePath } from './svgPath';

const STRIPE_WIDTH = 20;
const SCATTER_COUNT = 150;
const GOLDEN_ANGLE_DEG = 137.508;
const DAISY_INTERVAL = 7;
const DAISY_RADIUS = 0.8;

const STRIPES_PATH = Array.from(
  { length: PLAN_EXTENT / STRIPE_WIDTH },
  (_, index) =>
    `M${(2 * index + 0.5) * STRIPE_WIDTH - PLAN_EXTENT} ${-PLAN_EXTENT}h${STRIPE_WIDTH}V${PLAN_EXTENT}h${-STRIPE_WIDTH}Z`,
).join('');

/** A sunflower spiral scatters points evenly and looks irregular. */
const SCATTER_POINTS = Array.from({ length: SCATTER_COUNT }, (_, index) =>
  getPolarPoint(index * GOLDEN_ANGLE_DEG, 1.7 * PLAN_RADIUS * Math.sqrt(index / SCATTER_COUNT)),
);
const TUFTS_PATH = SCATTER_POINTS.filter((_, index) => index % DAISY_INTERVAL !== 0)
  .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}l-1.2 -1.8m1.2 1.8v-2.4m0 2.4l1.2 -1.8`)
  .join('');
const DAISIES_PATH = SCATTER_POINTS.filter((_, index) => index % DAISY_INTERVAL === 0)
  .map((point) => buildCirclePath(point, DAISY_RADIUS))
  .join('');

export const Lawn = memo(function Lawn({ isDetailed }: { isDetailed: boolean }) {
  const colors = usePlanColors();
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={1.3 * PLAN_RADIUS}>
          <Stop offset={0} stopColor={colors.lawnGradient[0]} />
          <Stop offset={1} stopColor={colors.lawnGradient[1]} />
        </RadialGradient>
      </Defs>
      <Circle r={PLAN_EXTENT} fill={`url(#${gradientId})`} />
      <Path d={STRIPES_PATH} fill={colors.lawnStripe} />
      {isDetailed && (
        <>
          <Path
            d={TUFTS_PATH}
            fill="none"
            stroke={colors.grassTuft}
            strokeWidth={0.5}
            strokeLinecap="round"
          />
          <Path d={DAISIES_PATH} fill={colors.daisy} />
        </>
      )}
    </>
  );
});
