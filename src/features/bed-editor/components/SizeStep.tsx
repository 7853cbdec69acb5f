import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { FormNumberField, FormTextField } from '../../../shared/forms/FormTextField';
import { computePlanScale } from '../../../shared/light/plan/planGeometry';
import type { BedLayoutForm } from '../hooks/useBedLayout';
import { PlanFrame } from './PlanFrame';
import { StepHeading } from './StepHeading';

export function SizeStep({ bedForm: { form, layout, unit, units } }: { bedForm: BedLayoutForm }) {
  const { t } = useTranslation('bedEditor');
  const lengthProps = { control: form.control, suffix: unit.symbol };
  return (
    <>
      <StepHeading title={t('size.heading')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('size.name')}
        placeholder={t('size.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('widthM')}
      />
      <FieldRow>
        <FormNumberField {...lengthProps} name="widthM" label={t('size.width')} hint={t('size.widthHint')} />
        <FormNumberField
          {...lengthProps}
          name="lengthM"
          label={t('size.length')}
          hint={t('size.lengthHint')}
        />
      </FieldRow>
      <PlanFrame layout={layout} units={units} scale={computePlanScale(layout, [])} />
    </>
  );
}
