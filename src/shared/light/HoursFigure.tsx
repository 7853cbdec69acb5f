import { StyleSheet } from 'react-native';
import { formatHours } from '../format/measureText';
import { spacing } from '../theme/metrics';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

interface HoursFigureProps {
  hours: number;
  caption: string;
  variant?: 'figure' | 'title';
}

/** The two texts are siblings, because a phone clips nested text to the line height of its parent. */
export function HoursFigure({ hours, caption, variant = 'figure' }: HoursFigureProps) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant={variant}>{formatHours(hours)}</AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, alignItems: 'baseline', columnGap: spacing.xs, rowGap: 0 },
});
