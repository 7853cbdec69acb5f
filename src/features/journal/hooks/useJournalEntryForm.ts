import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { journalEntrySchema } from '../../../domain/records/journalEntry';
import { createRecordId } from '../../../domain/records/recordId';
import { i18n } from '../../../i18n/i18n';
import { noteSchema } from '../../../shared/forms/fieldSchemas';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import type { PageParams } from '../../../shared/navigation/routes';
import { useConfirm } from '../../../shared/overlays/confirmation';
import { useSnackbar } from '../../../shared/overlays/snackbar';
import type { AppContext } from '../../../store/appContext';
import { deleteJournalEntry, saveJournalEntry } from '../../../store/journalActions';

const formSchema = journalEntrySchema
  .extend({ text: noteSchema })
  .refine(({ text, photoFileNames }) => text !== '' || photoFileNames.length > 0, {
    path: ['text'],
    error: () => i18n.t('journal:editor.textOrPhotoRequired'),
  });

export function useJournalEntryForm({ entryId, bedId, cropId }: PageParams['JournalEntryEditor'] = {}) {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const { records, today } = useAppContext().store.getState();
  const [storedEntry] = useState(() => records.journalEntries.find(({ id }) => id === entryId));
  const [defaultValues] = useState(
    () =>
      storedEntry ?? {
        id: createRecordId(),
        date: today,
        text: '',
        bedId: bedId ?? null,
        cropId: cropId ?? null,
        photoFileNames: [],
      },
  );
  const form = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function runAndClose(action: (context: AppContext) => Promise<void>): Promise<boolean> {
    const { isOk } = await runAction(action);
    if (isOk) {
      releaseGuard();
      navigation.goBack();
    }
    return isOk;
  }

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAndClose((context) => deleteJournalEntry(context, defaultValues)))) {
      showMessage(t('editor.deleted'));
    }
  }

  return {
    control: form.control,
    today,
    isNew: storedEntry === undefined,
    isSaving: isRunning,
    saveEntry: form.handleSubmit((entry) => runAndClose((context) => saveJournalEntry(context, entry))),
    requestDeletion,
  };
}
