import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CROP_FAMILIES, findFamily } from '../../domain/crops/cropFamilies';
import { CROP_CATEGORIES } from '../../domain/records/crop';
import { FormTextField } from '../forms/FormTextField';
import { SegmentedField } from '../forms/SegmentedField';
import { SelectField } from '../forms/SelectField';
import { formatFamily } from './familyText';
import type { CustomCropForm } from './useCustomCropForm';

function listFamilyChoices() {
  return CROP_FAMILIES.map((value) => ({ value, label: formatFamily(value), description: value })).sort(
    (first, second) => (first.label < second.label ? -1 : 1),
  );
}

export function CropIdentityFields({ form }: { form: CustomCropForm }) {
  const { t } = useTranslation('crops');
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const { field: family } = useController({ control, name: 'family' });

  function suggestFamily() {
    family.onChange(family.value ?? findFamily(form.getValues('scientificName')));
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} />
      <FormTextField
        control={control}
        name="scientificName"
        label={t('form.scientificName')}
        autoCorrect={false}
        onBlur={suggestFamily}
      />
      <SegmentedField
        label={t('picker.categories')}
        choices={CROP_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
        value={category.value}
        onChange={category.onChange}
      />
      <SelectField<string | null>
        label={t('form.family')}
        hint={t('form.familyHint')}
        choices={[{ value: null, label: t('form.unknownFamily') }, ...listFamilyChoices()]}
        value={family.value}
        onChange={family.onChange}
      />
    </>
  );
}
