import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { getEarlierDate, getLaterDate, parseIsoDate, toIsoDate } from '../../domain/dates/isoDate';
import type { DatePicker, DatePickerProps } from '../datePicker';

/** The app's bottom sheet, which index.js supplies because services do not import the UI kit. */
export type SheetComponent = ComponentType<{
  title: string;
  actions: { label: string; onPress(): void }[];
  onClose(): void;
  children: ReactNode;
}>;

function clampDate({ value, minDate = value, maxDate }: DatePickerProps) {
  const date = getLaterDate(value, minDate);
  return maxDate ? getEarlierDate(date, maxDate) : date;
}

function buildDateLimits({ minDate, maxDate }: DatePickerProps) {
  return {
    // The library throws when the minimum is after the maximum, as it can be after the clock is set back.
    minimumDate: minDate ? parseIsoDate(getEarlierDate(minDate, maxDate ?? minDate)) : undefined,
    maximumDate: maxDate ? parseIsoDate(maxDate) : undefined,
  };
}

function AndroidDateDialog(props: DatePickerProps) {
  // The library reopens the dialog at `value` whenever a callback's identity changes, so both stay constant.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const pickDate = useCallback((_: unknown, date: Date) => latestProps.current.onPick(toIsoDate(date)), []);
  const dismissPicker = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      value={parseIsoDate(clampDate(props))}
      {...buildDateLimits(props)}
      onValueChange={pickDate}
      onDismiss={dismissPicker}
    />
  );
}

/** The calendar reports every turn of its month wheel and no tap on the selected day, so a button confirms. */
function IosDateSheet({ Sheet, ...props }: DatePickerProps & { Sheet: SheetComponent }) {
  const { label, colorScheme, accentColor, onPick, onDismiss } = props;
  const { t } = useTranslation();
  const [date, setDate] = useState(clampDate(props));

  return (
    <Sheet title={label} onClose={onDismiss} actions={[{ label: t('save'), onPress: () => onPick(date) }]}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseIsoDate(date)}
        {...buildDateLimits(props)}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_, pickedDate) => setDate(toIsoDate(pickedDate))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function createPhoneDatePicker(Sheet: SheetComponent): DatePicker {
  return function PhoneDatePicker(props) {
    return Platform.OS === 'ios' ? (
      <IosDateSheet Sheet={Sheet} {...props} />
    ) : (
      <AndroidDateDialog {...props} />
    );
  };
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
