import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps) {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the two ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isSpread, isWrapping, style, ...stackProps }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
