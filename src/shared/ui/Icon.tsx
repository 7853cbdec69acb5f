import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getToneColor, type Tone } from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the meaning for a screen reader. */
export const Icon = memo(function Icon({ name, size = sizes.icon, tone = 'default' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={getToneColor(colors, tone)} aria-hidden />;
});
