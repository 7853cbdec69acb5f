import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { weakMapMemoize } from 'reselect';
import { getMonthIndex, type IsoDate } from '../../domain/dates/isoDate';
import type { DateRange } from '../../domain/dates/season';
import type { GardenClimate } from '../../domain/frost/gardenClimate';
import { formatMonth } from '../format/dateText';
import type { AccentName } from '../theme/colors';
import { fontScaleLimits, radii, spacing, typography } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { LegendItem } from '../ui/LegendItem';
import { getBarExtent, listAxisMonths, listFrostBands } from './seasonBarLayout';

const SINGLE_LANE_HEIGHT = 12;
const LANE_HEIGHT = 6;
const TODAY_MARKER_WIDTH = 2;
const FROST_BAND_OPACITY = 0.18;

export interface SeasonSpan extends DateRange {
  accent: AccentName;
}

interface SeasonBarProps {
  /** Whole months, such as a season's range or the result of `fitAxis`. */
  axis: DateRange;
  /** One row of spans a lane. Spans are clipped to `axis`, and a later span covers an earlier one. */
  lanes: readonly (readonly SeasonSpan[])[];
  /** Shades the frost ranges behind the lanes. */
  climate: GardenClimate | null;
  today?: IsoDate;
  /** The spoken summary. Omit it inside a control whose own label gives the dates. */
  label?: string;
}

// Every bar of a list has the same months and frost ranges.
const layOutMonths = weakMapMemoize((startDate: IsoDate, endDate: IsoDate) =>
  listAxisMonths({ startDate, endDate }).map((month) => ({
    initial: formatMonth(getMonthIndex(month.startDate), 'narrowMonth'),
    extent: getBarExtent({ startDate, endDate }, month),
  })),
);

const layOutFrostBands = weakMapMemoize((climate: GardenClimate, startDate: IsoDate, endDate: IsoDate) =>
  listFrostBands(climate, { startDate, endDate }).flatMap(
    (band) => getBarExtent({ startDate, endDate }, band) ?? [],
  ),
);

/** Date spans over an axis of months. The frost bands overlap, so that likely frost is the darker shade. */
export function SeasonBar({ axis, lanes, climate, today, label }: SeasonBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const frostExtents = climate ? layOutFrostBands(climate, axis.startDate, axis.endDate) : [];
  const todayExtent = today === undefined ? null : getBarExtent(axis, { startDate: today, endDate: today });
  const height = lanes.length === 1 ? SINGLE_LANE_HEIGHT : LANE_HEIGHT;
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View style={styles.track} {...accessibilityProps}>
      {frostExtents.map((extent, index) => (
        <View key={index} style={[styles.frostBand, extent]} />
      ))}
      {lanes.map((spans, laneIndex) => (
        <View key={laneIndex} style={{ height }}>
          {spans.map((span, spanIndex) => {
            const extent = getBarExtent(axis, span);
            const fill = { backgroundColor: colors.accents[span.accent].fill };
            return extent && <View key={spanIndex} style={[styles.span, extent, fill]} />;
          })}
        </View>
      ))}
      {todayExtent && <View style={[styles.todayMarker, { left: todayExtent.left }]} />}
    </View>
  );
}

/** The month initials for the bars above or below it that have the same `axis` and width. */
export function SeasonAxis({ axis }: Pick<SeasonBarProps, 'axis'>) {
  const styles = useStyles();
  return (
    <View style={styles.axis} aria-hidden>
      {layOutMonths(axis.startDate, axis.endDate).map(({ initial, extent }, index) => (
        <AppText
          key={index}
          variant="micro"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
          style={{ width: extent?.width }}
        >
          {initial}
        </AppText>
      ))}
    </View>
  );
}

interface SeasonLegendProps {
  items: readonly { accent: AccentName; label: string }[];
  /** Adds the entry for the frost shading when this climate has any. */
  climate: GardenClimate | null;
}

export function SeasonLegend({ items, climate }: SeasonLegendProps) {
  const { t } = useTranslation('sowing');
  const styles = useStyles();
  const hasFrost = Boolean(climate?.frostDates ?? climate?.frostPeriod);
  return (
    <View style={styles.legend} aria-hidden>
      {items.map(({ accent, label }) => (
        <LegendItem key={label} accent={accent} label={label} />
      ))}
      {hasFrost && <LegendItem accent="slate" label={t('legend.frost')} swatchStyle={styles.frostSwatch} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  frostBand: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.accents.slate.fill,
    opacity: FROST_BAND_OPACITY,
  },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: LANE_HEIGHT, borderRadius: radii.round },
  todayMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TODAY_MARKER_WIDTH,
    backgroundColor: colors.text,
  },
  axis: { flexDirection: 'row', minHeight: typography.micro.lineHeight },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  frostSwatch: { opacity: FROST_BAND_OPACITY * 2, borderRadius: spacing.xxs },
}));
