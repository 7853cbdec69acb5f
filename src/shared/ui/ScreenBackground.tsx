import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../hooks/useSvgId';
import { useTheme } from '../theme/theme';

const LEAF_OUTLINE = 'M0 0C-46-44-44-128 0-190C44-128 46-44 0 0Z';
const LEAF_VEINS = 'M0 0V-170M0-40L-24-72M0-40L24-72M0-78L-22-110M0-78L22-110M0-114L-14-138M0-114L14-138';
const LEAF_TRANSFORMS = [
  'translate(-10 850) rotate(18) scale(1.5)',
  'translate(-10 850) rotate(54) scale(1.2)',
  'translate(410 640) rotate(-38) scale(1.15)',
  'translate(410 640) rotate(-84) scale(0.8)',
  'translate(-24 330) rotate(42) scale(0.9)',
];

/** One drawing, because Android keeps a full-screen bitmap for each. */
export const ScreenBackground = memo(function ScreenBackground() {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const glowId = useSvgId();
  return (
    <View style={styles.background} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {colors.backgroundGradient.map((color, index, stops) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.backgroundGlow} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.backgroundGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={390} height={844} fill={`url(#${gradientId})`} />
        <Circle cx={390} cy={170} r={280} fill={`url(#${glowId})`} />
        {LEAF_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={LEAF_OUTLINE} fill={colors.backgroundLeaf} fillOpacity={0.04} />
            <Path d={LEAF_VEINS} fill="none" stroke={colors.backgroundLeaf} strokeOpacity={0.05} />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ background: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
