import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';
import type { AccentName, ThemeColors } from '../theme/colors';
import { fontScaleLimits, typography } from '../theme/metrics';
import { useTheme } from '../theme/theme';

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
const styles = StyleSheet.create({ text: { flexShrink: 1 }, naturalLineHeight: { lineHeight: undefined } });

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  maxFontSizeMultiplier = fontScaleLimits.body,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  // Android limits the font size to `maxFontSizeMultiplier` but keeps scaling `lineHeight`.
  const isLineHeightOversized =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        variantStyles[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        isLineHeightOversized && styles.naturalLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}
