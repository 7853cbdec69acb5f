import { useTranslation } from 'react-i18next';
import { isCropInUse } from '../../domain/crops/customCrop';
import type { Crop } from '../../domain/records/crop';
import { deleteCustomCrop } from '../../store/cropActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useAppState } from '../hooks/useAppContext';
import { useUndoMessage } from '../hooks/useUndoMessage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DeleteCropButtonProps {
  crop: Crop;
  isSelected: boolean;
  onDeleted(): void;
}

/** For a crop that is in use, says why it cannot be deleted instead. */
export function DeleteCropButton({ crop, isSelected, onDeleted }: DeleteCropButtonProps) {
  const { t } = useTranslation('crops');
  const { runAction, isRunning } = useActionRunner();
  const showUndoMessage = useUndoMessage();
  const isInUse = useAppState((state) => isCropInUse(state.records, crop.id));

  async function deleteCrop() {
    const result = await runAction((context) => deleteCustomCrop(context, crop));
    if (result.isOk) {
      showUndoMessage(t('form.deleted', { name: crop.name }), result.value);
      onDeleted();
    }
  }

  if (isInUse || isSelected) {
    return <Notice message={t(isInUse ? 'form.inUse' : 'form.isSelected')} />;
  }
  return (
    <Button
      variant="danger"
      icon="delete-outline"
      label={t('form.delete')}
      isBusy={isRunning}
      onPress={deleteCrop}
    />
  );
}
