import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HARVEST_UNITS, type Harvest, type HarvestUnit } from '../../../domain/records/planting';
import { WEIGHT_UNITS, type DisplayUnit } from '../../../domain/units/measures';
import { DateField } from '../../../shared/forms/DateField';
import { formatMeasureInput } from '../../../shared/forms/fieldSchemas';
import { FormNumberField } from '../../../shared/forms/FormTextField';
import { SegmentedField } from '../../../shared/forms/SegmentedField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Sheet } from '../../../shared/overlays/Sheet';
import { formatHarvestAmount } from '../../../shared/plantings/harvestText';
import { useUndoableAction } from '../../../shared/hooks/useUndoableAction';
import type { ButtonProps } from '../../../shared/ui/Button';
import { deleteHarvest, saveHarvest } from '../../../store/harvestActions';
import { createHarvestFormSchema } from '../forms/harvestForm';

interface HarvestSheetProps {
  plantingId: string;
  /** Omitted for a new harvest. */
  harvest?: Harvest;
  defaultUnit: HarvestUnit;
  /** The actual outdoor date, when it is known. */
  minDate?: string;
  onClose(): void;
}

function formatQuantityInput(harvest: Harvest, weightUnit: DisplayUnit): string {
  return harvest.unit === 'kg' ? formatMeasureInput(harvest.quantity, weightUnit) : String(harvest.quantity);
}

export function HarvestSheet({ plantingId, harvest, defaultUnit, minDate, onClose }: HarvestSheetProps) {
  const { t } = useTranslation(['plantings', 'common']);
  const today = useAppState((state) => state.today);
  const units = useAppState((state) => state.settings.units);
  const runUndoable = useUndoableAction();
  const weightUnit = WEIGHT_UNITS[units];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: harvest
      ? { quantity: formatQuantityInput(harvest, weightUnit), unit: harvest.unit, date: harvest.date }
      : { quantity: '', unit: defaultUnit, date: today },
    resolver: zodResolver(createHarvestFormSchema(weightUnit)),
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const isWeight = useWatch({ control, name: 'unit' }) === 'kg';

  const submitForm = handleSubmit(async (values) => {
    // A weight shown in the other unit system is rounded, so an untouched one keeps its stored value.
    const quantity =
      harvest && !dirtyFields.quantity && !dirtyFields.unit ? harvest.quantity : values.quantity;
    const draft = { ...values, quantity, id: harvest?.id, plantingId };
    const message = t('harvest.saved', { amount: formatHarvestAmount(draft, units) });
    if (await runUndoable((context) => saveHarvest(context, draft), message)) {
      onClose();
    }
  });

  const actions: ButtonProps[] = [{ label: t('common:save'), onPress: submitForm, isBusy: isSubmitting }];
  if (harvest) {
    const removeHarvest = async () => {
      if (await runUndoable((context) => deleteHarvest(context, harvest), t('harvest.deleted'))) {
        onClose();
      }
    };
    actions.unshift({ label: t('common:delete'), variant: 'danger', onPress: removeHarvest });
  }

  return (
    <Sheet
      title={t(harvest ? 'harvest.editTitle' : 'harvest.add')}
      hasEdits={isDirty}
      onClose={onClose}
      actions={actions}
    >
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <SegmentedField
            label={t('harvest.unit')}
            choices={HARVEST_UNITS.map((unit) => ({ value: unit, label: t(`harvest.units.${unit}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormNumberField
        control={control}
        name="quantity"
        label={t('harvest.quantity')}
        inputMode={isWeight ? 'decimal' : 'numeric'}
        suffix={isWeight ? weightUnit.symbol : undefined}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t('harvest.date')}
            value={field.value}
            onChange={field.onChange}
            minDate={minDate}
            maxDate={today}
          />
        )}
      />
    </Sheet>
  );
}
