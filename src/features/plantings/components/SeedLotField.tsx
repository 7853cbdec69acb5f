import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../shared/forms/PickerField';
import { SelectField } from '../../../shared/forms/SelectField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PlantingForm } from '../hooks/usePlantingForm';

export function SeedLotField({ form, cropId }: { form: PlantingForm; cropId: string }) {
  const { t } = useTranslation('plantings');
  const navigation = useNavigation();
  const isPro = useAppState((state) => state.settings.isPro);
  const seedLots = useAppState((state) => state.records.seedLots).filter((lot) => lot.cropId === cropId);
  const { field } = useController({ control: form.control, name: 'seedLotId' });

  if (!isPro) {
    return (
      <PickerField
        label={t('seedLot.label')}
        valueText={seedLots.find((lot) => lot.id === field.value)?.label ?? null}
        placeholder={t('tools.locked')}
        icon="lock-outline"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (seedLots.length === 0) {
    return (
      <PickerField
        label={t('seedLot.label')}
        valueText={null}
        placeholder={t('seedLot.empty')}
        icon="plus"
        onPress={() => navigation.navigate('SeedLots')}
      />
    );
  }
  const choices = seedLots.map(({ id, label, sown, germinated }) => ({
    value: id,
    label,
    description: t('seedLot.germination', { germinated, sown }),
  }));
  return (
    <SelectField<string | null>
      label={t('seedLot.label')}
      choices={[{ value: null, label: t('seedLot.none') }, ...choices]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
