import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Crop } from '../../../domain/records/crop';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { FormNumberField } from '../../../shared/forms/FormTextField';
import { SwitchField } from '../../../shared/forms/SwitchField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import type { PlantingForm } from '../hooks/usePlantingForm';
import { LearnedDtmOffer } from './LearnedDtmOffer';

export function TimingFields({ form, crop }: { form: PlantingForm; crop: Crop }) {
  const { t } = useTranslation('plantings');
  const isPro = useAppState((state) => state.settings.isPro);
  const { field: frostTender } = useController({ control: form.control, name: 'frostTender' });
  const numberProps = { control: form.control, inputMode: 'numeric' } as const;
  const dtmHint = t(crop.lifecycle === 'overwintered' ? 'editor.overwinteredDtmHint' : 'editor.dtmHint');
  return (
    <>
      <SectionHeading title={t('editor.timings')} detail={t('editor.timingsHint')} />
      <FieldRow>
        <FormNumberField {...numberProps} name="dtm" label={t('editor.dtm')} hint={dtmHint} />
        <FormNumberField
          {...numberProps}
          name="harvestWindowDays"
          label={t('editor.harvestWindowDays')}
          hint={t('editor.harvestWindowHint')}
        />
      </FieldRow>
      {isPro && <LearnedDtmOffer form={form} cropId={crop.id} />}
      <FieldRow>
        <FormNumberField
          {...numberProps}
          name="weeksIndoors"
          label={t('editor.weeksIndoors')}
          hint={t('editor.weeksIndoorsHint')}
        />
        <FormNumberField
          {...numberProps}
          name="germDays"
          label={t('editor.germDays')}
          hint={t('editor.germDaysHint')}
        />
      </FieldRow>
      <SwitchField
        label={t('editor.frostTender')}
        hint={t('editor.frostTenderHint')}
        value={frostTender.value}
        onChange={frostTender.onChange}
      />
    </>
  );
}
