import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classifyLight, FULL_SUN_MIN_HOURS, PART_SUN_MIN_HOURS } from '../../domain/sun/lightClass';
import { formatMonth } from '../format/dateText';
import { radii, spacing, typography } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { useLightColor } from './useLightColor';

/** Keeps the full-sun line in view for a bed in deep shade. */
const MIN_SCALE_HOURS = FULL_SUN_MIN_HOURS + 1;

/** From this value a label has no decimal, so that it fits above a bar on a narrow phone. */
const WHOLE_LABEL_MIN_HOURS = 9.95;

interface MonthlyLightBarsProps {
  monthlyHours: readonly number[];
  /** Drawn faintly behind the bars. It also fixes the scale while `monthlyHours` changes. */
  openSkyHours?: readonly number[];
  plotHeight: number;
}

export function MonthlyLightBars({ monthlyHours, openSkyHours = [], plotHeight }: MonthlyLightBarsProps) {
  const { t } = useTranslation('light');
  const styles = useStyles();
  const getLightColor = useLightColor();
  const heightPerHour = plotHeight / Math.max(MIN_SCALE_HOURS, ...monthlyHours, ...openSkyHours);
  const monthSummaries = monthlyHours.map((hours, monthIndex) =>
    t('chart.month', {
      month: formatMonth(monthIndex),
      hours: hours.toFixed(1),
      lightClass: t(`classes.${classifyLight(hours)}`),
    }),
  );

  return (
    <View accessible role="img" aria-label={t('chart.summary', { months: monthSummaries.join(' ') })}>
      <View style={[styles.row, { height: plotHeight + typography.micro.lineHeight + spacing.xxs }]}>
        {[PART_SUN_MIN_HOURS, FULL_SUN_MIN_HOURS].map((hours) => (
          <View key={hours} style={[styles.threshold, { bottom: hours * heightPerHour }]} />
        ))}
        {monthlyHours.map((hours, monthIndex) => (
          <View key={monthIndex} style={styles.column}>
            {openSkyHours.length > 0 && (
              <View
                style={[styles.bar, styles.openSky, { height: openSkyHours[monthIndex] * heightPerHour }]}
              />
            )}
            <AppText variant="micro" maxFontSizeMultiplier={1}>
              {hours.toFixed(hours < WHOLE_LABEL_MIN_HOURS ? 1 : 0)}
            </AppText>
            <View
              style={[styles.bar, { height: hours * heightPerHour, backgroundColor: getLightColor(hours) }]}
            />
          </View>
        ))}
      </View>
      <View style={[styles.row, styles.monthLabels]}>
        {monthlyHours.map((_, monthIndex) => (
          <View key={monthIndex} style={styles.column}>
            <AppText variant="micro" tone="secondary" maxFontSizeMultiplier={1}>
              {formatMonth(monthIndex, 'narrowMonth')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  monthLabels: { marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs },
  bar: {
    width: '80%',
    minHeight: spacing.xxs,
    borderRadius: spacing.xxs,
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
  },
  openSky: { position: 'absolute', bottom: 0, backgroundColor: colors.input },
  threshold: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.control },
}));
