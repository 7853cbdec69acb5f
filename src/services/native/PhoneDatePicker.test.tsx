import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import type { DatePickerProps } from '../datePicker';
import { PhoneDatePicker } from './PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function buildProps(): DatePickerProps {
  return {
    label: 'Date',
    value: '2027-03-01',
    colorScheme: 'dark',
    accentColor: 'green',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function getLibraryProps() {
  return jest.mocked(DateTimePicker).mock.lastCall![0];
}

it('opens at local midnight and reports the local calendar date', () => {
  const props = buildProps();
  render(<PhoneDatePicker {...props} />);

  getLibraryProps().onValueChange?.({} as never, new Date(2027, 2, 14, 23, 59));

  expect(getLibraryProps().value).toEqual(new Date(2027, 2, 1));
  expect(props.onPick).toHaveBeenCalledWith('2027-03-14');
});

it('keeps its callbacks across renders, so that Android does not reopen the dialog', () => {
  const { rerender } = render(<PhoneDatePicker {...buildProps()} />);
  const { onValueChange, onDismiss } = getLibraryProps();
  const laterProps = buildProps();

  rerender(<PhoneDatePicker {...laterProps} />);
  onDismiss?.();

  expect(getLibraryProps().onValueChange).toBe(onValueChange);
  expect(getLibraryProps().onDismiss).toBe(onDismiss);
  expect(laterProps.onDismiss).toHaveBeenCalledTimes(1);
});
