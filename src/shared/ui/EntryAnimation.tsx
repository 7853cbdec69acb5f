import { useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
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

export function EntryAnimation({ index = 0, ...viewProps }: EntryAnimationProps) {
  // A row that moves in its list neither animates again nor changes its element type, which would remount it.
  const [initialIndex] = useState(index);
  return initialIndex < ANIMATED_ITEM_COUNT ? (
    <AnimatedEntry delayMs={initialIndex * durationsMs.entryStagger} {...viewProps} />
  ) : (
    <View {...viewProps} />
  );
}

function AnimatedEntry({
  delayMs,
  style,
  children,
}: Omit<EntryAnimationProps, 'index'> & { delayMs: number }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationsMs.entry, easing: EASE_OUT })));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      { translateY: (1 - progress.value) * START_OFFSET },
      { scale: START_SCALE + progress.value * (1 - START_SCALE) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
