import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findLearnedDtm } from '../../../domain/tools/learnedDtm';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Chip } from '../../../shared/ui/Chip';
import { Notice } from '../../../shared/ui/Notice';
import { Row } from '../../../shared/ui/Stack';
import { selectCropLearnedDtms } from '../../../store/plantingSelectors';
import type { PlantingForm } from '../hooks/usePlantingForm';

export function LearnedDtmOffer({ form, cropId }: { form: PlantingForm; cropId: string }) {
  const { t } = useTranslation('plantings');
  const [variety, dtmText] = useWatch({ control: form.control, name: ['variety', 'dtm'] });
  const learnedDtms = useAppState((state) => selectCropLearnedDtms(state, cropId));
  const learned = findLearnedDtm(learnedDtms, cropId, variety);
  if (!learned) {
    return null;
  }
  const isInUse = dtmText.trim() === String(learned.dtm);
  return (
    <Notice
      kind={isInUse ? 'success' : 'info'}
      icon="chart-timeline-variant"
      title={t('learnedDtm.title', { count: learned.dtm })}
      message={t('learnedDtm.message', { count: learned.sampleCount })}
    >
      {!isInUse && (
        <Row>
          <Chip
            label={t('learnedDtm.use', { count: learned.dtm })}
            onPress={() =>
              form.setValue('dtm', String(learned.dtm), { shouldDirty: true, shouldValidate: true })
            }
          />
        </Row>
      )}
    </Notice>
  );
}
