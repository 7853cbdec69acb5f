import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { BedShape } from '../../../domain/records/bed';
import { normalizeBearing } from '../../../domain/sun/angles';
import { COMPASS_POINTS, formatCompassPoint } from '../../../shared/format/measureText';
import { BedDrawing } from '../../../shared/light/plan/BedDrawing';
import { Lawn } from '../../../shared/light/plan/Lawn';
import {
  computePlanScale,
  getPolarPoint,
  PLAN_VIEW_BOX,
  type PlanPoint,
} from '../../../shared/light/plan/planGeometry';
import { fontScaleLimits, radii, sizes, spacing } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Touchable } from '../../../shared/ui/Touchable';
import { getPointBearing } from '../planDrag';

const COMPASS_SIZE = 288;
const DISC_SIZE = COMPASS_SIZE - 2 * (sizes.touchTarget + spacing.sm);
const BUTTON_DISTANCE = (COMPASS_SIZE - sizes.touchTarget) / 2 - spacing.xs;
const DRAG_STEP_DEG = 5;

/** Points up, between the bed and the rim, in plan units. */
const ARROW_PATH = 'M0 -95L15 -68L0 -74L-15 -68Z';

interface CompassPickerProps {
  bed: BedShape;
  onChange(facingDeg: number): void;
}

/** North is up. Drag on the lawn to turn the bed, or tap a compass point. */
export function CompassPicker({ bed, onChange }: CompassPickerProps) {
  const { t } = useTranslation(['bedEditor', 'light']);
  const styles = useStyles();
  const planColors = usePlanColors();

  function facePoint({ x, y }: PlanPoint) {
    const bearingDeg = getPointBearing({ x: x - DISC_SIZE / 2, y: y - DISC_SIZE / 2 });
    const facingDeg = normalizeBearing(Math.round(bearingDeg / DRAG_STEP_DEG) * DRAG_STEP_DEG);
    if (facingDeg !== bed.facingDeg) onChange(facingDeg);
  }
  const pan = usePanGesture({ runOnJS: true, minDistance: 0, onBegin: facePoint, onUpdate: facePoint });

  return (
    <View role="radiogroup" aria-label={t('facing.heading')} style={styles.compass}>
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} style={styles.disc}>
          <Svg width={DISC_SIZE} height={DISC_SIZE} viewBox={PLAN_VIEW_BOX}>
            <Lawn isDetailed />
            <BedDrawing bed={bed} scale={computePlanScale(bed, [])} isDetailed />
            <Path
              d={ARROW_PATH}
              transform={`rotate(${bed.facingDeg})`}
              fill={planColors.sun}
              stroke={planColors.ink}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      {COMPASS_POINTS.map((point, index) => {
        const bearingDeg = (index * 360) / COMPASS_POINTS.length;
        const direction = formatCompassPoint(bearingDeg);
        const isSelected = direction === formatCompassPoint(bed.facingDeg);
        const { x, y } = getPolarPoint(bearingDeg, BUTTON_DISTANCE);
        return (
          <Touchable
            key={point}
            role="radio"
            label={t('facing.point', { direction })}
            aria-checked={isSelected}
            onPress={() => onChange(bearingDeg)}
            style={[
              styles.point,
              isSelected && styles.selectedPoint,
              { transform: [{ translateX: x }, { translateY: y }] },
            ]}
          >
            <AppText
              variant={point.length === 1 ? 'heading' : 'caption'}
              tone={isSelected ? 'onPrimary' : 'default'}
              maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
            >
              {t(`light:compassLetters.${point}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  compass: {
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.input,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.round, overflow: 'hidden' },
  point: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  selectedPoint: { backgroundColor: colors.primary },
}));
