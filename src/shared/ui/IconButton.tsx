import { View } from 'react-native';
import { radii, sizes } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DISC_SIZE = 38;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'plain' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outlined', isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.target}>
      <View style={[styles.disc, styles[variant]]}>
        <Icon
          name={icon}
          size={variant === 'plain' ? sizes.iconLarge : sizes.icon}
          tone={variant === 'primary' ? 'onPrimary' : 'default'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primary },
}));
