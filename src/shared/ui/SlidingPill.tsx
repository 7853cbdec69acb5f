import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../theme/metrics';
import { EASE_OUT } from '../theme/motion';

interface SlidingPillProps {
  selectedIndex: number;
  itemCount: number;
  style: StyleProp<ViewStyle>;
}

/** The highlight behind the selected one of several equally wide items. */
export function SlidingPill({ selectedIndex, itemCount, style }: SlidingPillProps) {
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durationsMs.transition, easing: EASE_OUT }),
  );
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.value * 100}%` }] }));
  return (
    <Animated.View style={[styles.slot, { width: `${100 / itemCount}%` }, animatedStyle]}>
      <View style={[styles.pill, style]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  pill: { flex: 1 },
});
