import { StyleSheet } from 'react-native';
import { formatHours } from '../format/measureText';
import { spacing } from '../theme/metrics';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

/** The two texts are siblings, because a phone clips nested text to the line height of its parent. */
export function HoursFigure({ hours, caption }: { hours: number; caption: string }) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="figure">{formatHours(hours)}</AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'baseline', columnGap: spacing.xs, rowGap: 0 } });
