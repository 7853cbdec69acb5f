import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { AccentName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

const ACCENT_OFFSETS = [0, 0.28, 0.6];
const ACCENT_OPACITIES = [0.3, 0.14, 0];

interface CardProps {
  /** Tints the left side, as on a task tile. */
  accent?: AccentName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function CardFill({ accent }: Pick<CardProps, 'accent'>) {
  const { colors } = useTheme();
  if (!accent) {
    return <GradientFill colors={colors.cardGradient} direction="diagonal" />;
  }
  const accentColors = ACCENT_OFFSETS.map(() => colors.accents[accent].fill);
  return <GradientFill colors={accentColors} offsets={ACCENT_OFFSETS} opacities={ACCENT_OPACITIES} />;
}

export function Card({ accent, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <CardFill accent={accent} />
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress(): void;
}

/** One control: a screen reader says `label` in place of the children, so they hold no other control. */
export function PressableCard({ label, onPress, accent, style, children }: PressableCardProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
      <CardFill accent={accent} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.cardGradient[1],
  },
}));
