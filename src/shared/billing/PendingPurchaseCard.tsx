import { useTranslation } from 'react-i18next';
import { refreshBillingStatus } from '../../store/billingActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useSnackbar } from '../overlays/snackbar';
import { StateCard } from '../ui/StateCard';

export function PendingPurchaseCard() {
  const { t } = useTranslation('paywall');
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useActionRunner();

  function checkStatus() {
    runAction(async (context) => {
      await refreshBillingStatus(context);
      showMessage(t(context.store.getState().settings.isPro ? 'welcome' : 'pending.unchanged'));
    });
  }

  return (
    <StateCard
      icon="clock-outline"
      accent="yellow"
      title={t('pending.title')}
      message={t('pending.message')}
      action={{ label: t('pending.check'), icon: 'refresh', isBusy: isRunning, onPress: checkStatus }}
    />
  );
}
