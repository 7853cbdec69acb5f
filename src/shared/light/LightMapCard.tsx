import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { mean } from 'simple-statistics';
import { getSideBearing } from '../../domain/beds/bedSides';
import type { BedShape, ObstacleShape } from '../../domain/records/bed';
import { buildBedScene, GRID_SIZE } from '../../domain/sun/bedScene';
import { computeLightMap, findBedArea } from '../../domain/sun/lightMap';
import { i18n } from '../../i18n/i18n';
import { selectGarden } from '../../store/gardenSelectors';
import { formatMonth } from '../format/dateText';
import { formatCompassPoint, formatHours } from '../format/measureText';
import { useAppState } from '../hooks/useAppContext';
import { fontScaleLimits, radii, spacing } from '../theme/metrics';
import { usePlanColors } from '../theme/planColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardTitle } from '../ui/CardTitle';
import { Column } from '../ui/Stack';
import { MonthStepper, useMonthIndex } from './MonthStepper';

/** The effective hours at each colour of `lightScale`: shade, part sun, full sun and beyond. */
const LIGHT_SCALE_HOURS = [2, 4.5, 6.5, 10];

/** A smaller difference across the bed does not affect what to plant where. */
const UNEVEN_MIN_SPREAD_HOURS = 0.5;
const CELL_HEIGHT = 32;

function describeLightMap(pointHours: number[], monthIndex: number): string {
  const month = formatMonth(monthIndex);
  const maxHours = Math.max(...pointHours);
  const minHours = Math.min(...pointHours);
  if (maxHours - minHours < UNEVEN_MIN_SPREAD_HOURS) {
    return i18n.t('light:map.even', { month, hours: formatHours(mean(pointHours)) });
  }
  const brightestArea = findBedArea(pointHours, maxHours);
  const darkestArea = findBedArea(pointHours, minHours);
  const hours = { brightestHours: formatHours(maxHours), darkestHours: formatHours(minHours) };
  // Two bright ends average to the middle, which would name the wrong area.
  if (brightestArea === 'middle' || darkestArea === 'middle' || brightestArea === darkestArea) {
    return i18n.t('light:map.range', { month, ...hours });
  }
  return i18n.t('light:map.uneven', {
    month,
    brightestArea: i18n.t(`light:map.areas.${brightestArea}`),
    darkestArea: i18n.t(`light:map.areas.${darkestArea}`),
    ...hours,
  });
}

export function LightMapCard({ bed, obstacles }: { bed: BedShape; obstacles: readonly ObstacleShape[] }) {
  const { t } = useTranslation('light');
  const planColors = usePlanColors();
  const garden = useAppState(selectGarden);
  const [monthIndex, setMonthIndex] = useMonthIndex();
  const pointHours = useMemo(
    () => computeLightMap(garden, buildBedScene(bed, obstacles), monthIndex),
    [bed, garden, monthIndex, obstacles],
  );

  return (
    <Card>
      <CardTitle title={t('map.title')} icon="view-grid-outline" accent="yellow" />
      <MonthStepper subject={t('map.title')} monthIndex={monthIndex} onChange={setMonthIndex} />
      <Column accessible role="img" aria-label={t('map.caption')} gap="xs">
        <AppText variant="micro" tone="secondary" align="center">
          {t('map.back', { direction: formatCompassPoint(getSideBearing(bed, 'behind')) })}
        </AppText>
        <View style={[styles.bed, { backgroundColor: planColors.soil, borderColor: planColors.timber }]}>
          {pointHours.map((hours, pointIndex) => (
            <View key={pointIndex} style={styles.slot}>
              <View
                style={[
                  styles.cell,
                  { backgroundColor: interpolateColor(hours, LIGHT_SCALE_HOURS, planColors.lightScale) },
                ]}
              >
                <AppText
                  variant="label"
                  maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
                  style={{ color: planColors.ink }}
                >
                  {hours.toFixed(1)}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        <AppText variant="micro" tone="secondary" align="center">
          {t('map.front', { direction: formatCompassPoint(bed.facingDeg) })}
        </AppText>
      </Column>
      <AppText>{describeLightMap(pointHours, monthIndex)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radii.control,
  },
  // Slightly under a fifth, so that rounding never wraps the last cell of a row.
  slot: { flexGrow: 1, flexBasis: `${100 / GRID_SIZE - 1}%`, padding: spacing.xxs },
  cell: { height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
});
