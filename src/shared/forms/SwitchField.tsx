import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <Column isFlexible>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </Column>
      <Switch
        // React Native's Switch does not translate `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        color={colors.accents.green.fill}
        style={styles.control}
      />
    </Row>
  );
}

// On iOS, a Switch defaults to `alignSelf: 'flex-start'`.
const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
