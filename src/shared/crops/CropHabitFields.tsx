import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIGHT_NEEDS, MIN_EFF_HOURS } from '../../domain/crops/lightNeed';
import { CROP_LIFECYCLES, TEMPERATURE_CLASSES } from '../../domain/records/crop';
import { SegmentedField } from '../forms/SegmentedField';
import { SelectField } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import type { CustomCropForm } from './useCustomCropForm';

export function CropHabitFields({ form: { control } }: { form: CustomCropForm }) {
  const { t } = useTranslation('crops');
  const { field: lifecycle } = useController({ control, name: 'lifecycle' });
  const { field: temperatureClass } = useController({ control, name: 'temperatureClass' });
  const { field: frostTender } = useController({ control, name: 'frostTender' });
  const { field: minEffHours } = useController({ control, name: 'minEffHours' });

  return (
    <>
      <SegmentedField
        label={t('form.lifecycle')}
        hint={t(`form.lifecycleHint.${lifecycle.value}`)}
        choices={CROP_LIFECYCLES.map((value) => ({ value, label: t(`lifecycle.${value}`) }))}
        value={lifecycle.value}
        onChange={lifecycle.onChange}
      />
      <SegmentedField
        label={t('form.temperatureClass')}
        choices={TEMPERATURE_CLASSES.map((value) => ({
          value,
          label: t(`form.temperatureClasses.${value}`),
        }))}
        value={temperatureClass.value}
        onChange={temperatureClass.onChange}
      />
      <SwitchField
        label={t('form.frostTender')}
        hint={t('form.frostTenderHint')}
        value={frostTender.value}
        onChange={frostTender.onChange}
      />
      <SelectField
        label={t('form.lightNeed')}
        choices={LIGHT_NEEDS.map((lightNeed) => ({
          value: MIN_EFF_HOURS[lightNeed],
          label: t(`form.lightNeeds.${lightNeed}`),
          description: t(`form.lightNeedExamples.${lightNeed}`),
        }))}
        value={minEffHours.value}
        onChange={minEffHours.onChange}
      />
    </>
  );
}
