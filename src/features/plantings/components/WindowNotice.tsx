import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import { hasStarted, type PlantingPlan } from '../../../domain/plantings/plantingPlan';
import { i18n } from '../../../i18n/i18n';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Chip } from '../../../shared/ui/Chip';
import { Notice } from '../../../shared/ui/Notice';
import { Row } from '../../../shared/ui/Stack';
import { selectCurrentSeason, selectHemisphere } from '../../../store/gardenSelectors';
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

/** Explains a plan that misses the window or that went to next season, and offers the ways round it. */
export function WindowNotice({ form, plan }: { form: PlantingForm; plan: PlantingPlan }) {
  const { t } = useTranslation('plantings');
  const currentSeason = useAppState(selectCurrentSeason);
  const hemisphere = useAppState(selectHemisphere);
  const { planting, schedule, traits, windowFit, tasks } = plan;
  const isStarted = hasStarted(tasks);
  const message = formatWindowFit(plan);

  if (message === null) {
    const wasDeferred = form.getValues('season') === null && !isStarted && planting.season > currentSeason;
    const season = formatSeason(hemisphere, planting.season);
    return wasDeferred ? (
      <Notice title={t('window.deferredTitle', { season })} message={t('window.deferred')} />
    ) : null;
  }
  // A planting that is already in hand needs no advice about when to start it.
  if (isStarted && windowFit.type !== 'partial') {
    return null;
  }
  const nextSeason = Math.max(planting.season + 1, currentSeason);
  return (
    <Notice kind="warning" title={t('window.title')} message={message}>
      {!isStarted && schedule.noWindowReason === null && (
        <Row isWrapping>
          {traits.weeksIndoors > 0 && (
            <Chip
              label={t('window.buyPlants')}
              onPress={() => form.setValue('start', 'boughtPlants', { shouldDirty: true })}
            />
          )}
          <Chip
            label={t('window.nextSeason', { season: formatSeason(hemisphere, nextSeason) })}
            onPress={() => form.setValue('season', nextSeason, { shouldDirty: true })}
          />
        </Row>
      )}
    </Notice>
  );
}
