import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { convertFromCelsius, roundToDecimals } from '../../../domain/units/measures';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useSvgId } from '../../../shared/hooks/useSvgId';
import { fontScaleLimits, radii, spacing } from '../../../shared/theme/metrics';
import { createStyles, useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { PLOT_HEIGHT, type Band, type MonthPoint } from './temperatureChartLayout';

const LINE_WIDTH = 2.5;
const DOT_RADIUS = 3.5;
const FIGURE_WIDTH = 32;

export const SERIES = [
  { name: 'mean', accent: 'orange', yKey: 'meanY' },
  { name: 'night', accent: 'purple', yKey: 'nightY' },
] as const;

function formatVertices(points: MonthPoint[], yKey: 'meanY' | 'nightY'): string {
  return points.map((point) => `${point.x},${point[yKey]}`).join(' L');
}

function MonthFigures({ point }: { point: MonthPoint }) {
  const styles = useStyles();
  const units = useAppState((state) => state.settings.units);
  const formatDegrees = (celsius: number) =>
    String(roundToDecimals(convertFromCelsius(celsius, units), 0)).replace('-', '−');
  const textProps = {
    variant: 'micro',
    align: 'center',
    maxFontSizeMultiplier: fontScaleLimits.fixedWidth,
  } as const;
  return (
    <>
      <AppText {...textProps} style={[styles.figure, { left: point.x, bottom: PLOT_HEIGHT - point.meanY }]}>
        {formatDegrees(point.meanC)}
      </AppText>
      <AppText {...textProps} tone="secondary" style={[styles.figure, { left: point.x, top: point.nightY }]}>
        {formatDegrees(point.nightC)}
      </AppText>
    </>
  );
}

interface TemperaturePlotProps {
  width: number;
  points: MonthPoint[];
  frostBands: Band[];
}

export function TemperaturePlot({ width, points, frostBands }: TemperaturePlotProps) {
  const { accents } = useTheme().colors;
  const styles = useStyles();
  const gradientId = useSvgId();
  const areaPath = `M${formatVertices(points, 'meanY')} L${formatVertices([...points].reverse(), 'nightY')} Z`;
  return (
    <View style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={accents.orange.fill} stopOpacity={0.4} />
            <Stop offset={1} stopColor={accents.purple.fill} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        {frostBands.map((band) => (
          <Rect key={band.x} {...band} height={PLOT_HEIGHT} fill={accents.blue.fill} opacity={0.22} />
        ))}
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        {SERIES.map(({ name, accent, yKey }) => (
          <G key={name} fill={accents[accent].fill}>
            <Path
              d={`M${formatVertices(points, yKey)}`}
              fill="none"
              stroke={accents[accent].fill}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
            {points.map((point) => (
              <Circle key={point.monthIndex} cx={point.x} cy={point[yKey]} r={DOT_RADIUS} />
            ))}
          </G>
        ))}
      </Svg>
      {points.map((point) => (
        <MonthFigures key={point.monthIndex} point={point} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT, borderRadius: radii.chip, overflow: 'hidden', backgroundColor: colors.inset },
  figure: {
    position: 'absolute',
    width: FIGURE_WIDTH,
    marginLeft: -FIGURE_WIDTH / 2,
    marginVertical: spacing.sm,
  },
}));
