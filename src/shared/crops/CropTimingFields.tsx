import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../forms/FieldRow';
import { FormNumberField } from '../forms/FormTextField';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import type { CustomCropForm } from './useCustomCropForm';

interface CropTimingFieldsProps {
  form: CustomCropForm;
  isStored: boolean;
}

export function CropTimingFields({ form: { control }, isStored }: CropTimingFieldsProps) {
  const { t } = useTranslation('crops');
  const isOverwintered = useWatch({ control, name: 'lifecycle' }) === 'overwintered';
  const fieldProps = { control, inputMode: 'numeric' } as const;

  return (
    <>
      <Column>
        <AppText variant="heading" role="heading">
          {t('form.timingTitle')}
        </AppText>
        {isStored && (
          <AppText variant="caption" tone="secondary">
            {t('form.timingEditHint')}
          </AppText>
        )}
      </Column>
      <FieldRow>
        <FormNumberField
          {...fieldProps}
          name="defaultDtm"
          label={t('form.dtm')}
          hint={t(isOverwintered ? 'form.overwinteredDtmHint' : 'form.dtmHint')}
        />
        <FormNumberField
          {...fieldProps}
          name="harvestWindowDays"
          label={t('form.harvestWindowDays')}
          hint={t('form.harvestWindowHint')}
        />
      </FieldRow>
      <FieldRow>
        <FormNumberField
          {...fieldProps}
          name="germDays"
          label={t('form.germDays')}
          hint={t('form.germDaysHint')}
        />
        <FormNumberField
          {...fieldProps}
          name="weeksIndoors"
          label={t('form.weeksIndoors')}
          hint={t('form.weeksIndoorsHint')}
        />
      </FieldRow>
    </>
  );
}
