import { useTranslation } from 'react-i18next';
import type { PlantingPlan } from '../../../domain/plantings/plantingPlan';
import type { Crop } from '../../../domain/records/crop';
import { FormTextField } from '../../../shared/forms/FormTextField';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { ClimateLimitNotice } from '../../../shared/sowing/ClimateLimitNotice';
import { Notice } from '../../../shared/ui/Notice';
import type { PlantingForm } from '../hooks/usePlantingForm';
import { BedField } from './BedField';
import { CropField } from './CropField';
import { PlanPreviewCard } from './PlanPreviewCard';
import { SeedLotField } from './SeedLotField';
import { StartFields } from './StartFields';
import { TimingFields } from './TimingFields';
import { WindowNotice } from './WindowNotice';

interface PlantingFieldsProps {
  form: PlantingForm;
  params: PlantingEditorParams;
  crop: Crop | undefined;
  plan: PlantingPlan | null;
}

export function PlantingFields({ form, params, crop, plan }: PlantingFieldsProps) {
  const { t } = useTranslation('plantings');
  const { control } = form;
  return (
    <>
      <CropField form={form} params={params} />
      <FormTextField
        control={control}
        name="variety"
        label={t('editor.variety')}
        placeholder={t('editor.optional')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BedField form={form} crop={crop} plan={plan} />
      {crop && plan ? (
        <>
          <ClimateLimitNotice crop={crop} schedule={plan.schedule} />
          <StartFields form={form} plan={plan} isNew={params.plantingId === undefined} />
          <WindowNotice form={form} crop={crop} plan={plan} />
          {plan.canSave && <PlanPreviewCard plan={plan} />}
          <TimingFields form={form} crop={crop} />
          <SeedLotField form={form} cropId={crop.id} />
          <FormTextField
            control={control}
            name="notes"
            label={t('page.notes')}
            placeholder={t('editor.optional')}
            multiline
          />
        </>
      ) : (
        <Notice icon="calendar-check-outline" message={t('preview.noCrop')} />
      )}
    </>
  );
}
