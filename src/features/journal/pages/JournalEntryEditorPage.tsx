import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../shared/forms/DateField';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { SelectField } from '../../../shared/forms/SelectField';
import type { PageProps } from '../../../shared/navigation/routes';
import { ModalPage } from '../../../shared/overlays/ModalPage';
import { Button } from '../../../shared/ui/Button';
import { PhotosField } from '../components/PhotosField';
import { useJournalEntryForm } from '../hooks/useJournalEntryForm';
import { useBedChoices, useCropChoices } from '../hooks/useSubjectChoices';

export function JournalEntryEditorPage({ route }: PageProps<'JournalEntryEditor'>) {
  const { t } = useTranslation(['journal', 'common']);
  const { control, today, isNew, isSaving, saveEntry, requestDeletion } = useJournalEntryForm(route.params);
  const bedChoices = useBedChoices(t('editor.noBed'));
  const cropChoices = useCropChoices(t('editor.noCrop'));

  return (
    <ModalPage
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      actions={[{ label: t('common:save'), onPress: saveEntry, isBusy: isSaving }]}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('editor.text')}
        placeholder={t('editor.textPlaceholder')}
        multiline
      />
      <Controller
        control={control}
        name="photoFileNames"
        render={({ field }) => <PhotosField fileNames={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label={t('editor.date')} value={field.value} onChange={field.onChange} maxDate={today} />
        )}
      />
      <Controller
        control={control}
        name="bedId"
        render={({ field }) => (
          <SelectField label={t('bed')} choices={bedChoices} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="cropId"
        render={({ field }) => (
          <SelectField
            label={t('crop')}
            choices={cropChoices}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!isNew && (
        <Button variant="danger" icon="delete-outline" label={t('editor.delete')} onPress={requestDeletion} />
      )}
    </ModalPage>
  );
}
