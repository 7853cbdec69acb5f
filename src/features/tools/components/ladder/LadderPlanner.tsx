import { useTranslation } from 'react-i18next';
import { MissingClimateCard } from '../../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { Button } from '../../../../shared/ui/Button';
import { DeferredContent } from '../../../../shared/ui/DeferredContent';
import { ScreenScrollView } from '../../../../shared/ui/Screen';
import { StateCard } from '../../../../shared/ui/StateCard';
import { selectGardenClimate } from '../../../../store/climateSelectors';
import { useLadderPlanner, type LadderParams } from '../../hooks/useLadderPlanner';
import { ToolEmptyState } from '../ToolEmptyState';
import { CropSuggestions } from './CropSuggestions';
import { LadderFields } from './LadderFields';
import { LadderPreview } from './LadderPreview';
import { LadderRotationNotice } from './LadderRotationNotice';

export function LadderPlanner(params: LadderParams) {
  const { t } = useTranslation('tools');
  const climate = useAppState(selectGardenClimate);
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const planner = useLadderPlanner(params);
  const { crop, bedFit, ladder } = planner;

  if (!hasBeds) {
    return (
      <ToolEmptyState feature="successionLadder" title={t('noBedsTitle')} message={t('ladder.noBeds')} />
    );
  }
  if (!climate) {
    return (
      <ScreenScrollView>
        <MissingClimateCard />
      </ScreenScrollView>
    );
  }
  const noLadderReason = crop?.lifecycle === 'annual' ? 'noWindow' : 'plantedOnce';
  return (
    <DeferredContent>
      <ScreenScrollView>
        <LadderFields planner={planner} />
        {!crop && <CropSuggestions onChoose={planner.setCropId} />}
        {crop && ladder === null && (
          <StateCard
            icon="calendar-remove-outline"
            accent="orange"
            title={t(`ladder.${noLadderReason}.title`, { crop: crop.name })}
            message={t(`ladder.${noLadderReason}.message`)}
          />
        )}
        {crop && ladder && (
          <>
            {bedFit && <LadderRotationNotice bedId={bedFit.bed.id} crop={crop} season={ladder.season} />}
            <LadderPreview climate={climate} crop={crop} ladder={ladder} />
            <Button
              icon="calendar-plus"
              label={t('ladder.save', { count: ladder.outdoorDates.length })}
              isBusy={planner.isSaving}
              onPress={planner.saveLadder}
            />
          </>
        )}
      </ScreenScrollView>
    </DeferredContent>
  );
}
