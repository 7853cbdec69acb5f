import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const VIEWPORT_HEIGHT = 300;

afterEach(() => jest.restoreAllMocks());

/** Returns the calls to `scrollTo` after the keyboard opens for a field at `fieldTop`. */
function showKeyboard(scrollTop: number, fieldTop: number, fieldHeight: number) {
  const ref = createRef<ScrollView>();
  render(<FormScrollView ref={ref} />);
  const scrollTo = jest.fn();
  Object.assign(ref.current!, { scrollTo, getNativeScrollRef: () => ({}) });
  const measureLayout = (_: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, fieldTop, 100, fieldHeight);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollTop } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
  return scrollTo.mock.calls;
}

it('scrolls a covered field above the keyboard, with a margin', () => {
  expect(showKeyboard(0, 500, 100)).toEqual([[{ y: 332 }]]);
});

it('does not scroll when the field is visible', () => {
  expect(showKeyboard(400, 500, 100)).toEqual([]);
});

it('shows the start of a field that is taller than the viewport', () => {
  expect(showKeyboard(0, 500, 900)).toEqual([[{ y: 468 }]]);
});
