import { View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';

const BAR_HEIGHT = 6;

interface StepProgressProps {
  label: string;
  completedCount: number;
  stepCount: number;
}

/** A row of bars, of which the first `completedCount` are filled. */
export function StepProgress({ label, completedCount, stepCount }: StepProgressProps) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index < completedCount && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  bar: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.control },
  completed: { backgroundColor: colors.accents.green.fill },
}));
