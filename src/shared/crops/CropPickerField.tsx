import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCropDraft, type CropDraft, type CropNames } from '../../domain/crops/customCrop';
import type { Crop } from '../../domain/records/crop';
import { selectCropsById } from '../../store/cropSelectors';
import type { FieldProps } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
import { useAppState } from '../hooks/useAppContext';
import { CropIllustration } from './CropIllustration';
import { CropPickerSheet } from './CropPickerSheet';
import { CustomCropSheet } from './CustomCropSheet';

const ILLUSTRATION_SIZE = 32;

interface CropPickerFieldProps extends Partial<FieldProps> {
  /** The chosen crop's id. */
  value: string | null;
  /** Also called when the gardener edits the chosen custom crop. */
  onChange(crop: Crop): void;
  placeholder?: string;
  /** Offers only these crops, and no way to add one. */
  cropIds?: readonly string[];
  isInitiallyOpen?: boolean;
  /** Opens the form for a custom crop at once, filled with these names. */
  initialCustomCrop?: CropNames;
}

export function CropPickerField({
  value,
  onChange,
  label,
  placeholder,
  cropIds,
  isInitiallyOpen = false,
  initialCustomCrop,
  ...fieldProps
}: CropPickerFieldProps) {
  const { t } = useTranslation('crops');
  const selectedCrop = useAppState((state) =>
    value === null ? undefined : selectCropsById(state).get(value),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(isInitiallyOpen);
  const [draft, setDraft] = useState<CropDraft | undefined>(
    initialCustomCrop && createCropDraft(initialCustomCrop),
  );

  function chooseCrop(crop: Crop) {
    setIsPickerOpen(false);
    // The picker closes first, and the form that depends on the crop follows.
    startTransition(() => onChange(crop));
  }

  function handleCropSaved(crop: Crop) {
    if (draft?.id === undefined || crop.id === value) {
      chooseCrop(crop);
    }
  }

  return (
    <>
      <PickerField
        label={label ?? t('picker.label')}
        placeholder={placeholder ?? t('picker.placeholder')}
        valueText={selectedCrop?.name ?? null}
        leading={selectedCrop && <CropIllustration cropId={selectedCrop.id} size={ILLUSTRATION_SIZE} />}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <CropPickerSheet
          selectedCrop={selectedCrop}
          cropIds={cropIds}
          onChoose={chooseCrop}
          onEdit={setDraft}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {draft && (
        <CustomCropSheet
          draft={draft}
          isSelected={draft.id === value}
          onSaved={handleCropSaved}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
