import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { AccentName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';

const DISC_SIZE = 64;
const SPINNER_SIZE = 42;

interface StateCardProps {
  title: string;
  message?: string;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty or error state: what happened, and what to do next. */
export function StateCard({
  title,
  message,
  icon,
  accent,
  illustration,
  action,
  secondaryAction,
}: StateCardProps) {
  return (
    <Card style={styles.card}>
      <Column gap="sm" style={styles.centered}>
        {illustration ?? (icon && <IconDisc icon={icon} accent={accent} size={DISC_SIZE} />)}
        <AppText variant="title" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && (
        <Column gap="sm">
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Card>
  );
}

export function LoadingCard({ title, ...cardProps }: Pick<StateCardProps, 'title' | 'message' | 'action'>) {
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator size={SPINNER_SIZE} color={colors.accents.green.fill} aria-label={title} />
  );
  return <StateCard title={title} illustration={spinner} {...cardProps} />;
}

interface ConnectionErrorCardProps extends Pick<StateCardProps, 'message' | 'secondaryAction'> {
  onRetry(): void;
}

export function ConnectionErrorCard({ onRetry, ...cardProps }: ConnectionErrorCardProps) {
  const { t } = useTranslation();
  return (
    <StateCard
      icon="wifi-off"
      accent="orange"
      title={t('needsConnection')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg },
  centered: { alignItems: 'center' },
  title: { marginTop: spacing.xs },
});
