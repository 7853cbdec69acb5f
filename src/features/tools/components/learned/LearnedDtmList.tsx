import { useTranslation } from 'react-i18next';
import { computeMedianDifferenceDays, type DtmComparison } from '../../../../domain/tools/dtmComparison';
import { getVarietyKey } from '../../../../domain/tools/varieties';
import { PAID_FEATURES } from '../../../../shared/billing/paidFeatures';
import { useComputedState } from '../../../../shared/hooks/useAppContext';
import { EntryAnimation } from '../../../../shared/ui/EntryAnimation';
import { ScreenList } from '../../../../shared/ui/Screen';
import { StatTile, TileGrid } from '../../../../shared/ui/StatTile';
import { selectDtmComparisons } from '../../../../store/toolSelectors';
import { formatDayDifference } from '../../toolText';
import { Footnote } from '../Footnote';
import { ToolEmptyState } from '../ToolEmptyState';
import { LearnedDtmCard } from './LearnedDtmCard';

function renderComparison({ item, index }: { item: DtmComparison; index: number }) {
  return (
    <EntryAnimation index={index}>
      <LearnedDtmCard comparison={item} />
    </EntryAnimation>
  );
}

export function LearnedDtmList() {
  const { t } = useTranslation('tools');
  const comparisons = useComputedState(selectDtmComparisons);
  if (comparisons.length === 0) {
    return (
      <ToolEmptyState
        feature="learnedDtm"
        title={t('learned.empty.title')}
        message={t('learned.empty.message')}
      />
    );
  }
  const plantingCount = comparisons.reduce((total, { sampleCount }) => total + sampleCount, 0);
  return (
    <ScreenList
      initialNumToRender={4}
      data={comparisons}
      keyExtractor={({ cropId, variety }) => getVarietyKey(cropId, variety)}
      renderItem={renderComparison}
      ListHeaderComponent={
        <TileGrid>
          <StatTile
            {...PAID_FEATURES.learnedDtm}
            title={t('learned.timedTitle')}
            value={t('learned.varietyCount', { count: comparisons.length })}
            caption={t('plantingCount', { count: plantingCount })}
          />
          <StatTile
            icon="speedometer"
            accent="blue"
            title={t('learned.typicalTitle')}
            value={formatDayDifference(computeMedianDifferenceDays(comparisons))}
            caption={t('learned.typicalCaption')}
          />
        </TileGrid>
      }
      ListFooterComponent={<Footnote text={t('learned.footnote')} />}
    />
  );
}
