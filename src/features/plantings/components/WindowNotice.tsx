import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import { hasStarted, type PlantingPlan } from '../../../domain/plantings/plantingPlan';
import type { Crop } from '../../../domain/records/crop';
import { isOpenAllYear } from '../../../domain/sowing/sowingOpportunity';
import { i18n } from '../../../i18n/i18n';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Chip } from '../../../shared/ui/Chip';
import { Notice } from '../../../shared/ui/Notice';
import { Row } from '../../../shared/ui/Stack';
import { selectCurrentSeason, selectHemisphere } from '../../../store/gardenSelectors';
import { selectDefaultStartMethod } from '../../../store/plantingSelectors';
import type { PlantingForm } from '../hooks/usePlantingForm';

function formatWindowFit({ windowFit, planting }: PlantingPlan): string | null {
  switch (windowFit.type) {
    case 'open':
      return null;
    case 'partial':
      return i18n.t('plantings:window.partial', {
        count: windowFit.harvestDayCount,
        total: planting.harvestWindowDays,
      });
    case 'closed':
      return i18n.t('plantings:window.closed');
    case 'noWindow':
      return i18n.t(`plantings:window.reasons.${windowFit.reason}`);
  }
}

interface WindowNoticeProps {
  form: PlantingForm;
  crop: Crop;
  plan: PlantingPlan;
}

/** Explains a plan that misses the window, needs plants or went to next season, and offers the alternatives. */
export function WindowNotice({ form, crop, plan }: WindowNoticeProps) {
  const { t } = useTranslation('plantings');
  const currentSeason = useAppState(selectCurrentSeason);
  const hemisphere = useAppState(selectHemisphere);
  const needsPlants = useAppState((state) => selectDefaultStartMethod(state, crop) === 'boughtPlants');
  const { planting, schedule, traits, windowFit, tasks } = plan;
  const isStarted = hasStarted(tasks);
  const message = formatWindowFit(plan);
  const buyPlantsChip = (
    <Chip
      label={t('window.buyPlants')}
      onPress={() => form.setValue('start', 'boughtPlants', { shouldDirty: true })}
    />
  );

  if (message === null) {
    if (isStarted || form.getValues('season') !== null) {
      return null;
    }
    if (needsPlants && planting.startMethod === 'boughtPlants') {
      return <Notice message={t('window.tooLateForSeed')} />;
    }
    const season = formatSeason(hemisphere, planting.season);
    if (planting.season < currentSeason) {
      return <Notice message={t('window.openedLastSeason', { season })} />;
    }
    return planting.season > currentSeason && !schedule.windows.some(isOpenAllYear) ? (
      <Notice title={t('window.deferredTitle', { season })} message={t('window.deferred')}>
        {needsPlants && <Row>{buyPlantsChip}</Row>}
      </Notice>
    ) : null;
  }
  // A started planting needs no advice about when to start it.
  if (isStarted && windowFit.type !== 'partial') {
    return null;
  }
  const nextSeason = Math.max(planting.season + 1, currentSeason);
  return (
    <Notice
      kind="warning"
      title={t(windowFit.type === 'partial' ? 'window.partialTitle' : 'window.title')}
      message={message}
    >
      {!isStarted && schedule.noWindowReason === null && (
        <Row isWrapping>
          {traits.weeksIndoors > 0 && buyPlantsChip}
          <Chip
            label={t('window.nextSeason', { season: formatSeason(hemisphere, nextSeason) })}
            onPress={() => form.setValue('season', nextSeason, { shouldDirty: true })}
          />
        </Row>
      )}
    </Notice>
  );
}
