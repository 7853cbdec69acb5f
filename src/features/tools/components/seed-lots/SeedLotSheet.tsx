import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SeedLot } from '../../../../domain/records/crop';
import { CropPickerField } from '../../../../shared/crops/CropPickerField';
import { FieldRow } from '../../../../shared/forms/FieldRow';
import { FormNumberField, FormTextField } from '../../../../shared/forms/FormTextField';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { Sheet } from '../../../../shared/overlays/Sheet';
import { useUndoableAction } from '../../../../shared/hooks/useUndoableAction';
import type { ButtonProps } from '../../../../shared/ui/Button';
import { Notice } from '../../../../shared/ui/Notice';
import { deleteSeedLot, saveSeedLot } from '../../../../store/seedLotActions';
import { selectSeedLotPlantings } from '../../../../store/seedLotSelectors';
import { buildSeedLotFormValues, seedLotFormSchema } from '../../forms/seedLotForm';

interface SeedLotSheetProps {
  /** Omitted for a new seed lot. */
  seedLot?: SeedLot;
  onClose(): void;
}

export function SeedLotSheet({ seedLot, onClose }: SeedLotSheetProps) {
  const { t } = useTranslation(['tools', 'common']);
  const runUndoable = useUndoableAction();
  const plantingCount = useAppState((state) =>
    seedLot ? selectSeedLotPlantings(state, seedLot.id).length : 0,
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildSeedLotFormValues(seedLot),
    resolver: zodResolver(seedLotFormSchema),
  });

  async function runAndClose(...actionArguments: Parameters<typeof runUndoable>) {
    if (await runUndoable(...actionArguments)) {
      onClose();
    }
  }

  const submitForm = handleSubmit((values) =>
    runAndClose((context) => saveSeedLot(context, { ...values, id: seedLot?.id }), t('seedLots.saved')),
  );
  const actions: ButtonProps[] = [
    { label: t('common:save'), onPress: submitForm, isBusy: formState.isSubmitting },
  ];
  if (seedLot) {
    actions.unshift({
      label: t('common:delete'),
      variant: 'danger',
      onPress: () => runAndClose((context) => deleteSeedLot(context, seedLot), t('seedLots.deleted')),
    });
  }

  return (
    <Sheet
      title={t(seedLot ? 'seedLots.edit' : 'seedLots.add')}
      hasEdits={formState.isDirty}
      onClose={onClose}
      actions={actions}
    >
      <Controller
        control={control}
        name="cropId"
        render={({ field, fieldState }) => (
          <CropPickerField
            value={field.value || null}
            onChange={(crop) => field.onChange(crop.id)}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('seedLots.label')}
        placeholder={t('seedLots.labelPlaceholder')}
      />
      <FieldRow>
        <FormNumberField control={control} name="sown" label={t('seedLots.sown')} inputMode="numeric" />
        <FormNumberField
          control={control}
          name="germinated"
          label={t('seedLots.germinated')}
          inputMode="numeric"
        />
      </FieldRow>
      {plantingCount > 0 && <Notice message={t('seedLots.usage', { count: plantingCount })} />}
    </Sheet>
  );
}
