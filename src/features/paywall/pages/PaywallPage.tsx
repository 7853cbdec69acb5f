import { useTranslation } from 'react-i18next';
import { SubscriptionOffer } from '../../../shared/billing/SubscriptionOffer';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { ModalPage } from '../../../shared/overlays/ModalPage';
import { ActiveSubscription } from '../components/ActiveSubscription';

export function PaywallPage({ navigation }: PageProps<'Paywall'>) {
  const { t } = useTranslation('paywall');
  const isPro = useAppState((state) => state.settings.isPro);
  return (
    <ModalPage
      title={t('title')}
      actions={isPro ? [{ label: t('done'), onPress: navigation.goBack }] : undefined}
    >
      {isPro ? <ActiveSubscription /> : <SubscriptionOffer />}
    </ModalPage>
  );
}
