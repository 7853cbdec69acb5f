import { useTranslation } from 'react-i18next';
import { toIsoDate } from '../../../domain/dates/isoDate';
import { formatDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { ListRow } from '../../../shared/ui/ListRow';

export function SubscriptionRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const { isPro, hasBeenPro, trialEndsAt } = useAppState((state) => state.settings);

  function formatSubscriptionStatus(): string {
    if (!isPro) {
      return t(hasBeenPro ? 'ended' : 'free');
    }
    return trialEndsAt ? t('trial', { date: formatDay(toIsoDate(new Date(trialEndsAt))) }) : t('active');
  }

  return (
    <ListRow
      icon="star-four-points-outline"
      accent="yellow"
      title={t('title')}
      subtitle={formatSubscriptionStatus()}
      onPress={onPress}
    />
  );
}
