import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Leaderboard } from '../../../../domain/tools/leaderboard';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { fontScaleLimits } from '../../../../shared/theme/metrics';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/Button';
import { Card } from '../../../../shared/ui/Card';
import { Icon } from '../../../../shared/ui/Icon';
import { IconDisc } from '../../../../shared/ui/IconDisc';
import { Column, Row } from '../../../../shared/ui/Stack';
import { useRecordText } from '../../hooks/useRecordText';
import { formatYield } from '../../toolText';
import { CropHeading } from '../CropHeading';
import { ValueBar } from '../ValueBar';

const PAGE_SIZE = 5;
const RANK_DISC_SIZE = 36;

function RankDisc({ rank }: { rank: number }) {
  const { t } = useTranslation('tools');
  return (
    <Column accessible role="img" aria-label={t('leaderboard.rank', { rank })}>
      <IconDisc size={RANK_DISC_SIZE}>
        {rank === 1 ? (
          <Icon name="trophy" tone="yellow" />
        ) : (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
            {rank}
          </AppText>
        )}
      </IconDisc>
    </Column>
  );
}

function ResultRow({ leaderboard: { unit, results }, index }: { leaderboard: Leaderboard; index: number }) {
  const { t } = useTranslation('tools');
  const units = useAppState((state) => state.settings.units);
  const { variety, yieldPerPlanting, plantingCount, dtm } = results[index];
  const isRanked = results.length > 1;
  const details = [
    t('plantingCount', { count: plantingCount }),
    dtm !== null && t('leaderboard.daysToHarvest', { count: dtm }),
  ];
  return (
    <Row gap="md">
      {isRanked && <RankDisc rank={index + 1} />}
      <Column isFlexible gap="xs">
        <ValueBar
          label={variety ?? t('noVariety')}
          valueText={formatYield(yieldPerPlanting, unit, units)}
          fraction={yieldPerPlanting / results[0].yieldPerPlanting}
          accent={isRanked && index === 0 ? 'yellow' : 'green'}
        />
        <AppText variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

export const LeaderboardCard = memo(function LeaderboardCard({ leaderboard }: { leaderboard: Leaderboard }) {
  const { t } = useTranslation('tools');
  const { getCropName } = useRecordText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { cropId, unit, results } = leaderboard;
  return (
    <Card>
      <CropHeading cropId={cropId} title={getCropName(cropId)} subtitle={t(`leaderboard.units.${unit}`)} />
      {results.slice(0, visibleCount).map(({ variety }, index) => (
        <ResultRow key={variety ?? ''} leaderboard={leaderboard} index={index} />
      ))}
      {results.length === 1 && (
        <AppText variant="caption" tone="secondary">
          {t('leaderboard.singleVariety')}
        </AppText>
      )}
      {results.length > visibleCount && (
        <Button
          variant="text"
          label={t('leaderboard.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
});
