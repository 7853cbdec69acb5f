import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../hooks/useSvgId';

const END_POINTS = { horizontal: { x2: 1, y2: 0 }, vertical: { x2: 0, y2: 1 }, diagonal: { x2: 1, y2: 0.6 } };

interface GradientFillProps {
  /** Opaque colours: react-native-svg ignores the alpha of a stop's colour. Use `opacities` instead. */
  colors: readonly string[];
  opacities?: readonly number[];
  /** From 0 to 1; evenly spaced by default. */
  offsets?: readonly number[];
  direction?: keyof typeof END_POINTS;
}

/** Covers its parent, which clips it with `overflow: 'hidden'`. Render it as the first child. */
export const GradientFill = memo(function GradientFill({
  colors,
  opacities,
  offsets,
  direction = 'horizontal',
}: GradientFillProps) {
  const gradientId = useSvgId();
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={offsets?.[index] ?? index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
