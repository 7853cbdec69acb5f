import { StyleSheet } from 'react-native';
import type { AccentName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  accent: AccentName;
  icon?: IconName;
}

export function Badge({ label, accent, icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.accents[accent].tint }]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} tone={accent} />}
      <AppText variant="label" tone={accent}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
