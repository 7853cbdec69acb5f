import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { AccentName } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

const SWATCH_SIZE = 10;

interface LegendItemProps {
  label: string;
  accent: AccentName;
  swatchStyle?: StyleProp<ViewStyle>;
}

export function LegendItem({ label, accent, swatchStyle }: LegendItemProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors.accents[accent].fill }, swatchStyle]} />
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.round },
});
