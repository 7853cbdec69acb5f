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

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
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
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
