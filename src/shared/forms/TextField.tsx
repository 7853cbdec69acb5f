import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontScaleLimits } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { FieldFrame, useInputStyles, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur'> {
  /** A unit after the text, such as "m". */
  suffix?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, suffix, onBlur, ...inputProps }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={fontScaleLimits.body}
          placeholderTextColor={colors.textPlaceholder}
          // iOS then scrolls the form, and not the field, to follow the caret of a multiline field.
          scrollEnabled={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix !== undefined && <AppText tone="secondary">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}
