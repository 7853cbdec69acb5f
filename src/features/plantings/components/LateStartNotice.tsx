import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import { assessLateStart } from '../../../domain/plantings/lateStart';
import { createEditDraft } from '../../../domain/plantings/plantingDraft';
import type { Task } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useUndoableAction } from '../../../shared/hooks/useUndoableAction';
import { Chip } from '../../../shared/ui/Chip';
import { Notice } from '../../../shared/ui/Notice';
import { Row } from '../../../shared/ui/Stack';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { updatePlanting } from '../../../store/plantingActions';
import type { PlantingDetails } from '../../../store/plantingSelectors';

export function LateStartNotice({ planting, crop, tasks }: PlantingDetails & { tasks: readonly Task[] }) {
  const { t } = useTranslation('plantings');
  const climate = useAppState(selectGardenClimate);
  const today = useAppState((state) => state.today);
  const runUndoable = useUndoableAction();
  const lateStart = climate && assessLateStart({ climate, crop, planting, tasks, today });
  if (!climate || !lateStart) {
    return null;
  }
  const { harvestDayCount, nextSeason } = lateStart;
  const season = nextSeason === null ? '' : formatSeason(climate.hemisphere, nextSeason);

  function moveToNextSeason() {
    const draft = { ...createEditDraft(planting), season: nextSeason };
    return runUndoable(
      (context) => updatePlanting(context, planting.id, draft),
      t('window.deferredTitle', { season }),
    );
  }

  return (
    <Notice
      kind="warning"
      title={t(harvestDayCount > 0 ? 'window.partialSummary' : 'window.missedTitle')}
      message={
        harvestDayCount > 0
          ? t('window.partial', { count: harvestDayCount, total: planting.harvestWindowDays })
          : t('window.missed')
      }
    >
      {nextSeason !== null && (
        <Row>
          <Chip label={t('window.nextSeason', { season })} onPress={moveToNextSeason} />
        </Row>
      )}
    </Notice>
  );
}
