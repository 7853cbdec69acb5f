import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createStyles } from '../theme/theme';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.control },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.accents.green.fill,
  },
}));
