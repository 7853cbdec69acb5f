import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppContext } from '../hooks/useAppContext';
import { useSnackbar } from '../overlays/snackbar';

export function useStoreLinks() {
  const { t } = useTranslation('paywall');
  const { billing } = useAppContext().services;
  const { showError } = useSnackbar();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showError(t('linkFailed')));
  }

  return {
    openSubscriptionSettings: () => openUrl(billing.manageSubscriptionUrl),
    openTerms: () => openUrl(billing.termsUrl),
  };
}
