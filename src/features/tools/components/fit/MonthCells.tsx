import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GrowingPeriod } from '../../../../domain/sowing/growingPeriod';
import { classifyLight } from '../../../../domain/sun/lightClass';
import { formatMonth } from '../../../../shared/format/dateText';
import { formatHours } from '../../../../shared/format/measureText';
import { LIGHT_ACCENTS } from '../../../../shared/theme/accents';
import { fontScaleLimits, radii, spacing } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { AppText } from '../../../../shared/ui/AppText';

/** More months than fit in one row of a narrow phone are drawn in two. */
const MAX_COLUMN_COUNT = 8;

interface MonthCellsProps {
  period: GrowingPeriod;
  monthlyHours: readonly number[];
}

/** The hours of each month of `period`, tinted by light class. */
export function MonthCells({ period, monthlyHours }: MonthCellsProps) {
  const { t } = useTranslation('tools');
  const { colors } = useTheme();
  const monthIndexes = period.monthlyDayCounts.map(
    (_, offset) => (period.firstMonthIndex + offset) % monthsInYear,
  );
  const columnCount = Math.ceil(monthIndexes.length / Math.ceil(monthIndexes.length / MAX_COLUMN_COUNT));
  const summaries = monthIndexes.map((monthIndex) =>
    t('fit.monthSummary', { month: formatMonth(monthIndex), hours: formatHours(monthlyHours[monthIndex]) }),
  );
  return (
    <View accessible role="img" aria-label={summaries.join(', ')} style={styles.grid}>
      {monthIndexes.map((monthIndex) => {
        const accent = LIGHT_ACCENTS[classifyLight(monthlyHours[monthIndex])];
        return (
          <View key={monthIndex} style={[styles.column, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}>
            <View style={[styles.cell, { backgroundColor: colors.accents[accent].tint }]}>
              <AppText variant="micro" tone="secondary" maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
                {formatMonth(monthIndex, 'shortMonth')}
              </AppText>
              <AppText variant="label" tone={accent} maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
                {monthlyHours[monthIndex].toFixed(1)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  column: { flexGrow: 1, padding: spacing.xxs },
  cell: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.small },
});
