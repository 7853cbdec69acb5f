import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../../store/billingActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useSnackbar } from '../overlays/snackbar';
import { Button } from '../ui/Button';

export function RestoreButton() {
  const { t } = useTranslation('paywall', { keyPrefix: 'restore' });
  const { showMessage, showError } = useSnackbar();
  const { runAction, isRunning } = useActionRunner();

  function startRestore() {
    runAction(async (context) => {
      const result = await restorePurchases(context);
      if (result === 'failed') {
        showError(t(result));
      } else if (result !== 'cancelled') {
        showMessage(t(result));
      }
    });
  }

  return <Button variant="text" label={t('action')} isBusy={isRunning} onPress={startRestore} />;
}
