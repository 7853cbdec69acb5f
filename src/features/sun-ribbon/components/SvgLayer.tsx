import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

export const AnimatedPath = Animated.createAnimatedComponent(Path);
export const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A native SVG view redraws whole when any child changes, so static and moving parts get separate layers. */
export function SvgLayer({ viewBox, children }: { viewBox: string; children: ReactNode }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

/** Defines a fill that fades from `color` at the centre of a shape to nothing at its edge. */
export function GlowGradient({ id, color }: { id: string; color: string }) {
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={color} stopOpacity={1} />
        <Stop offset={0.3} stopColor={color} stopOpacity={0.55} />
        <Stop offset={0.65} stopColor={color} stopOpacity={0.15} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}
