import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AccentName } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';

const ICON_TO_DISC_RATIO = 0.55;

interface IconDiscProps {
  /** Pass `icon`, or an illustration as `children`. */
  icon?: IconName;
  children?: ReactNode;
  accent?: AccentName;
  size?: number;
}

export function IconDisc({ icon, children, accent = 'green', size = sizes.iconDisc }: IconDiscProps) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {icon ? <Icon name={icon} tone={accent} size={Math.round(size * ICON_TO_DISC_RATIO)} /> : children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
}));
