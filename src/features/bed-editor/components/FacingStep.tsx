import { useTranslation } from 'react-i18next';
import { formatCompassPoint } from '../../../shared/format/measureText';
import { FormNumberField } from '../../../shared/forms/FormTextField';
import type { BedLayoutForm } from '../hooks/useBedLayout';
import { CompassPicker } from './CompassPicker';
import { StepHeading } from './StepHeading';

export function FacingStep({ bedForm: { form, layout, setFacing } }: { bedForm: BedLayoutForm }) {
  const { t } = useTranslation('bedEditor');
  return (
    <>
      <StepHeading title={t('facing.heading')} help={t('facing.help')} />
      <CompassPicker bed={layout} onChange={setFacing} />
      <FormNumberField
        control={form.control}
        name="facingDeg"
        inputMode="numeric"
        label={t('facing.field')}
        hint={t('facing.hint', { direction: formatCompassPoint(layout.facingDeg) })}
        suffix={t('degreeSymbol')}
      />
    </>
  );
}
