import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { IsoDate } from '../../domain/dates/isoDate';
import { formatFullDate } from '../format/dateText';
import { useAppContext, useAppState } from '../hooks/useAppContext';
import { useTheme } from '../theme/theme';
import { Column } from '../ui/Stack';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(date: IsoDate): void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  placeholder?: string;
  formatValue?(date: IsoDate): string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  formatValue = formatFullDate,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAppContext().services;
  const { scheme, colors } = useTheme();
  const today = useAppState((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Column gap="sm">
      <PickerField
        valueText={value && formatValue(value)}
        icon="calendar-month-outline"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value ?? today}
          minDate={minDate}
          maxDate={maxDate}
          colorScheme={scheme}
          accentColor={colors.accents.green.fill}
          onPick={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
