import { StyleSheet } from 'react-native';
import { AppText, type Tone } from '../../../shared/ui/AppText';
import { Row } from '../../../shared/ui/Stack';

interface ValueRowProps {
  label: string;
  value: string;
  labelTone?: Tone;
}

export function ValueRow({ label, value, labelTone = 'secondary' }: ValueRowProps) {
  return (
    <Row accessible isSpread isWrapping gap="xxs">
      <AppText tone={labelTone}>{label}</AppText>
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
