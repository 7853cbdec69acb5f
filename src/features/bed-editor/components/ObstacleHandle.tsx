import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { ObstacleType } from '../../../domain/records/bed';
import { OBSTACLE_ICONS } from '../../../shared/light/obstacleText';
import type { PlanPoint } from '../../../shared/light/plan/planGeometry';
import { radii, sizes } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { useTheme } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';

const DISC_SIZE = 26;

interface ObstacleHandleProps {
  testID: string;
  type: ObstacleType;
  /** The obstacle, in dp from the centre of the plan. */
  point: PlanPoint;
  /** The handle is this many times nearer the centre than `point`, so that it stays on the plan. */
  overflowRatio: number;
  isSelected: boolean;
  onGrab(): void;
  onDrag(point: PlanPoint): void;
  onRelease(): void;
}

/** For touch only: a screen reader moves an obstacle through its fields. */
export function ObstacleHandle({
  testID,
  type,
  point,
  overflowRatio,
  isSelected,
  onGrab,
  onDrag,
  onRelease,
}: ObstacleHandleProps) {
  const { colors } = useTheme();
  const planColors = usePlanColors();
  const dragStart = useRef({ ...point, overflowRatio });
  const pan = usePanGesture({
    testID,
    runOnJS: true,
    // Activates before the surrounding scroll view can take a vertical drag.
    minDistance: 2,
    onBegin: () => {
      dragStart.current = { ...point, overflowRatio };
      onGrab();
    },
    onUpdate: ({ translationX, translationY }) => {
      const start = dragStart.current;
      onDrag({
        x: start.x + translationX * start.overflowRatio,
        y: start.y + translationY * start.overflowRatio,
      });
    },
    onFinalize: () => onRelease(),
  });

  return (
    <View
      aria-hidden
      style={[
        styles.position,
        { transform: [{ translateX: point.x / overflowRatio }, { translateY: point.y / overflowRatio }] },
      ]}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} testID={testID} style={styles.target}>
          <View
            style={[
              styles.disc,
              isSelected
                ? { backgroundColor: colors.primary, borderColor: planColors.markerOutline }
                : { backgroundColor: planColors.markerFill, borderColor: planColors.markerFill },
            ]}
          >
            <Icon name={OBSTACLE_ICONS[type]} size={sizes.iconSmall} tone="onPrimary" />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
