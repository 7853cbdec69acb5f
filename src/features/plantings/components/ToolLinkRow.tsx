import { useTranslation } from 'react-i18next';
import { PAID_FEATURES } from '../../../shared/billing/paidFeatures';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';

interface ToolLinkRowProps {
  feature: 'successionLadder' | 'leaderboard';
  onPress(): void;
}

/** On the free tier the row says that the tool is paid, and the tool's page shows the paywall. */
export function ToolLinkRow({ feature, onPress }: ToolLinkRowProps) {
  const { t } = useTranslation('plantings');
  const isPro = useAppState((state) => state.settings.isPro);
  return (
    <ListRow
      {...PAID_FEATURES[feature]}
      title={t(`tools.${feature}.title`)}
      subtitle={t(isPro ? `tools.${feature}.hint` : 'tools.locked')}
      trailing={isPro ? undefined : <Icon name="lock-outline" tone="secondary" />}
      onPress={onPress}
    />
  );
}
