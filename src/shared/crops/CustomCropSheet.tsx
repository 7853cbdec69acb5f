import { useTranslation } from 'react-i18next';
import type { CropDraft } from '../../domain/crops/customCrop';
import type { Crop } from '../../domain/records/crop';
import { saveCustomCrop } from '../../store/cropActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { Sheet } from '../overlays/Sheet';
import { useSnackbar } from '../overlays/snackbar';
import { CropHabitFields } from './CropHabitFields';
import { CropIdentityFields } from './CropIdentityFields';
import { CropTimingFields } from './CropTimingFields';
import { DeleteCropButton } from './DeleteCropButton';
import { useCustomCropForm } from './useCustomCropForm';

interface CustomCropSheetProps {
  draft: CropDraft;
  /** The form behind the sheet has chosen this crop, so it cannot be deleted. */
  isSelected: boolean;
  onSaved(crop: Crop): void;
  onClose(): void;
}

export function CustomCropSheet({ draft, isSelected, onSaved, onClose }: CustomCropSheetProps) {
  const { t } = useTranslation('crops');
  const { runAction, isRunning } = useActionRunner();
  const { showMessage } = useSnackbar();
  const form = useCustomCropForm(draft);
  const { id } = draft;

  const saveCrop = form.handleSubmit(async (fields) => {
    const result = await runAction((context) => saveCustomCrop(context, { ...fields, id }));
    if (!result.isOk) {
      return;
    }
    const { crop, movedTaskCount } = result.value;
    if (movedTaskCount > 0) {
      showMessage(t('form.movedTasks', { count: movedTaskCount }));
    }
    onClose();
    onSaved(crop);
  });

  return (
    <Sheet
      title={t(id === undefined ? 'form.addTitle' : 'form.editTitle')}
      isFullHeight
      hasEdits={form.formState.isDirty}
      onClose={onClose}
      actions={[{ label: t('form.save'), isBusy: isRunning, onPress: saveCrop }]}
    >
      <CropIdentityFields form={form} />
      <CropHabitFields form={form} />
      <CropTimingFields form={form} isStored={id !== undefined} />
      {id !== undefined && (
        <DeleteCropButton crop={{ ...draft, id }} isSelected={isSelected} onDeleted={onClose} />
      )}
    </Sheet>
  );
}
