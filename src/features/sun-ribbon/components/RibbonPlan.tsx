import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { formatCompassPoint } from '../../../shared/format/measureText';
import { useElementWidth } from '../../../shared/hooks/useElementWidth';
import { formatObstacle } from '../../../shared/light/obstacleText';
import {
  computePlanScale,
  getFrontDownRotationDeg,
  PLAN_RADIUS,
} from '../../../shared/light/plan/planGeometry';
import { durationsMs, radii, spacing } from '../../../shared/theme/metrics';
import { EASE_OUT } from '../../../shared/theme/motion';
import { usePlanColors } from '../../../shared/theme/planColors';
import { createStyles } from '../../../shared/theme/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { toDialLength } from '../drawing/dialGeometry';
import type { RibbonModel } from '../hooks/useRibbonModel';
import { useSunState } from '../hooks/useSunState';
import { DialMarkers } from './DialMarkers';
import { GroundLayers } from './GroundLayers';
import { ScaleBar } from './ScaleBar';
import { SkyRing } from './SkyRing';
import { SunArcLayer } from './SunArcLayer';

/** Leaves the time slider on screen beside the whole dial on a short phone. */
const MAX_WINDOW_HEIGHT_SHARE = 0.43;

/** Renders once. Every later frame comes from the model's shared values, on the UI thread. */
export function RibbonPlan({ model }: { model: RibbonModel }) {
  const { bed, obstacles, scene } = model;
  const { t } = useTranslation('sunRibbon');
  const styles = useStyles();
  const colors = usePlanColors();
  const window = useWindowDimensions();
  const { width, onLayout } = useElementWidth(window.width - 2 * spacing.lg);
  const { day, sun } = useSunState(model);
  const [isNorthUp, setIsNorthUp] = useState(false);

  const frontDownRotationDeg = getFrontDownRotationDeg(bed);
  const rotationDeg = useDerivedValue(() =>
    withTiming(isNorthUp ? 0 : frontDownRotationDeg, {
      duration: 2 * durationsMs.transition,
      easing: EASE_OUT,
    }),
  );
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.value}deg` }] }));

  const scale = computePlanScale(bed, obstacles);
  const dialSize = Math.round(Math.min(width, window.height * MAX_WINDOW_HEIGHT_SHARE));
  const groundSize = toDialLength(2 * PLAN_RADIUS, dialSize);
  const summary = t('planSummary', {
    bedName: bed.name,
    direction: formatCompassPoint(bed.facingDeg),
    obstacles: obstacles.map(formatObstacle).join('. ') || t('noObstacles'),
  });

  return (
    <View onLayout={onLayout} style={styles.centered}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.centered, styles.dial, { width: dialSize, height: dialSize }]}
      >
        <Animated.View
          style={[
            styles.centered,
            styles.disc,
            styles.sky,
            { backgroundColor: colors.skyNight },
            rotationStyle,
          ]}
        >
          <SkyRing sun={sun} />
          <View style={[styles.disc, { width: groundSize, height: groundSize }]}>
            <GroundLayers model={model} sun={sun} scale={scale} />
          </View>
          <SunArcLayer scene={scene} day={day} sun={sun} />
        </Animated.View>
        <DialMarkers obstacles={obstacles} scale={scale} dialSize={dialSize} rotationDeg={rotationDeg} />
      </View>
      <View style={styles.scaleBar}>
        <ScaleBar dpPerMeter={toDialLength(scale, dialSize)} />
      </View>
      {frontDownRotationDeg !== 0 && (
        <View style={styles.rotationButton}>
          <IconButton
            icon="compass-outline"
            variant={isNorthUp ? 'primary' : 'outlined'}
            label={t(isNorthUp ? 'frontDown' : 'northUp')}
            onPress={() => setIsNorthUp(!isNorthUp)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  dial: { borderRadius: radii.round, boxShadow: `0 10px 28px ${colors.shadow}`, pointerEvents: 'none' },
  disc: { borderRadius: radii.round, overflow: 'hidden' },
  sky: { position: 'absolute', inset: 0 },
  scaleBar: { position: 'absolute', left: 0, bottom: spacing.xs },
  rotationButton: { position: 'absolute', right: 0, top: 0 },
}));
