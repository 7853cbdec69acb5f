import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, RadialGradient, Stop } from 'react-native-svg';
import { CropIllustration } from '../crops/CropIllustration';
import { useSvgId } from '../hooks/useSvgId';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

const GLOW_RADIUS = 170;
const SUN_CENTER_Y = 84;
const SUN_RADIUS = 46;
const RAY_START_RADIUS = 56;
const RAY_END_RADIUS = 67;
/** Clockwise from straight up. */
const RAY_ANGLES_DEG = [-66, -44, -22, 0, 22, 44, 66];
const PICTURE_HEIGHT = 116;

const CROPS = [
  { cropId: 'pea', size: 38 },
  { cropId: 'carrot', size: 50 },
  { cropId: 'tomato', size: 66 },
  { cropId: 'lettuce', size: 50 },
  { cropId: 'sweetcorn', size: 38 },
];

function RisingSun() {
  const glowId = useSvgId();
  const sunColor = useTheme().colors.accents.yellow.fill;
  const side = GLOW_RADIUS * 2;
  return (
    <View style={styles.sun} aria-hidden>
      <Svg width={side} height={side} viewBox={`${-GLOW_RADIUS} ${-GLOW_RADIUS} ${side} ${side}`}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.2} stopColor={sunColor} stopOpacity={0.3} />
            <Stop offset={0.55} stopColor={sunColor} stopOpacity={0.08} />
            <Stop offset={1} stopColor={sunColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={GLOW_RADIUS} fill={`url(#${glowId})`} />
        <Circle r={SUN_RADIUS} fill={sunColor} />
        {RAY_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-RAY_START_RADIUS}
            y2={-RAY_END_RADIUS}
            transform={`rotate(${angleDeg})`}
            stroke={sunColor}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

export function PaywallHero({ title, message }: { title: string; message: string }) {
  return (
    <Card style={styles.card}>
      <RisingSun />
      <Row gap="xs" style={styles.crops}>
        {CROPS.map((crop) => (
          <CropIllustration key={crop.cropId} {...crop} />
        ))}
      </Row>
      <Column gap="xs">
        <AppText variant="header" role="heading" align="center">
          {title}
        </AppText>
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  sun: { position: 'absolute', top: SUN_CENTER_Y - GLOW_RADIUS, left: 0, right: 0, alignItems: 'center' },
  crops: { height: PICTURE_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
});
