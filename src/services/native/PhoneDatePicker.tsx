import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { parseIsoDate, toIsoDate } from '../../domain/dates/isoDate';
import type { DatePickerProps } from '../datePicker';

export function PhoneDatePicker(props: DatePickerProps) {
  const { label, value, minDate, maxDate, colorScheme, accentColor } = props;

  // Android reopens the dialog at `value` whenever a callback's identity changes, so both stay constant.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const pickDate = useCallback((_: unknown, date: Date) => latestProps.current.onPick(toIsoDate(date)), []);
  const dismissPicker = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseIsoDate(value)}
      minimumDate={minDate ? parseIsoDate(minDate) : undefined}
      maximumDate={maxDate ? parseIsoDate(maxDate) : undefined}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={pickDate}
      onDismiss={dismissPicker}
    />
  );
}
