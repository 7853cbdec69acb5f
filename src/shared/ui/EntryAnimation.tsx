import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../theme/metrics';
import { EASE_OUT } from '../theme/motion';

/** Later items are below the fold or scroll in, and appear without animation. */
const ANIMATED_ITEM_COUNT = 8;
const START_OFFSET = 14;
const START_SCALE = 0.98;

interface EntryAnimationProps {
  /** The position in its list, which staggers the start. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function EntryAnimation({ index = 0, style, children }: EntryAnimationProps) {
  const progress = useSharedValue(index < ANIMATED_ITEM_COUNT ? 0 : 1);

  useEffect(() => {
    const animation = withTiming(1, { duration: durationsMs.entry, easing: EASE_OUT });
    progress.set(withDelay(Math.min(index, ANIMATED_ITEM_COUNT) * durationsMs.entryStagger, animation));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { translateY: (1 - progress.value) * START_OFFSET },
      { scale: START_SCALE + progress.value * (1 - START_SCALE) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
