import { StyleSheet } from 'react-native';
import { fontScaleLimits } from '../../../shared/theme/metrics';
import { AppText, type Tone } from '../../../shared/ui/AppText';
import { Column } from '../../../shared/ui/Stack';

interface RibbonReadoutProps {
  value: string;
  caption: string;
  tone?: Tone;
}

export function RibbonReadout({ value, caption, tone }: RibbonReadoutProps) {
  return (
    <Column accessible isFlexible>
      <AppText
        variant="figure"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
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

// Digits of equal width keep the figure still while it changes.
const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
