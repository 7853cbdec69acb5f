import { createElement } from 'react';
import type { DatePickerProps } from '../src/services/datePicker';

/** A bare host element, so that tests outside the React Native preset can import it. See `pickDate`. */
export function TestDatePicker(props: DatePickerProps) {
  return createElement('DatePicker', { testID: 'date-picker', ...props });
}
