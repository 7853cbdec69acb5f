import { StyleSheet, Text, type TextProps } from 'react-native';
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
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ text: { flexShrink: 1 } });

export function AppText({ variant = 'body', tone = 'default', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.body}
      style={[
        styles.text,
        variantStyles[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
