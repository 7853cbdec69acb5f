import type { DatePickerProps } from '../../src/services/datePicker';

export function BrowserDatePicker({ label, value, minDate, maxDate, colorScheme, onPick }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={`${label} picker`}
      autoFocus
      defaultValue={value}
      min={minDate ?? '1900-01-01'}
      max={maxDate}
      style={{ colorScheme, padding: 12, border: 0, borderRadius: 16, font: '16px system-ui' }}
      onChange={({ target }) => target.value !== '' && target.validity.valid && onPick(target.value)}
    />
  );
}
