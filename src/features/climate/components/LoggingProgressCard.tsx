import { useTranslation } from 'react-i18next';
import { FULL_WEIGHT_SEASON_COUNT, getLoggingStage } from '../../../domain/frost/frostOutlook';
import type { ClimateReport } from '../../../domain/frost/resolveGardenClimate';
import { FROST_KINDS } from '../../../domain/records/garden';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Column, Row } from '../../../shared/ui/Stack';
import { StepProgress } from '../../../shared/ui/StepProgress';

export function LoggingProgressCard({ report: { climate, outlooks } }: { report: ClimateReport }) {
  const { t } = useTranslation('climate');
  const stage = getLoggingStage(outlooks);
  const unfinishedMessage = climate.frostDates ? 'blending' : 'undated';
  return (
    <Card>
      <CardTitle title={t(`progress.title.${stage}`)} />
      <Row gap="lg">
        {FROST_KINDS.map((kind) => {
          const seasonCount = Math.min(outlooks[kind].loggedSeasonCount, FULL_WEIGHT_SEASON_COUNT);
          const label = t(`progress.${kind}`, { seasonCount, total: FULL_WEIGHT_SEASON_COUNT });
          return (
            <Column key={kind} isFlexible gap="xs">
              <StepProgress label={label} completedCount={seasonCount} stepCount={FULL_WEIGHT_SEASON_COUNT} />
              <AppText variant="label" aria-hidden>
                {label}
              </AppText>
            </Column>
          );
        })}
      </Row>
      <AppText tone="secondary">
        {t(`progress.message.${stage === 'complete' ? stage : unfinishedMessage}`)}
      </AppText>
    </Card>
  );
}
