import { memo } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { AccentName, ThemeColors } from '../theme/colors';
import { fontScaleLimits, typography } from '../theme/metrics';
import { createStyles } from '../theme/theme';

export type Tone = 'default' | 'secondary' | 'onPrimary' | AccentName;

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return colors.accents[tone].text;
  }
}

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  naturalLineHeight: { lineHeight: undefined },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useToneStyles = createStyles(({ colors }) => {
  const tones = ['default', 'secondary', 'onPrimary', ...Object.keys(colors.accents)] as Tone[];
  return Object.fromEntries(tones.map((tone) => [tone, { color: getToneColor(colors, tone) }]));
});

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'default',
  align,
  maxFontSizeMultiplier = fontScaleLimits.body,
  style,
  ...textProps
}: AppTextProps) {
  const toneStyles = useToneStyles();
  // Android limits the font size to `maxFontSizeMultiplier` but keeps scaling `lineHeight`.
  const isLineHeightOversized =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        variantStyles[variant],
        toneStyles[tone],
        align && styles[align],
        isLineHeightOversized && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
});
