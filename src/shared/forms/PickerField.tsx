import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useInputStyles, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder = '',
  leading,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const inputStyles = useInputStyles();
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[inputStyles.box, fieldProps.error !== undefined && inputStyles.invalidBox]}
      >
        {leading}
        <AppText tone={valueText === null ? 'secondary' : 'default'} numberOfLines={2} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} tone="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.sm, fontSize: typography.heading.fontSize },
});
