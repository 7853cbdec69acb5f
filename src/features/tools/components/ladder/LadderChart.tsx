import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMonthBounds } from '../../../../domain/dates/isoDate';
import type { GardenClimate } from '../../../../domain/frost/gardenClimate';
import { formatShortDay } from '../../../../shared/format/dateText';
import {
  formatPhaseSummary,
  listPhaseLegendItems,
  type buildPhaseSpans,
} from '../../../../shared/plantings/phaseSpans';
import { SeasonAxis, SeasonBar, SeasonLegend } from '../../../../shared/sowing/SeasonBar';
import { fontScaleLimits } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { CardTitle } from '../../../../shared/ui/CardTitle';
import { Column, Row } from '../../../../shared/ui/Stack';
import { useRecordText } from '../../hooks/useRecordText';

/** Holds "28 May" at the largest text size of a chart. */
const DATE_COLUMN_WIDTH = 46;

interface LadderChartProps {
  climate: GardenClimate;
  season: number;
  /** The phases of each sowing, in date order. */
  sowings: ReturnType<typeof buildPhaseSpans>[];
}

function DateLabel({ text, isHarvest }: { text: string; isHarvest?: boolean }) {
  return (
    <AppText
      variant="micro"
      tone={isHarvest ? 'yellow' : 'default'}
      align={isHarvest ? 'right' : undefined}
      maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
      style={styles.dateLabel}
    >
      {text}
    </AppText>
  );
}

export function LadderChart({ climate, season, sowings }: LadderChartProps) {
  const { t } = useTranslation('tools');
  const { getSeasonName } = useRecordText();
  const allSpans = sowings.flat();
  const axis = {
    startDate: getMonthBounds(allSpans[0].startDate).startDate,
    endDate: getMonthBounds(allSpans[allSpans.length - 1].endDate).endDate,
  };
  const legendItems = listPhaseLegendItems().filter(({ accent }) =>
    sowings[0].some((span) => span.accent === accent),
  );

  return (
    <Card>
      <CardTitle title={t('ladder.chartTitle', { season: getSeasonName(season) })} />
      <Column gap="xs">
        <Row gap="xxs" aria-hidden>
          <DateLabel text={t('ladder.sowColumn')} />
          <Column isFlexible>
            <SeasonAxis axis={axis} />
          </Column>
          <DateLabel text={t('ladder.harvestColumn')} isHarvest />
        </Row>
        {sowings.map((spans, index) => (
          <Row
            key={index}
            gap="xxs"
            accessible
            role="img"
            aria-label={t('ladder.rowSummary', { number: index + 1, phases: formatPhaseSummary(spans) })}
          >
            <DateLabel text={formatShortDay(spans[0].startDate)} />
            <Column isFlexible>
              <SeasonBar axis={axis} lanes={[spans]} climate={climate} />
            </Column>
            <DateLabel text={formatShortDay(spans[spans.length - 1].startDate)} isHarvest />
          </Row>
        ))}
      </Column>
      <SeasonLegend items={legendItems} climate={climate} />
    </Card>
  );
}

const styles = StyleSheet.create({ dateLabel: { width: DATE_COLUMN_WIDTH } });
