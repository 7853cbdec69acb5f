import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import { hasStarted, type PlantingPlan } from '../../../domain/plantings/plantingPlan';
import { START_METHODS } from '../../../domain/records/planting';
import { isGrownFromSeed } from '../../../domain/sowing/sowingOpportunity';
import { DateField } from '../../../shared/forms/DateField';
import { SegmentedField } from '../../../shared/forms/SegmentedField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { selectCurrentSeason, selectHemisphere } from '../../../store/gardenSelectors';
import { START_CHOICES } from '../forms/plantingForm';
import type { PlantingForm } from '../hooks/usePlantingForm';

interface StartFieldsProps {
  form: PlantingForm;
  plan: PlantingPlan;
  isNew: boolean;
}

function PastStartFields({ form: { control }, plan }: Omit<StartFieldsProps, 'isNew'>) {
  const { t } = useTranslation('plantings');
  const today = useAppState((state) => state.today);
  const { field: stage } = useController({ control, name: 'sownStage' });
  const { field: date } = useController({ control, name: 'sownDate' });
  const canBeIndoors = plan.traits.weeksIndoors !== 0;
  return (
    <>
      {canBeIndoors && (
        <SegmentedField
          label={t('editor.sownStage')}
          choices={(['indoor', 'outdoor'] as const).map((value) => ({
            value,
            label: t(`editor.sownStages.${value}`),
          }))}
          value={stage.value}
          onChange={stage.onChange}
        />
      )}
      <DateField
        label={t(`editor.sownDates.${canBeIndoors ? stage.value : 'outdoor'}`)}
        value={date.value}
        onChange={date.onChange}
        maxDate={today}
      />
    </>
  );
}

function SeasonField({ form: { control, formState }, plan }: Omit<StartFieldsProps, 'isNew'>) {
  const { t } = useTranslation('plantings');
  const currentSeason = useAppState(selectCurrentSeason);
  const hemisphere = useAppState(selectHemisphere);
  const { field } = useController({ control, name: 'season' });
  const season = field.value ?? plan.planting.season;
  const seasons = new Set([
    currentSeason,
    currentSeason + 1,
    season,
    formState.defaultValues?.season ?? season,
  ]);
  return (
    <SegmentedField
      label={t('editor.season')}
      choices={[...seasons].sort().map((value) => ({ value, label: formatSeason(hemisphere, value) }))}
      value={season}
      onChange={field.onChange}
    />
  );
}

export function StartFields({ form, plan, isNew }: StartFieldsProps) {
  const { t } = useTranslation('plantings');
  const { field } = useController({ control: form.control, name: 'start' });
  const isSeasonFixed = hasStarted(plan.tasks);
  const { planting } = plan;
  const labelGroup = isGrownFromSeed(planting) ? 'starts' : 'plantedStarts';
  // Cloves, tubers and crowns that go straight into the bed have the same dates as bought plants.
  const canBuyPlants =
    isGrownFromSeed(planting) || planting.weeksIndoors > 0 || field.value === 'boughtPlants';
  const choices = (isNew ? START_CHOICES : START_METHODS)
    .filter((value) => value !== 'boughtPlants' || canBuyPlants)
    .map((value) => ({ value, label: t(`editor.${labelGroup}.${value}`) }));
  return (
    <>
      {choices.length > 1 && (
        <SegmentedField
          label={t('editor.start')}
          choices={choices}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      {field.value === 'alreadySown' ? (
        <PastStartFields form={form} plan={plan} />
      ) : (
        !isSeasonFixed && <SeasonField form={form} plan={plan} />
      )}
    </>
  );
}
