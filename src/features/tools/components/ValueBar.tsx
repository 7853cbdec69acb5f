import { View } from 'react-native';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import type { AccentName } from '../../../shared/theme/colors';
import { radii } from '../../../shared/theme/metrics';
import { createStyles, useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Column, Row } from '../../../shared/ui/Stack';

const BAR_HEIGHT = 14;

interface ValueBarProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  accent: AccentName;
}

/** One bar of a horizontal chart, under its label and value. */
export function ValueBar({ label, valueText, fraction, accent }: ValueBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="xs" accessible role="group" aria-label={`${label}: ${valueText}`}>
      <Row isSpread isWrapping={isLargeText}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="heading" tone={accent} style={styles.value}>
          {valueText}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accents[accent].fill }]}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { flexShrink: 0 },
  track: { borderRadius: radii.round, backgroundColor: colors.inset },
  bar: { height: BAR_HEIGHT, borderRadius: radii.round },
}));
