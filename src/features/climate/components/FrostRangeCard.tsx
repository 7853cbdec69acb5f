import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MonthDay } from '../../../domain/dates/isoDate';
import { computeRangeProgress } from '../../../domain/frost/climateFigures';
import type { OutlookDates } from '../../../domain/frost/frostOutlook';
import type { GardenClimate } from '../../../domain/frost/gardenClimate';
import type { FrostKind } from '../../../domain/records/garden';
import { formatDay, formatShortDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Stack';
import { FrostRangeBar } from './FrostRangeBar';

/** The safe date is counted down from this many days before it. */
const COUNTDOWN_DAYS = 60;
/** Two full month names need this much window width per unit of font scale. */
const FULL_MONTH_MIN_WIDTH = 384;

/** Each card reads left to right in calendar order. */
const DATE_ORDER = { spring: ['median', 'safe'], autumn: ['safe', 'median'] } as const;

interface DateFigureProps {
  day: MonthDay;
  caption: string;
  align?: 'right';
}

function DateFigure({ day, caption, align }: DateFigureProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_MONTH_MIN_WIDTH;
  return (
    <Column style={styles.figure}>
      <AppText variant="figure" align={align}>
        {isNarrow ? formatShortDay(day) : formatDay(day)}
      </AppText>
      <AppText variant="caption" tone="secondary" align={align}>
        {caption}
      </AppText>
    </Column>
  );
}

interface FrostRangeCardProps {
  climate: GardenClimate;
  kind: FrostKind;
  dates: OutlookDates;
}

export function FrostRangeCard({ climate, kind, dates }: FrostRangeCardProps) {
  const { t } = useTranslation('climate');
  const today = useAppState((state) => state.today);
  const isLargeText = useIsLargeText();
  const DatePair = isLargeText ? Column : Row;
  const [earlier, later] = DATE_ORDER[kind];
  const isHardFrost = climate.frostPattern === 'yearRound';
  const title = t(`frost.${isHardFrost ? 'hardKinds' : 'kinds'}.${kind}`);
  const { daysToSafeDate, todayProgress } = computeRangeProgress(climate.hemisphere, dates, today);
  const hasCountdown = !isHardFrost && daysToSafeDate > 0 && daysToSafeDate <= COUNTDOWN_DAYS;

  return (
    <Card>
      <Row isSpread isWrapping>
        <Row style={styles.title}>
          <Icon name={kind === 'spring' ? 'snowflake-melt' : 'snowflake'} tone="blue" />
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Row>
        {hasCountdown && (
          <Badge accent="yellow" label={t(`frost.countdown.${kind}`, { count: daysToSafeDate })} />
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('frost.rangeSummary', {
          title,
          median: formatDay(dates.median),
          safe: formatDay(dates.safe),
        })}
        style={styles.range}
      >
        <DatePair gap="sm" style={styles.dates}>
          <DateFigure day={dates[earlier]} caption={t(`frost.${earlier}`)} />
          <DateFigure
            day={dates[later]}
            caption={t(`frost.${later}`)}
            align={isLargeText ? undefined : 'right'}
          />
        </DatePair>
        <FrostRangeBar kind={kind} todayProgress={todayProgress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  range: { gap: spacing.sm },
  dates: { alignItems: 'flex-start', justifyContent: 'space-between' },
  figure: { flexShrink: 1 },
});
