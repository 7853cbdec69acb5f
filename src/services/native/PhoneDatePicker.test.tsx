import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { Sheet } from '../../shared/overlays/Sheet';
import type { DatePickerProps } from '../datePicker';
import { createPhoneDatePicker } from './PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PhoneDatePicker = createPhoneDatePicker(Sheet);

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

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens at local midnight and reports the local calendar date', () => {
    const props = buildProps();
    render(<PhoneDatePicker {...props} />);

    getLibraryProps().onValueChange?.({} as never, new Date(2027, 2, 14, 23, 59));

    expect(getLibraryProps().value).toEqual(new Date(2027, 2, 1));
    expect(props.onPick).toHaveBeenCalledWith('2027-03-14');
  });

  it('keeps its callbacks across renders, so that the dialog does not reopen', () => {
    const { rerender } = render(<PhoneDatePicker {...buildProps()} />);
    const { onValueChange, onDismiss } = getLibraryProps();
    const laterProps = buildProps();

    rerender(<PhoneDatePicker {...laterProps} />);
    onDismiss?.();

    expect(getLibraryProps().onValueChange).toBe(onValueChange);
    expect(getLibraryProps().onDismiss).toBe(onDismiss);
    expect(laterProps.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('lowers a minDate that is after maxDate', () => {
    render(<PhoneDatePicker {...buildProps()} minDate="2027-03-02" maxDate="2027-03-01" />);

    expect(getLibraryProps().minimumDate).toEqual(new Date(2027, 2, 1));
  });
});

describe('on iOS', () => {
  it('can pick the date that it opens at, within the limits', async () => {
    const props = buildProps();
    await renderComponent(<PhoneDatePicker {...props} minDate="2027-03-10" />);

    await pressButton('Save');

    expect(props.onPick).toHaveBeenCalledWith('2027-03-10');
  });

  it('reports only the confirmed one of several changes', async () => {
    const props = buildProps();
    await renderComponent(<PhoneDatePicker {...props} />);

    act(() => getLibraryProps().onValueChange?.({} as never, new Date(2027, 4, 1)));
    act(() => getLibraryProps().onValueChange?.({} as never, new Date(2027, 4, 20)));
    await pressButton('Save');

    expect(jest.mocked(props.onPick).mock.calls).toEqual([['2027-05-20']]);
  });
});
