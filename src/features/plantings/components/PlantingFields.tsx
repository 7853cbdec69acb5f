import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { Notice } from '../../../shared/ui/Notice';
import { selectCropsById } from '../../../store/cropSelectors';
import { usePlanPreview } from '../hooks/usePlanPreview';
import type { PlantingForm } from '../hooks/usePlantingForm';
import { BedField } from './BedField';
import { CropField } from './CropField';
import { PlanPreviewCard } from './PlanPreviewCard';
import { SeedLotField } from './SeedLotField';
import { StartFields } from './StartFields';
import { TimingFields } from './TimingFields';
import { WindowNotice } from './WindowNotice';

export function PlantingFields({ form, params }: { form: PlantingForm; params: PlantingEditorParams }) {
  const { t } = useTranslation('plantings');
  const { control } = form;
  const crop = useAppState(selectCropsById).get(useWatch({ control, name: 'cropId' }));
  const plan = usePlanPreview(form, params.plantingId);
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
      {crop ? (
        <>
          <StartFields form={form} plan={plan} isNew={params.plantingId === undefined} />
          {plan ? <WindowNotice form={form} plan={plan} /> : <Notice message={t('preview.invalid')} />}
          {plan?.canSave && <PlanPreviewCard plan={plan} />}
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
