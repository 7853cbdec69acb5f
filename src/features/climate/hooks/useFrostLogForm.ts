import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { FrostBaseline } from '../../../domain/frost/frostBaseline';
import { getDefaultFrostKind, isConfirmationRequired } from '../../../domain/frost/frostLogs';
import { frostLogSchema, type FrostKind, type FrostLog } from '../../../domain/records/garden';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { saveFrostLog, type FrostLogDraft } from '../../../store/frostActions';
import { useClimateAction } from './useClimateAction';

const draftSchema = frostLogSchema.pick({ date: true, kind: true, isConfirmed: true });
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export function useFrostLogForm(baseline: FrostBaseline, log: FrostLog | undefined, onSaved: () => void) {
  const { t } = useTranslation('climate');
  const today = useAppState((state) => state.today);
  const { runClimateAction, isRunning } = useClimateAction();
  const { control, setValue, handleSubmit, formState } = useForm<FrostLogDraft>({
    resolver: zodResolver(
      draftSchema.refine(({ date }) => date <= today, { path: ['date'], error: t('logForm.futureDate') }),
    ),
    defaultValues: {
      date: log?.date ?? today,
      kind: log?.kind ?? getDefaultFrostKind(baseline, today),
      isConfirmed: log?.isConfirmed ?? false,
    },
  });
  const [date, kind, isConfirmed] = useWatch({ control, name: ['date', 'kind', 'isConfirmed'] });

  function setIsConfirmed(nextIsConfirmed: boolean) {
    setValue('isConfirmed', nextIsConfirmed, AS_EDIT);
  }

  // A confirmation holds for one date and kind only.
  function setKind(nextKind: FrostKind) {
    setValue('kind', nextKind, AS_EDIT);
    setIsConfirmed(false);
  }

  function setDate(nextDate: IsoDate) {
    setValue('date', nextDate, AS_EDIT);
    setKind(getDefaultFrostKind(baseline, nextDate));
  }

  const submitForm = handleSubmit(async (draft) => {
    const result = await runClimateAction(t('logs.saved'), (context) =>
      saveFrostLog(context, draft, log?.id),
    );
    if (result.isOk) {
      onSaved();
    }
  });

  return {
    today,
    date,
    kind,
    isConfirmed,
    needsConfirmation: isConfirmationRequired(baseline, { date, kind, loggedDate: today }),
    dateError: formState.errors.date?.message,
    hasEdits: formState.isDirty,
    isSaving: isRunning,
    setDate,
    setKind,
    setIsConfirmed,
    submitForm,
  };
}
