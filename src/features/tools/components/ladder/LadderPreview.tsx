import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { GardenClimate } from '../../../../domain/frost/gardenClimate';
import { planPlanting } from '../../../../domain/plantings/plantingPlan';
import type { Crop } from '../../../../domain/records/crop';
import { buildLadderDrafts, MAX_SOWING_COUNT, type Ladder } from '../../../../domain/tools/successionLadder';
import { PAID_FEATURES } from '../../../../shared/billing/paidFeatures';
import { formatDay, formatShortDay } from '../../../../shared/format/dateText';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { buildPhaseSpans } from '../../../../shared/plantings/phaseSpans';
import { Notice } from '../../../../shared/ui/Notice';
import { StatTile, TileGrid } from '../../../../shared/ui/StatTile';
import { selectCurrentSeason } from '../../../../store/gardenSelectors';
import { useRecordText } from '../../hooks/useRecordText';
import { LadderChart } from './LadderChart';

interface LadderPreviewProps {
  climate: GardenClimate;
  crop: Crop;
  ladder: Ladder;
}

export const LadderPreview = memo(function LadderPreview({ climate, crop, ladder }: LadderPreviewProps) {
  const { t } = useTranslation('tools');
  const { getSeasonName } = useRecordText();
  const today = useAppState((state) => state.today);
  const currentSeason = useAppState(selectCurrentSeason);

  // The preview draws the tasks that a save creates. Neither the bed nor the variety affects their dates.
  const sowings = buildLadderDrafts(ladder, crop, { bedId: '', variety: null }).map((draft) =>
    buildPhaseSpans(draft.harvestWindowDays, planPlanting({ climate, crop, draft, today }).tasks),
  );
  const harvests = sowings.map((spans) => spans[spans.length - 1]);
  const lastSafeSowText = formatDay(ladder.lastSafeSowDate);

  return (
    <>
      {ladder.season > currentSeason && (
        <Notice message={t('ladder.nextSeason', { season: getSeasonName(ladder.season) })} />
      )}
      <TileGrid>
        <StatTile
          {...PAID_FEATURES.successionLadder}
          title={t('ladder.sowingsTitle')}
          value={String(sowings.length)}
          caption={t('ladder.lastSafeSow', { date: lastSafeSowText })}
        />
        <StatTile
          icon="basket-outline"
          accent="yellow"
          title={t('ladder.harvestTitle')}
          value={formatShortDay(harvests[0].startDate)}
          caption={t('ladder.harvestUntil', { date: formatDay(harvests[harvests.length - 1].endDate) })}
        />
      </TileGrid>
      <LadderChart climate={climate} season={ladder.season} sowings={sowings} />
      {ladder.isTruncated && (
        <Notice message={t('ladder.truncated', { count: MAX_SOWING_COUNT, date: lastSafeSowText })} />
      )}
    </>
  );
});
