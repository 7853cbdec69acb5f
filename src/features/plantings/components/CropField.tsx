import { useController } from 'react-hook-form';
import type { Crop } from '../../../domain/records/crop';
import { CropPickerField } from '../../../shared/crops/CropPickerField';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { PlantingEditorParams } from '../../../shared/navigation/routes';
import { selectDefaultStartMethod } from '../../../store/plantingSelectors';
import { buildCropValues } from '../forms/plantingForm';
import type { PlantingForm } from '../hooks/usePlantingForm';

export function CropField({ form, params }: { form: PlantingForm; params: PlantingEditorParams }) {
  const { store } = useAppContext();
  const { field, fieldState } = useController({ control: form.control, name: 'cropId' });

  function applyCrop(crop: Crop) {
    const values = form.getValues();
    const isSameCrop = crop.id === values.cropId;
    const keepsStart = isSameCrop || params.plantingId !== undefined || values.start === 'alreadySown';
    form.reset(
      {
        ...values,
        ...buildCropValues(crop),
        start: keepsStart ? values.start : selectDefaultStartMethod(store.getState(), crop),
        seedLotId: isSameCrop ? values.seedLotId : null,
        // Another crop has other windows, so a new planting's season is resolved again.
        season: isSameCrop || params.plantingId ? values.season : null,
      },
      { keepDefaultValues: true },
    );
  }

  return (
    <CropPickerField
      value={field.value || null}
      onChange={applyCrop}
      error={fieldState.error?.message}
      cropIds={params.cropIds}
      initialCustomCrop={params.customCrop}
      isInitiallyOpen={field.value === '' && params.customCrop === undefined}
    />
  );
}
