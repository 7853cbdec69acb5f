import { interpolate, useAnimatedProps } from 'react-native-reanimated';
import { toSolarPosition } from '../../../domain/sun/solarPosition';
import { useSvgId } from '../../../shared/hooks/useSvgId';
import { projectSun } from '../drawing/skyPaths';
import type { SunState } from '../hooks/useSunState';
import { AnimatedCircle, GlowGradient } from './SvgLayer';

/** An opacity for each of a list of ascending sun elevations. It is constant beyond both ends. */
export interface ElevationFade {
  elevationsDeg: number[];
  opacities: number[];
}

interface FadingCircleProps {
  sun: SunState['sun'];
  fade: ElevationFade;
  radius: number;
  color: string;
  /** Centres the circle on the sun instead of the bed. */
  followsSun?: boolean;
}

/** A disc whose opacity follows the sun's elevation. */
export function FadingCircle({ sun, fade, radius, color, followsSun }: FadingCircleProps) {
  const animatedProps = useAnimatedProps(() => {
    const { x, y } = followsSun ? projectSun(sun.value) : { x: 0, y: 0 };
    const { elevationDeg } = toSolarPosition(sun.value);
    return {
      cx: x,
      cy: y,
      fillOpacity: interpolate(elevationDeg, fade.elevationsDeg, fade.opacities, 'clamp'),
    };
  });
  return <AnimatedCircle r={radius} fill={color} animatedProps={animatedProps} />;
}

/** A soft light centred on the sun. */
export function SunGlow({ color, ...circleProps }: Omit<FadingCircleProps, 'followsSun'>) {
  const gradientId = useSvgId();
  return (
    <>
      <GlowGradient id={gradientId} color={color} />
      <FadingCircle {...circleProps} color={`url(#${gradientId})`} followsSun />
    </>
  );
}
