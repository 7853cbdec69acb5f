import { useState } from 'react';
import { ChoiceSheet, type DetailedChoice } from './ChoiceSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly DetailedChoice<Value>[];
  value: Value;
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value>({ choices, value, onChange, ...fieldProps }: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <>
      <PickerField
        valueText={selectedChoice?.label ?? null}
        leading={selectedChoice?.leading}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <ChoiceSheet
          title={fieldProps.label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
