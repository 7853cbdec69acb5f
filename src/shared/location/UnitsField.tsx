import { useTranslation } from 'react-i18next';
import { UNIT_SYSTEMS, type UnitSystem } from '../../domain/settings/settings';
import { SegmentedField } from '../forms/SegmentedField';

interface UnitsFieldProps {
  value: UnitSystem;
  onChange(units: UnitSystem): void;
}

export function UnitsField(fieldProps: UnitsFieldProps) {
  const { t } = useTranslation('location');
  const choices = UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }));
  return <SegmentedField label={t('units.label')} choices={choices} {...fieldProps} />;
}
