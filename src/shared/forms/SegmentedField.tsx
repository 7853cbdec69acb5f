import { SegmentedControl, type SegmentedControlProps } from '../ui/SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SegmentedField<Value>({
  choices,
  value,
  onChange,
  ...fieldProps
}: FieldProps & Omit<SegmentedControlProps<Value>, 'kind'>) {
  return (
    <FieldFrame {...fieldProps}>
      <SegmentedControl label={fieldProps.label} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
