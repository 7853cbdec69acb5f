import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { AppContext } from '../../store/appContext';
import { noteSchema } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { useActionRunner } from '../hooks/useActionRunner';
import { Sheet } from '../overlays/Sheet';

const noteFormSchema = z.object({ notes: noteSchema });

interface NoteSheetProps {
  title: string;
  notes: string;
  saveNotes(context: AppContext, notes: string): Promise<unknown>;
  onClose(): void;
}

export function NoteSheet({ title, notes, saveNotes, onClose }: NoteSheetProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { runAction, isRunning } = useActionRunner();
  const form = useForm({ defaultValues: { notes }, resolver: zodResolver(noteFormSchema), mode: 'onChange' });

  const submitForm = form.handleSubmit(async (values) => {
    const result = await runAction((context) => saveNotes(context, values.notes));
    if (result.isOk) {
      onClose();
    }
  });

  return (
    <Sheet
      title={title}
      hasEdits={form.formState.isDirty}
      onClose={onClose}
      actions={[{ label: t('common:save'), onPress: submitForm, isBusy: isRunning }]}
    >
      <FormTextField control={form.control} name="notes" label={t('note')} multiline />
    </Sheet>
  );
}
