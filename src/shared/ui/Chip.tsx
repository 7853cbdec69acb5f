import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Leave undefined for a chip that is a shortcut and has no state. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onPrimary' : 'default';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} tone={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
}));
