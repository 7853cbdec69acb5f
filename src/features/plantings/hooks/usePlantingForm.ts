import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useUndoMessage } from '../../../shared/hooks/useUndoMessage';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { useSnackbar } from '../../../shared/overlays/snackbar';
import { useReminderPrompt } from '../../../shared/tasks/useReminderPrompt';
import { createPlantings, updatePlanting } from '../../../store/plantingActions';
import { selectPlantingPlan } from '../../../store/plantingSelectors';
import { buildInitialFormValues } from '../forms/initialFormValues';
import {
  buildDraft,
  plantingFormSchema,
  type PlantingFormOutput,
  type PlantingFormValues,
} from '../forms/plantingForm';

export type PlantingForm = UseFormReturn<PlantingFormValues, unknown, PlantingFormOutput>;

export function usePlantingForm(params: PlantingEditorParams) {
  const { t } = useTranslation('plantings');
  const { store } = useAppContext();
  const navigation = useNavigation();
  const { runAction, isRunning } = useActionRunner();
  const { showError } = useSnackbar();
  const showUndoMessage = useUndoMessage();
  const promptForReminders = useReminderPrompt();
  const [defaultValues] = useState(() => buildInitialFormValues(store.getState(), params));
  const form: PlantingForm = useForm({
    defaultValues,
    resolver: zodResolver(plantingFormSchema),
    mode: 'onChange',
  });
  const releaseDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const { plantingId } = params;

  async function savePlanting(values: PlantingFormOutput) {
    const draft = buildDraft(values);
    if (selectPlantingPlan(store.getState(), draft, plantingId)?.canSave === false) {
      showError(t('editor.cannotSave'));
      return;
    }
    const result = await runAction((context) =>
      plantingId ? updatePlanting(context, plantingId, draft) : createPlantings(context, [draft]),
    );
    if (!result.isOk) {
      return;
    }
    releaseDiscardGuard();
    navigation.goBack();
    showUndoMessage(t(plantingId ? 'messages.updated' : 'messages.created'), result.value);
    if (!plantingId) {
      await promptForReminders(result.value);
    }
  }

  // A field with an error can be scrolled out of view, or be a picker that cannot take the focus.
  const submitForm = form.handleSubmit(savePlanting, (errors) =>
    showError(errors.cropId?.message ?? errors.bedId?.message ?? t('editor.invalid')),
  );
  return { form, submitForm, isSaving: isRunning };
}
