import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import { formatMonth } from '../../../shared/format/dateText';
import { formatTemperature } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useElementWidth } from '../../../shared/hooks/useElementWidth';
import { fontScaleLimits, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { LegendItem } from '../../../shared/ui/LegendItem';
import { Row } from '../../../shared/ui/Stack';
import { computeFrostBands, computeMonthPoints } from './temperatureChartLayout';
import { SERIES, TemperaturePlot } from './TemperaturePlot';

const ESTIMATED_WIDTH = 326;

export function TemperatureChartCard({ climate }: { climate: GardenClimate }) {
  const { t } = useTranslation('climate');
  const units = useAppState((state) => state.settings.units);
  const { width, onLayout } = useElementWidth(ESTIMATED_WIDTH);
  const points = computeMonthPoints(climate, width);
  const frostBands = computeFrostBands(climate, width);
  const warmest = points.reduce((best, point) => (point.meanC > best.meanC ? point : best));
  const coldest = points.reduce((best, point) => (point.meanC < best.meanC ? point : best));
  const summary = t('chart.summary', {
    warmestMonth: formatMonth(warmest.monthIndex),
    warmestMean: formatTemperature(warmest.meanC, units),
    warmestNight: formatTemperature(warmest.nightC, units),
    coldestMonth: formatMonth(coldest.monthIndex),
    coldestMean: formatTemperature(coldest.meanC, units),
    coldestNight: formatTemperature(coldest.nightC, units),
  });

  return (
    <Card>
      <CardTitle
        title={t('chart.title')}
        trailing={
          <AppText variant="caption" tone="secondary">
            {t(`chart.unit.${units}`)}
          </AppText>
        }
      />
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <TemperaturePlot width={width} points={points} frostBands={frostBands} />
        <View style={styles.months}>
          {points.map(({ monthIndex }) => (
            <AppText
              key={monthIndex}
              variant="micro"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
              style={styles.month}
            >
              {formatMonth(monthIndex, 'narrowMonth')}
            </AppText>
          ))}
        </View>
      </View>
      <Row isWrapping style={styles.legend}>
        {SERIES.map(({ name, accent }) => (
          <LegendItem key={name} label={t(`chart.${name}`)} accent={accent} />
        ))}
        {frostBands.length > 0 && (
          <LegendItem
            label={t(climate.frostPattern === 'regular' ? 'chart.frostSeason' : 'chart.frostPossible')}
            accent="blue"
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', marginTop: spacing.xs },
  month: { flex: 1 },
  legend: { justifyContent: 'center', columnGap: spacing.md },
});
