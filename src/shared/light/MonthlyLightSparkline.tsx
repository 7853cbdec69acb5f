import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useLightColor } from './useLightColor';

const HEIGHT = 32;
const BAR_WIDTH = 4;

/** A fixed scale, so that the beds of a list can be compared. */
const FULL_SCALE_HOURS = 10;

/** Decorative: the card that holds it states the figures. */
export function MonthlyLightSparkline({ monthlyHours }: { monthlyHours: readonly number[] }) {
  const getLightColor = useLightColor();
  const heightPerHour = HEIGHT / Math.max(FULL_SCALE_HOURS, ...monthlyHours);
  return (
    <View aria-hidden style={styles.bars}>
      {monthlyHours.map((hours, monthIndex) => (
        <View
          key={monthIndex}
          style={[styles.bar, { height: hours * heightPerHour, backgroundColor: getLightColor(hours) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: BAR_WIDTH, minHeight: spacing.xxs, borderRadius: radii.round },
});
