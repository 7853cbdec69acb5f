import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { typography } from '../theme/metrics';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 2, undefined],
  ['android', 1.2, typography.body.lineHeight],
  ['ios', 2, typography.body.lineHeight],
] as const)('on %s at font scale %d, text limited to 1.2 has lineHeight %s', (os, fontScale, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  render(<AppText maxFontSizeMultiplier={1.2}>May</AppText>);

  expect(StyleSheet.flatten(screen.getByText('May').props.style).lineHeight).toBe(expected);
});
