import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const KINDS = {
  info: { accent: 'blue', icon: 'information-outline' },
  success: { accent: 'green', icon: 'check-circle-outline' },
  warning: { accent: 'orange', icon: 'alert-outline' },
  error: { accent: 'red', icon: 'alert-circle-outline' },
} satisfies Record<string, { accent: AccentName; icon: IconName }>;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions, below the message. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', icon, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  const { accent, icon: defaultIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.accents[accent].tint }]}
    >
      <Icon name={icon ?? defaultIcon} tone={accent} />
      <Column isFlexible gap="sm">
        <Column gap="xxs">
          {title !== undefined && (
            <AppText variant="bodyStrong" tone={accent}>
              {title}
            </AppText>
          )}
          <AppText>{message}</AppText>
        </Column>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
});
