import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { ObstacleShape } from '../../../domain/records/bed';
import { OBSTACLE_ICONS } from '../../../shared/light/obstacleText';
import { getPolarPoint, PLAN_RADIUS } from '../../../shared/light/plan/planGeometry';
import { radii, sizes } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { DIAL_RADIUS, toDialLength } from '../drawing/dialGeometry';

const MARKER_SIZE = 24;
const CARDINAL_POINTS = ['n', 'e', 's', 'w'] as const;

interface MarkerProps {
  bearingDeg: number;
  /** From the centre of the dial, in dp. */
  distance: number;
  rotationDeg: DerivedValue<number>;
  backgroundColor?: string;
  children: ReactNode;
}

/** Turns with the dial and stays upright. */
function Marker({ bearingDeg, distance, rotationDeg, backgroundColor, children }: MarkerProps) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getPolarPoint(bearingDeg + rotationDeg.value, distance);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.marker, { backgroundColor }, positionStyle]}>{children}</Animated.View>
  );
}

interface DialMarkersProps extends Pick<MarkerProps, 'rotationDeg'> {
  obstacles: readonly ObstacleShape[];
  scale: number;
  dialSize: number;
}

/** The compass letters, and an icon toward each obstacle that stands outside the plan. */
export function DialMarkers({ obstacles, scale, dialSize, rotationDeg }: DialMarkersProps) {
  const { t } = useTranslation('light');
  const colors = usePlanColors();
  const ringDistance = toDialLength((PLAN_RADIUS + DIAL_RADIUS) / 2, dialSize);
  const rimDistance = toDialLength(PLAN_RADIUS, dialSize) - 0.7 * MARKER_SIZE;
  const distantObstacles = obstacles.filter((obstacle) => obstacle.distanceM * scale > PLAN_RADIUS);

  return (
    <>
      {distantObstacles.map(({ type, bearingDeg }, index) => (
        <Marker
          key={index}
          bearingDeg={bearingDeg}
          distance={rimDistance}
          rotationDeg={rotationDeg}
          backgroundColor={colors.markerFill}
        >
          <Icon name={OBSTACLE_ICONS[type]} size={sizes.iconSmall} tone="onPrimary" />
        </Marker>
      ))}
      {CARDINAL_POINTS.map((point, index) => (
        <Marker key={point} bearingDeg={index * 90} distance={ringDistance} rotationDeg={rotationDeg}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={1}
            style={{ color: point === 'n' ? colors.sunGlow : colors.skyText }}
          >
            {t(`compassLetters.${point}`)}
          </AppText>
        </Marker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
