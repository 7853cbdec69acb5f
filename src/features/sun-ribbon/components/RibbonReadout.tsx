import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { AppText, type Tone } from '../../../shared/ui/AppText';
import { Column } from '../../../shared/ui/Stack';

interface RibbonReadoutProps {
  value: string;
  caption: string;
  tone?: Tone;
}

export function RibbonReadout({ value, caption, tone }: RibbonReadoutProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column accessible isFlexible>
      <AppText
        variant={isLargeText ? 'title' : 'figure'}
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  value: {
    // Digits of equal width keep the figure still while it changes.
    fontVariant: ['tabular-nums'],
    // With a line height, `adjustsFontSizeToFit` can shrink text that fits to 4 points on iOS.
    lineHeight: undefined,
  },
});
