import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BedShape, ObstacleShape } from '../../domain/records/bed';
import { buildBedScene } from '../../domain/sun/bedScene';
import { computeLightCosts } from '../../domain/sun/lightCost';
import { selectGarden } from '../../store/gardenSelectors';
import { formatMonth } from '../format/dateText';
import { formatHours, formatLength } from '../format/measureText';
import { useAppState } from '../hooks/useAppContext';
import { radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardTitle } from '../ui/CardTitle';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { MonthStepper, useMonthIndex } from './MonthStepper';
import { formatObstacle, OBSTACLE_ICONS } from './obstacleText';

/** Anything less is displayed as "0.0 h". */
const MIN_SHOWN_HOURS = 0.05;

interface LightCostCardProps {
  bed: BedShape;
  obstacles: readonly ObstacleShape[];
}

interface CostRowProps {
  obstacle: ObstacleShape;
  hours: number;
  totalHours: number;
}

function CostRow({ obstacle, hours, totalHours }: CostRowProps) {
  const { t } = useTranslation('light');
  const styles = useStyles();
  const units = useAppState((state) => state.settings.units);
  return (
    <Column accessible gap="sm">
      <ListRow
        icon={OBSTACLE_ICONS[obstacle.type]}
        accent="slate"
        title={formatObstacle(obstacle)}
        subtitle={t('cost.dimensions', {
          height: formatLength(obstacle.heightM, units),
          distance: formatLength(obstacle.distanceM, units),
        })}
        trailing={
          <AppText variant="heading" tone="yellow">
            {t('cost.regained', { hours: formatHours(hours) })}
          </AppText>
        }
      />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * hours) / totalHours}%` }]} />
      </View>
    </Column>
  );
}

function MonthlyCosts({ bed, obstacles }: LightCostCardProps) {
  const { t } = useTranslation('light');
  const garden = useAppState(selectGarden);
  const [monthIndex, setMonthIndex] = useMonthIndex();
  const { regainedHours, overlapHours } = useMemo(
    () => computeLightCosts(garden, buildBedScene(bed, obstacles), monthIndex),
    [bed, garden, monthIndex, obstacles],
  );
  const totalHours = regainedHours.reduce((total, hours) => total + hours, overlapHours);
  const costs = regainedHours
    .map((hours, index) => ({ hours, index }))
    .filter(({ hours }) => hours >= MIN_SHOWN_HOURS)
    .sort((first, second) => second.hours - first.hours);
  const hasOverlap = overlapHours >= MIN_SHOWN_HOURS;

  return (
    <>
      <MonthStepper subject={t('cost.title')} monthIndex={monthIndex} onChange={setMonthIndex} />
      {costs.map(({ hours, index }) => (
        <CostRow key={index} obstacle={obstacles[index]} hours={hours} totalHours={totalHours} />
      ))}
      {costs.length === 0 && !hasOverlap ? (
        <AppText>{t('cost.noCost', { month: formatMonth(monthIndex) })}</AppText>
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('cost.caption')} {hasOverlap && t('cost.overlap', { hours: formatHours(overlapHours) })}
        </AppText>
      )}
    </>
  );
}

export function LightCostCard({ bed, obstacles }: LightCostCardProps) {
  const { t } = useTranslation('light');
  return (
    <Card>
      <CardTitle title={t('cost.title')} icon="box-shadow" accent="slate" />
      {obstacles.length === 0 ? (
        <AppText tone="secondary">{t('cost.noObstacles')}</AppText>
      ) : (
        <MonthlyCosts bed={bed} obstacles={obstacles} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.control },
  bar: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.accents.yellow.fill },
}));
