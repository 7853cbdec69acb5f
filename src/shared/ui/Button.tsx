import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';
import { AppText, getToneColor, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'red',
  text: 'green',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.accents.red.tint },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
