import { useTranslation } from 'react-i18next';
import type { FrostBaseline } from '../../../domain/frost/frostBaseline';
import { FROST_KINDS, type FrostLog } from '../../../domain/records/garden';
import { DateField } from '../../../shared/forms/DateField';
import { SegmentedField } from '../../../shared/forms/SegmentedField';
import { SwitchField } from '../../../shared/forms/SwitchField';
import { Sheet } from '../../../shared/overlays/Sheet';
import { Notice } from '../../../shared/ui/Notice';
import { useFrostLogForm } from '../hooks/useFrostLogForm';

interface FrostLogSheetProps {
  baseline: FrostBaseline;
  /** Omit it to log a new frost. */
  log?: FrostLog;
  onClose(): void;
}

export function FrostLogSheet({ baseline, log, onClose }: FrostLogSheetProps) {
  const { t } = useTranslation(['climate', 'common']);
  const form = useFrostLogForm(baseline, log, onClose);
  return (
    <Sheet
      title={t(log ? 'logForm.editTitle' : 'logs.add')}
      hasEdits={form.hasEdits}
      onClose={onClose}
      actions={[{ label: t('common:save'), isBusy: form.isSaving, onPress: form.submitForm }]}
    >
      <DateField
        label={t('logForm.date')}
        value={form.date}
        maxDate={form.today}
        error={form.dateError}
        onChange={form.setDate}
      />
      <SegmentedField
        label={t('logForm.kind')}
        choices={FROST_KINDS.map((kind) => ({ value: kind, label: t(`logForm.kinds.${kind}`) }))}
        value={form.kind}
        onChange={form.setKind}
      />
      {form.needsConfirmation && (
        <>
          <Notice message={t(`logForm.question.${form.kind}`)} />
          <SwitchField
            label={t(`logs.confirm.${form.kind}`)}
            value={form.isConfirmed}
            onChange={form.setIsConfirmed}
          />
        </>
      )}
    </Sheet>
  );
}
