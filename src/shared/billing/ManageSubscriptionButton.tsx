import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { useStoreLinks } from './useStoreLinks';

export function ManageSubscriptionButton() {
  const { t } = useTranslation('paywall');
  const { openSubscriptionSettings } = useStoreLinks();
  return (
    <Button variant="secondary" icon="open-in-new" label={t('manage')} onPress={openSubscriptionSettings} />
  );
}
