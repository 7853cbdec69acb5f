import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { computeNoonElevations } from '../../domain/places/noonElevations';
import { toRadians } from '../../domain/sun/angles';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

const DIAGRAM_SIZE = 120;
const ORIGIN = { x: 14, y: 106 };
const RAY_LENGTH = 90;
const SUN_RADIUS = 8;
const GLOW_RADIUS = 14;
const QUADRANT = `M${ORIGIN.x} ${ORIGIN.y}v${-RAY_LENGTH}a${RAY_LENGTH} ${RAY_LENGTH} 0 0 1 ${RAY_LENGTH} ${RAY_LENGTH}z`;

/** Shows how high the sun gets at `lat`: the first thing that a location tells about a garden. */
export function NoonSunCard({ lat }: { lat: number }) {
  const { t } = useTranslation('location', { keyPrefix: 'sun' });
  const { colors } = useTheme();
  const { midsummerDeg, midwinterDeg } = computeNoonElevations(lat);
  const suns = [
    { season: 'midsummer', accent: 'yellow', elevationDeg: Math.round(midsummerDeg) },
    { season: 'midwinter', accent: 'blue', elevationDeg: Math.round(midwinterDeg) },
  ] as const;

  return (
    <Card>
      <Row gap="lg" isWrapping>
        <View aria-hidden>
          <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE}>
            <Path d={QUADRANT} fill={colors.inset} stroke={colors.border} />
            {suns
              .filter(({ elevationDeg }) => elevationDeg >= 0)
              .map(({ season, accent, elevationDeg }) => (
                <SunRay key={season} elevationDeg={elevationDeg} color={colors.accents[accent].fill} />
              ))}
            <Circle cx={ORIGIN.x} cy={ORIGIN.y} r={SUN_RADIUS / 2} fill={colors.accents.green.fill} />
          </Svg>
        </View>
        <Column gap="sm" style={styles.figures}>
          {suns.map(({ season, accent, elevationDeg }) => (
            <Column key={season} accessible>
              <AppText variant="figure" tone={accent}>
                {elevationDeg >= 0 ? t('elevation', { elevationDeg }) : t('belowHorizon')}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {t(season)}
              </AppText>
            </Column>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

function SunRay({ elevationDeg, color }: { elevationDeg: number; color: string }) {
  const x = ORIGIN.x + RAY_LENGTH * Math.cos(toRadians(elevationDeg));
  const y = ORIGIN.y - RAY_LENGTH * Math.sin(toRadians(elevationDeg));
  return (
    <G fill={color}>
      <Line
        x1={ORIGIN.x}
        y1={ORIGIN.y}
        x2={x}
        y2={y}
        stroke={color}
        strokeWidth={2}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={GLOW_RADIUS} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={SUN_RADIUS} />
    </G>
  );
}

const styles = StyleSheet.create({ figures: { flexGrow: 1, flexBasis: DIAGRAM_SIZE } });
