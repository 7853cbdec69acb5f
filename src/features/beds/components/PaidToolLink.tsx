import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAID_FEATURES } from '../../../shared/billing/paidFeatures';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { spacing } from '../../../shared/theme/metrics';
import { Badge } from '../../../shared/ui/Badge';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';

interface PaidToolLinkProps {
  feature: 'successionLadder' | 'rotationGuard';
  onPress(): void;
}

/** Opens a paid tool, whose own page shows the paywall on the free tier. */
export function PaidToolLink({ feature, onPress }: PaidToolLinkProps) {
  const { t } = useTranslation(['bedDetail', 'paywall']);
  const isPro = useAppState((state) => state.settings.isPro);
  const isLargeText = useIsLargeText();
  const { icon, accent } = PAID_FEATURES[feature];
  const title = t(`paywall:features.${feature}.title`);
  const subtitle = t(`tools.${feature}`);
  return (
    <PressableCard
      label={t(isPro ? 'tools.spoken' : 'tools.spokenLocked', { title, subtitle })}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow
        icon={isLargeText ? undefined : icon}
        accent={accent}
        title={title}
        subtitle={subtitle}
        trailing={
          isPro ? (
            <Icon name="chevron-right" tone="secondary" />
          ) : (
            <Badge label={t('tools.lockedBadge')} icon="lock-outline" accent="yellow" />
          )
        }
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
