import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/records/limits';
import { fontScaleLimits } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useInputStyles } from './FieldFrame';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();

  // Inside a `Sheet`, `value` arrives one commit late. TextInput would write the stale text to the native
  // view after each key, which moves the caret and interrupts the keyboard's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={styles.box}>
      <Icon name="magnify" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textPlaceholder}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={fontScaleLimits.body}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        value={text}
        onChangeText={changeText}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton icon="close" variant="plain" label={t('clearSearch')} onPress={() => changeText('')} />
      )}
    </View>
  );
}
